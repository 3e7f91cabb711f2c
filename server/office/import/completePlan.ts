import { tickedQuantity } from '@social-care-shift/core';
import type { Detail } from '../../http/apiError';
import { paced } from '../../paced';
import type { Listed, Reading } from './readPlan';
import { remark } from './rows';
import type { List } from './listNames';
import type { Stored } from './stored';

/** Settles what needs the other lists: an id's letter case, and a quantity that was left out. */
export async function completePlan(reading: Reading, stored: Stored): Promise<Reading> {
  const { plan, ids } = reading;
  const spellingIn = (list: List): ((id: string) => string) =>
    speller(new Set([...stored[list].keys(), ...ids[list]]));
  const [employee, client, service] = [
    spellingIn('employees'),
    spellingIn('clients'),
    spellingIn('catalogue'),
  ];
  const catalogue = new Map(
    [...stored.catalogue.values(), ...plan.catalogue].map((item) => [item.code, item]),
  );
  const warnings: Detail[] = [...reading.warnings];

  function usualQuantity(assignment: Listed<'assignments'>, code: string): number {
    const item = catalogue.get(code);
    const quantity = item ? tickedQuantity(item) : 1;
    if (item?.unit === 'minutes') {
      const message = `"${code}" is counted in minutes but has no quantity, so ${quantity} are planned.`;
      warnings.push(remark(assignment, 'plannedServices', message));
    }
    return quantity;
  }

  const assignments: Listed<'assignments'>[] = [];
  for await (const assignment of paced(plan.assignments)) {
    assignments.push({
      ...assignment,
      clientId: client(assignment.clientId),
      ownerEmployeeId: employee(assignment.ownerEmployeeId),
      plannedServices: assignment.plannedServices.map((planned) => {
        const code = service(planned.code);
        return { code, quantity: planned.quantity ?? usualQuantity(assignment, code) };
      }),
    });
  }
  const tours = plan.tours.map((tour) => ({
    ...tour,
    ownerEmployeeId: employee(tour.ownerEmployeeId),
  }));
  return { ...reading, plan: { ...plan, tours, assignments }, warnings };
}

/** Gives an id the letter case of the one known id that it can mean. */
function speller(known: Set<string>): (id: string) => string {
  const byLowerCase = new Map<string, string | undefined>();
  for (const id of known) {
    byLowerCase.set(id.toLowerCase(), byLowerCase.has(id.toLowerCase()) ? undefined : id);
  }
  return (id) => byLowerCase.get(id.toLowerCase()) ?? id;
}
