import { toInstant } from '@social-care-shift/core';
import type { WriteScope } from '../../db/scope';
import { purgedAmong } from '../../outbox/tombstones';
import type { Listed, Reading } from './readPlan';
import { remark } from './rows';
import type { Stored } from './stored';

const USED_UP = 'This was done and has been purged, so it was left out. New work needs a new id.';

/** A resent plan must not reopen what was purged. A visit that was never billed can lie ahead again. */
export async function withoutPurged(
  scope: WriteScope,
  reading: Reading,
  stored: Stored,
): Promise<Reading> {
  const { plan, ids } = reading;
  const unknown = (list: 'assignments' | 'tasks'): string[] =>
    [...ids[list]].filter((id) => !stored[list].has(id));
  const wasBilled = await purgedAmong(scope, 'assignment', unknown('assignments'));
  const doneTasks = await purgedAmong(scope, 'task', unknown('tasks'));

  const isAhead = ({ plannedEnd }: Listed<'assignments'>): boolean =>
    plannedEnd > toInstant(scope.now);
  const resent = plan.assignments.filter(({ id }) => wasBilled.has(id));
  const past = resent.filter((visit) => !isAhead(visit));
  const usedUp = [
    ...resent.filter((visit) => isAhead(visit) && wasBilled.get(visit.id)),
    ...plan.tasks.filter(({ id }) => doneTasks.has(id)),
  ];
  const leftOut = new Set([...past, ...usedUp]);
  const assignments = plan.assignments.filter((visit) => !leftOut.has(visit));
  const emptyTourIds = new Set(past.map(({ tourId }) => tourId));
  for (const { tourId } of assignments) emptyTourIds.delete(tourId);
  const summary = {
    path: 'assignments',
    message: `Visits left out because they were purged: ${past.length}.`,
  };
  return {
    ...reading,
    plan: {
      ...plan,
      tours: plan.tours.filter(({ id }) => stored.tours.has(id) || !emptyTourIds.has(id)),
      assignments,
      tasks: plan.tasks.filter((task) => !leftOut.has(task)),
    },
    withdrawals: reading.withdrawals.filter(({ id }) => !wasBilled.has(id)),
    warnings: [
      ...reading.warnings,
      ...(past.length > 0 ? [summary] : []),
      ...usedUp.map((item) => remark(item, '', USED_UP)),
    ],
  };
}
