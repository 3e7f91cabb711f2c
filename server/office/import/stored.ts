import { byId } from '../../db/batches';
import { rowsWith } from '../../db/lookups';
import type { WriteScope } from '../../db/scope';
import type { AssignmentRow, Queries, Tables } from '../../db/tables';
import type { Reading } from './readPlan';
import type { List } from './listNames';

/** The rows that a plan names or refers to, as they were before it, by id. */
export type Stored = { [Name in List]: Map<string, Tables[Name]> };

export async function loadStored(
  { tx, orgId }: WriteScope,
  { plan, ids }: Reading,
): Promise<Stored> {
  const catalogue = await tx
    .selectFrom('catalogue')
    .selectAll()
    .where('orgId', '=', orgId)
    .execute();
  const tourIds = [...ids.tours, ...plan.assignments.flatMap(({ tourId }) => tourId ?? [])];
  const stored: Stored = {
    employees: await loadEmployees(tx, orgId),
    catalogue: new Map(catalogue.map((item) => [item.code, item])),
    clients: byId(await tx.selectFrom('clients').selectAll().where('orgId', '=', orgId).execute()),
    tours: byId(await rowsWith(tx, orgId, 'tours', 'id', tourIds)),
    assignments: new Map(),
    tasks: byId(await rowsWith(tx, orgId, 'tasks', 'id', ids.tasks)),
    threads: byId(await rowsWith(tx, orgId, 'threads', 'id', ids.threads)),
  };
  await addAssignments({ tx, orgId, stored }, 'id', ids.assignments);
  return stored;
}

/** Adds assignments to `stored`, with their tours. Resolves to those that it did not have. */
export async function addAssignments(
  { tx, orgId, stored }: Pick<WriteScope, 'tx' | 'orgId'> & { stored: Stored },
  column: 'id' | 'tourId',
  values: Iterable<string>,
): Promise<AssignmentRow[]> {
  const found = await rowsWith(tx, orgId, 'assignments', column, values);
  const added = found.filter(({ id }) => !stored.assignments.has(id));
  const tourIds = added.flatMap(({ tourId }) =>
    tourId && !stored.tours.has(tourId) ? tourId : [],
  );
  for (const row of added) stored.assignments.set(row.id, row);
  for (const row of await rowsWith(tx, orgId, 'tours', 'id', tourIds))
    stored.tours.set(row.id, row);
  return added;
}

export async function loadEmployees(db: Queries, orgId: string): Promise<Stored['employees']> {
  return byId(await db.selectFrom('employees').selectAll().where('orgId', '=', orgId).execute());
}
