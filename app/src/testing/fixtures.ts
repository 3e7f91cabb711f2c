import { toStrokesSvg, type Assignment, type Signing } from '@social-care-shift/core';
import moment from 'moment';
import type { Fixtures } from '../backend/gateway.fake';
import { dayOf } from '../utils/calendar';

export const CREDENTIALS = { orgCode: 'demo', username: 'carer1', password: 'demo-password' };

export const SIGNING: Signing = {
  status: 'signed',
  signerName: 'Gisela Muster',
  signerRole: 'client',
  strokesSvg: toStrokesSvg({ width: 600, height: 300 }, 'M10 10l50 40 30-20'),
};

export function plannedAssignment(
  id: string,
  clientName: string,
  time = '07:20',
  date = dayOf(Date.now()),
): Assignment {
  const start = moment(`${date}T${time}`);
  return {
    id,
    tourId: 'tour-1',
    clientId: `client-${id}`,
    ownerEmployeeId: 'employee-1',
    date,
    plannedStart: start.toISOString(),
    plannedEnd: start.clone().add(30, 'minutes').toISOString(),
    status: 'planned',
    version: 1,
    client: {
      id: `client-${id}`,
      displayName: clientName,
      addressText: 'Gartenstraße 31',
      careNotes: 'Hard of hearing: ring twice.',
    },
    plannedServices: [
      { code: 'LK2', quantity: 1 },
      { code: '032301', quantity: 1 },
    ],
  };
}

/** A fictional carer with a tour of two visits today, and one open task. */
export function todaysFixtures(): Fixtures {
  const employee = {
    id: 'employee-1',
    orgId: 'org-1',
    displayName: 'Anna Berg',
    personnelNo: '17',
  };
  return {
    employee,
    password: CREDENTIALS.password,
    tours: [
      {
        id: 'tour-1',
        date: dayOf(Date.now()),
        ownerEmployeeId: employee.id,
        name: 'Early tour north',
        assignmentIds: ['a-1', 'a-2'],
        version: 1,
      },
    ],
    assignments: [
      plannedAssignment('a-1', 'Gisela Muster'),
      plannedAssignment('a-2', 'Otto Normal', '08:00'),
    ],
    timeEntries: [],
    catalogue: [
      { code: 'LK2', label: 'Partial wash', unit: 'flat', maxQuantity: 1 },
      { code: '032301', label: 'Insulin injection', unit: 'count', maxQuantity: 3 },
      { code: 'LK31', label: 'Companionship', unit: 'minutes', maxQuantity: 120 },
    ],
    tasks: [
      {
        id: 'task-1',
        employeeId: employee.id,
        title: 'Collect the prescription',
        body: '',
        priority: 'normal',
        status: 'open',
      },
    ],
    openTakeovers: { tours: [], assignments: [] },
    threads: [],
    messages: [],
  };
}
