import { toInstant, type Takeover, type TakeoverRequest } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { announceChange } from '../chat/announce';
import type { Context } from '../context';
import { dayOf } from '../days';
import { upsert } from '../db/batches';
import type { WriteScope } from '../db/scope';
import type { AssignmentRow, Queries, TourRow } from '../db/tables';
import { ApiError, notFound } from '../http/apiError';
import { appendEvents } from '../office/feed/events';
import { followAssignmentChanges } from '../plan/changes';
import { movesWithTour, withOwner } from '../plan/ownership';
import { findEarlier, toTakeover } from './accepted';
import { isOwnersVisit, isUnderWay, offeredAt, teamOf, type IsOffered } from './rules';

export function takeOver(
  context: Context,
  carer: Carer,
  request: TakeoverRequest,
): Promise<Takeover> {
  const { orgId, employeeId: toEmployeeId, timeZone } = carer;
  const { id, targetType, targetId, fromEmployeeId } = request;
  return context.db.write(orgId, async (tx) => {
    const earlier = await findEarlier(tx, carer, request);
    if (earlier) return earlier;
    if (!(await teamOf(tx, carer)).has(fromEmployeeId)) throw notFound(targetType);

    const scope = { tx, orgId, timeZone, now: context.now() };
    const release = targetType === 'tour' ? releaseTour : releaseAssignment;
    const released = await release(tx, carer, request, offeredAt(scope.now, timeZone));
    await giveTo(scope, toEmployeeId, released, targetType);
    const employeeIds = [fromEmployeeId, toEmployeeId];
    await announceChange(context.db, tx, { type: 'plan', orgId, employeeIds });

    const when = { day: dayOf(scope.now, timeZone), requestedAt: toInstant(scope.now) };
    const row = { orgId, id, targetType, targetId, fromEmployeeId, toEmployeeId, ...when };
    await tx.insertInto('takeovers').values(row).execute();
    const assignmentIds = released.map((assignment) => assignment.id);
    const data = JSON.stringify({ ...toTakeover(row), assignmentIds });
    await appendEvents(scope, [
      { type: 'takeover', employeeId: toEmployeeId, entityId: targetId, data },
    ]);
    return toTakeover(row);
  });
}

/** Gives the tour to the carer, and returns the assignments that go with it. */
async function releaseTour(
  tx: Queries,
  carer: Carer,
  request: TakeoverRequest,
  isOffered: IsOffered,
): Promise<AssignmentRow[]> {
  const { orgId } = carer;
  const tour = await tx
    .selectFrom('tours')
    .selectAll()
    .where((eb) => eb.and({ orgId, id: request.targetId }))
    .executeTakeFirst();
  assertAsSeen(tour, carer, request);
  const assignments = await tx
    .selectFrom('assignments')
    .selectAll()
    .where((eb) => eb.and({ orgId, tourId: tour.id }))
    .execute();
  const unstarted = assignments.filter((each) => movesWithTour(each, tour.ownerEmployeeId));
  const ofOwner = assignments.filter((each) => isOwnersVisit(each, tour));
  if (ofOwner.some(isUnderWay) || !unstarted.some(isOffered)) throw conflict();
  await changeTour(tx, orgId, tour.id, { ownerEmployeeId: carer.employeeId });
  // A cancelled one goes along unseen, so that it is in the right hands if the office restores it.
  return unstarted.filter((each) => isOffered(each) || each.cancelled);
}

async function releaseAssignment(
  tx: Queries,
  carer: Carer,
  request: TakeoverRequest,
  isOffered: IsOffered,
): Promise<AssignmentRow[]> {
  const { orgId } = carer;
  const assignment = await tx
    .selectFrom('assignments')
    .selectAll()
    .where((eb) => eb.and({ orgId, id: request.targetId }))
    .executeTakeFirst();
  assertAsSeen(assignment, carer, request);
  if (!isOffered(assignment)) throw conflict();
  if (assignment.tourId) await changeTour(tx, orgId, assignment.tourId);
  return [assignment];
}

function assertAsSeen<Target extends TourRow | AssignmentRow>(
  target: Target | undefined,
  carer: Carer,
  request: TakeoverRequest,
): asserts target is Target {
  if (!target) throw notFound(request.targetType);
  const { ownerEmployeeId, version } = target;
  const unchanged = ownerEmployeeId === request.fromEmployeeId && version === request.version;
  if (!unchanged || ownerEmployeeId === carer.employeeId) throw conflict();
}

async function changeTour(
  tx: Queries,
  orgId: string,
  id: string,
  change: Partial<TourRow> = {},
): Promise<void> {
  await tx
    .updateTable('tours')
    .set((eb) => ({ ...change, version: eb('version', '+', 1) }))
    .where((eb) => eb.and({ orgId, id }))
    .execute();
}

/** An assignment that is taken alone leaves its tour, and so the tour's day. */
async function giveTo(
  scope: WriteScope,
  employeeId: string,
  assignments: AssignmentRow[],
  targetType: Takeover['targetType'],
): Promise<void> {
  const changes = assignments.map((before) => {
    const given = { ...withOwner(before, employeeId), version: before.version + 1 };
    const alone = { tourId: null, day: dayOf(before.plannedStart, scope.timeZone) };
    return { before, after: targetType === 'tour' ? given : { ...given, ...alone } };
  });
  await upsert(
    scope.tx,
    'assignments',
    ['orgId', 'id'],
    changes.map(({ after }) => after),
  );
  await followAssignmentChanges(scope, changes, employeeId);
}

function conflict(): ApiError {
  return new ApiError(409, 'takeover_conflict', 'Already taken over or changed');
}
