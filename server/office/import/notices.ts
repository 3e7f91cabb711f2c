import type { Day, PlannedService } from '@social-care-shift/core';
import type { Change } from '../../plan/changes';
import type { Import } from './save';

/** The carers for whom the import changed a task, or anything that they see on these days. */
export async function carersWithNews(job: Import, days: Day[]): Promise<string[]> {
  const { tours, assignments, tasks } = job.changes;
  const replanned = [...tours.values(), ...assignments.values()]
    .filter(({ before, after }) => before?.version !== after.version)
    .flatMap(bothSides<{ day: Day; ownerEmployeeId: string }>)
    .filter(({ day }) => days.includes(day));
  return [
    ...[...replanned, ...(await reworded(job, days))].map((row) => row.ownerEmployeeId),
    ...[...tasks.values()].flatMap(bothSides).map((task) => task.employeeId),
  ];
}

/** The visits whose client or service has changed under them. */
async function reworded(
  { tx, orgId, changes: { clients, catalogue } }: Import,
  days: Day[],
): Promise<{ ownerEmployeeId: string }[]> {
  if (clients.size + catalogue.size === 0) return [];
  const visits = await tx
    .selectFrom('assignments')
    .select(['ownerEmployeeId', 'clientId', 'plannedServices'])
    .where((eb) => eb.and({ orgId, cancelled: 0 }))
    .where('day', 'in', days)
    .execute();
  return visits.filter(
    ({ clientId, plannedServices }) =>
      clients.has(clientId) ||
      (JSON.parse(plannedServices) as PlannedService[]).some(({ code }) => catalogue.has(code)),
  );
}

function bothSides<Row>({ before, after }: Change<Row>): Row[] {
  return before ? [before, after] : [after];
}
