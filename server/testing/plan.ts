export const TODAY = '2027-01-06';
export const TOMORROW = '2027-01-07';
export const PASSWORD = 'correct horse';

/** A time on the clock in Berlin, in winter. */
export function at(time: string, day = TODAY): string {
  return new Date(`${day}T${time}+01:00`).toISOString();
}

export function employee(id: string, fields: object = {}): object {
  const displayName = id.toUpperCase();
  return { id, displayName, personnelNo: `P-${id}`, username: id, password: PASSWORD, ...fields };
}

export function tour(id: string, fields: object = {}): object {
  return { id, date: TODAY, name: `Tour ${id}`, ownerEmployeeId: 'anna', ...fields };
}

/** Anna's, in tour t1, from 07:00 to 07:30. */
export function assignment(id: string, fields: object = {}): object {
  return {
    id,
    tourId: 't1',
    clientId: 'c1',
    ownerEmployeeId: 'anna',
    plannedStart: at('07:00'),
    plannedEnd: at('07:30'),
    plannedServices: [{ code: 'wash', quantity: 1 }],
    notes: 'Key with the neighbour',
    ...fields,
  };
}

/** Anna, Ben and Cem form a team, and Dora is in another. Anna has a tour of two assignments. */
export const PLAN = {
  employees: [
    employee('anna', { email: 'anna@example.org' }),
    employee('ben'),
    employee('cem'),
    employee('dora', { team: 'south' }),
  ],
  clients: [
    { id: 'c1', displayName: 'Erna Müller', addressText: 'Lindenweg 3', careNotes: 'Diabetic' },
  ],
  catalogue: [
    { code: 'wash', label: 'Ganzwaschung', unit: 'flat', maxQuantity: 1 },
    { code: 'care', label: 'Betreuung', unit: 'minutes', maxQuantity: 120 },
  ],
  tours: [tour('t1')],
  assignments: [
    assignment('a1'),
    assignment('a2', { plannedStart: at('08:00'), plannedEnd: at('08:30') }),
  ],
  tasks: [{ id: 'k1', employeeId: 'anna', title: 'Fetch the prescription' }],
  threads: [{ id: 'team', title: 'Team North', memberIds: ['anna', 'ben'] }],
};
