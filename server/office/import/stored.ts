import { byId, inBatches } from '../../db/batches';
import type { Queries, Tables } from '../../db/tables';
import type { List } from './schema';
import type { Plan } from './readPlan';

/** The rows that a plan names or refers to, as they were before it, by id. */
export type Stored = { [Name in List]: Map<string, Tables[Name]> };

export async function loadStored(tx: Queries, orgId: string, plan: Plan): Promise<Stored> {
  async function find<Table extends 'clients' | 'tours' | 'assignments' | 'tasks' | 'threads'>(
    table: Table,
    referred: (string | undefined)[] = [],
  ): Promise<Map<string, Tables[Table]>> {
    const ids = new Set([
      ...plan[table].map(({ id }) => id),
      ...referred.flatMap((id) => id ?? []),
    ]);
    const rows = await inBatches(ids, (batch) =>
      tx
        .selectFrom(table as 'threads')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', 'in', batch)
        .execute(),
    );
    return byId(rows) as Map<string, Tables[Table]>;
  }

  const catalogue = await tx
    .selectFrom('catalogue')
    .selectAll()
    .where('orgId', '=', orgId)
    .execute();
  const assignments = await find('assignments');
  const tourIds = [...plan.assignments, ...assignments.values()].map(
    ({ tourId }) => tourId ?? undefined,
  );
  return {
    employees: await loadEmployees(tx, orgId),
    catalogue: new Map(catalogue.map((item) => [item.code, item])),
    clients: await find(
      'clients',
      plan.assignments.map(({ clientId }) => clientId),
    ),
    tours: await find('tours', tourIds),
    assignments,
    tasks: await find('tasks'),
    threads: await find('threads'),
  };
}

export async function loadEmployees(db: Queries, orgId: string): Promise<Stored['employees']> {
  return byId(await db.selectFrom('employees').selectAll().where('orgId', '=', orgId).execute());
}
