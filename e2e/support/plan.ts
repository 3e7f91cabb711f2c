import { MINUTE, toInstant, toMillis } from '@social-care-shift/core';
import { today, todayAt } from './midday';

export const PASSWORD = 'a-test-password';

export function visit(id: string, clientId: string, time: string, tourId?: string): object {
  const plannedStart = todayAt(time);
  return {
    id,
    tourId,
    clientId,
    ownerEmployeeId: tourId === 'south' ? 'ben' : 'anna',
    plannedStart,
    plannedEnd: toInstant(toMillis(plannedStart) + 30 * MINUTE),
    plannedServices: [
      { code: 'LK 2', quantity: 1 },
      { code: '032301', quantity: 1 },
    ],
  };
}

/** Fictional. Anna has two visits, Ben has two to take over, and Cem's day is empty. */
export function plan(): object {
  return {
    employees: ['Anna', 'Ben', 'Cem'].map((name, index) => ({
      id: name.toLowerCase(),
      username: name.toLowerCase(),
      displayName: `${name} Beispiel`,
      personnelNo: `10${index}`,
      password: PASSWORD,
    })),
    clients: [
      {
        id: 'gisela',
        displayName: 'Gisela Muster',
        addressText: 'Gartenstraße 31',
        careNotes: 'Hard of hearing: ring twice.',
      },
      { id: 'otto', displayName: 'Otto Normal', addressText: 'Bergstraße 7' },
      { id: 'erika', displayName: 'Erika Mustermann', addressText: 'Lindenweg 4' },
      { id: 'hans', displayName: 'Hans Probe', addressText: 'Am Markt 12' },
    ],
    catalogue: [
      { code: 'LK 2', label: 'Partial wash', unit: 'flat', maxQuantity: 1 },
      { code: '032301', label: 'Insulin injection', unit: 'count', maxQuantity: 3 },
      { code: 'LK 31', label: 'Companionship', unit: 'minutes', maxQuantity: 120 },
    ],
    tours: [
      { id: 'north', date: today(), name: 'Tour north', ownerEmployeeId: 'anna' },
      { id: 'south', date: today(), name: 'Tour south', ownerEmployeeId: 'ben' },
    ],
    assignments: [
      visit('a-gisela', 'gisela', '12:00', 'north'),
      visit('a-otto', 'otto', '12:40', 'north'),
      visit('a-erika', 'erika', '13:00', 'south'),
      visit('a-hans', 'hans', '13:40', 'south'),
    ],
    tasks: [
      {
        id: 'task-1',
        employeeId: 'anna',
        title: 'Collect the prescription',
        dueAt: todayAt('16:00'),
        priority: 'high',
      },
    ],
    threads: [{ id: 'team', title: 'Team north', memberIds: ['anna', 'ben'] }],
  };
}
