import type { Detail } from '../../http/apiError';
import type { Listed, Reading } from './readPlan';
import type { List } from './schema';
import type { Stored } from './stored';
import { isActive } from './employees';

type Faults = Generator<Detail, void>;

/** Where a well-formed plan contradicts itself or what is stored. */
export function* findConflicts(reading: Reading, stored: Stored): Faults {
  yield* unknownIds(reading, stored);
  yield* sharedSignInNames(reading, stored);
  const catalogue = [...stored.catalogue.values(), ...reading.plan.catalogue];
  const maxima = new Map(catalogue.map(({ code, maxQuantity }) => [code, maxQuantity]));
  for (const assignment of reading.plan.assignments) {
    // Old assignments are resent too, and must not be refused because a maximum fell since.
    const before = stored.assignments.get(assignment.id)?.plannedServices;
    if (JSON.stringify(assignment.plannedServices) !== before)
      yield* serviceFaults(assignment, maxima);
  }
}

function* unknownIds({ plan, ids }: Reading, stored: Stored): Faults {
  function* need(list: List, id: string | undefined, path: string): Faults {
    if (id === undefined || ids[list].has(id) || stored[list].has(id)) return;
    yield { path, message: `"${id}" is not in ${list}, neither here nor from an earlier import.` };
  }

  for (const { path, ownerEmployeeId } of [...plan.tours, ...plan.assignments]) {
    yield* need('employees', ownerEmployeeId, `${path}.ownerEmployeeId`);
  }
  for (const { path, tourId, clientId, plannedServices } of plan.assignments) {
    yield* need('tours', tourId, `${path}.tourId`);
    yield* need('clients', clientId, `${path}.clientId`);
    for (const [index, { code }] of plannedServices.entries()) {
      yield* need('catalogue', code, `${path}.plannedServices.${index}.code`);
    }
  }
  for (const { path, employeeId } of plan.tasks) {
    yield* need('employees', employeeId, `${path}.employeeId`);
  }
  for (const { path, memberIds } of plan.threads) {
    for (const [index, id] of memberIds.entries()) {
      yield* need('employees', id, `${path}.memberIds.${index}`);
    }
  }
}

/** A leaver's username and e-mail address are free for others. */
function* sharedSignInNames({ plan, ids }: Reading, stored: Stored): Faults {
  const holders = new Map<string | null, string>();
  for (const { id, username, email, active } of stored.employees.values()) {
    if (active && !ids.employees.has(id)) holders.set(username, id).set(email, id);
  }
  for (const employee of plan.employees) {
    if (!isActive(employee, stored.employees.get(employee.id))) continue;
    for (const field of ['username', 'email'] as const) {
      const name = employee[field];
      if (!name) continue;
      const holder = holders.get(name) ?? employee.id;
      holders.set(name, holder);
      if (holder === employee.id) continue;
      yield {
        path: `${employee.path}.${field}`,
        message: `Employee "${holder}" signs in with this.`,
      };
    }
  }
}

function* serviceFaults(assignment: Listed<'assignments'>, maxima: Map<string, number>): Faults {
  const seen = new Set<string>();
  for (const [index, { code, quantity }] of assignment.plannedServices.entries()) {
    const path = `${assignment.path}.plannedServices.${index}`;
    const max = maxima.get(code) ?? Infinity;
    if (seen.has(code)) {
      yield {
        path: `${path}.code`,
        message: `"${code}" is planned twice. Raise its quantity instead.`,
      };
    }
    if (quantity > max) {
      yield { path: `${path}.quantity`, message: `The catalogue allows at most ${max}.` };
    }
    seen.add(code);
  }
}
