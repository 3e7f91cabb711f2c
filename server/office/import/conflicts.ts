import type { Detail } from '../../http/apiError';
import type { Listed, Reading } from './readPlan';
import { remark, type Located } from './rows';
import type { List } from './listNames';
import type { Stored } from './stored';
import { isActive } from './employees';

type Faults = Generator<Detail, void>;

const LEADING_ZEROS = Array.from({ length: 9 }, (_, index) => '0'.repeat(index + 1));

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
  const isKnown = (list: List, id: string): boolean => ids[list].has(id) || stored[list].has(id);

  function* need(list: List, id: string | undefined, item: Located, field: string): Faults {
    if (id === undefined || isKnown(list, id)) return;
    const padded = LEADING_ZEROS.map((zeros) => zeros + id).find((each) => isKnown(list, each));
    const message = padded
      ? `"${id}" is not in ${list}, but "${padded}" is. A spreadsheet keeps such zeros only in a column formatted as text.`
      : `"${id}" is not in ${list}, neither here nor from an earlier import.`;
    yield remark(item, field, message);
  }

  // A tour from CSV stands on the line of its first assignment, whose carer is checked already.
  const lines = new Set(plan.assignments.map(({ locate }) => locate));
  for (const item of [
    ...plan.tours.filter(({ locate }) => !lines.has(locate)),
    ...plan.assignments,
  ]) {
    yield* need('employees', item.ownerEmployeeId, item, 'ownerEmployeeId');
  }
  for (const item of plan.assignments) {
    yield* need('tours', item.tourId, item, 'tourId');
    yield* need('clients', item.clientId, item, 'clientId');
    for (const [index, { code }] of item.plannedServices.entries()) {
      yield* need('catalogue', code, item, `plannedServices.${index}.code`);
    }
  }
  for (const item of plan.tasks) yield* need('employees', item.employeeId, item, 'employeeId');
  for (const item of plan.threads) {
    for (const [index, id] of item.memberIds.entries()) {
      yield* need('employees', id, item, `memberIds.${index}`);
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
      yield remark(employee, field, `Employee "${holder}" signs in with this.`);
    }
  }
}

function* serviceFaults(assignment: Listed<'assignments'>, maxima: Map<string, number>): Faults {
  const seen = new Set<string>();
  for (const [index, { code, quantity }] of assignment.plannedServices.entries()) {
    const field = `plannedServices.${index}`;
    const max = maxima.get(code) ?? Infinity;
    if (seen.has(code)) {
      const message = `"${code}" is planned twice. Raise its quantity instead.`;
      yield remark(assignment, `${field}.code`, message);
    }
    if (quantity && quantity > max) {
      yield remark(
        assignment,
        `${field}.quantity`,
        `The catalogue allows at most ${max} of "${code}".`,
      );
    }
    seen.add(code);
  }
}
