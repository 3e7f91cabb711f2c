import { toInstant, type Takeover, type TakeoverRequest } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { announceChange } from '../chat/announce';
import type { Context } from '../context';
import { dayOf } from '../days';
import { upsert } from '../db/batches';
import type { AssignmentRow, Queries, TakeoverRow, TourRow } from '../db/tables';
import { ApiError, idReused, notFound } from '../http/apiError';
import { appendEvent, stampFor } from '../office/feed/events';
import { movesWithTour, withOwner } from '../plan/ownership';
import { isUnderWay, offeredAt, teamOf, type IsOffered } from './rules';

export function takeOver(
  context: Context,
  carer: Carer,
  request: TakeoverRequest,
): Promise<Takeover> {
  const { orgId, employeeId: toEmployeeId } = carer;
  const { id, targetType, targetId, fromEmployeeId } = request;
  return context.db.write(orgId, async (tx) => {
    const earlier = await findEarlier(tx, carer, request);
    if (earlier) return toTakeover(earlier);
    if (!(await teamOf(tx, carer)).has(fromEmployeeId)) throw notFound(targetType);

    const stamp = stampFor(carer, context.now());
    const release = targetType === 'tour' ? releaseTour : releaseAssignment;
    const released = await release(tx, carer, request, offeredAt(stamp.millis, carer.timeZone));
    await giveTo(tx, toEmployeeId, released);
    const employeeIds = [fromEmployeeId, toEmployeeId];
    await announceChange(context.db, tx, { type: 'plan', orgId, employeeIds });

    const when = { day: stamp.day, requestedAt: toInstant(stamp.millis) };
    const row = { orgId, id, targetType, targetId, fromEmployeeId, toEmployeeId, ...when };
    await tx.insertInto('takeovers').values(row).execute();
    const assignmentIds = released.map((assignment) => assignment.id);
    const data = JSON.stringify({ ...toTakeover(row), assignmentIds });
    await appendEvent(tx, stamp, { type: 'takeover', entityId: targetId, data });
    return toTakeover(row);
  });
}

/** The accepted takeover with this id, whose reply may have been lost. */
async function findEarlier(
  tx: Queries,
  { orgId, employeeId }: Carer,
  { id, targetType, targetId }: TakeoverRequest,
): Promise<TakeoverRow | undefined> {
  const row = await tx
    .selectFrom('takeovers')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
  if (!row) return undefined;
  if (
    row.toEmployeeId === employeeId &&
    row.targetType === targetType &&
    row.targetId === targetId
  ) {
    return row;
  }
  throw idReused();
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
  if (assignments.some(isUnderWay) || !unstarted.some(isOffered)) throw conflict();
  await changeTour(tx, orgId, tour.id, { ownerEmployeeId: carer.employeeId });
  // A cancelled one goes along unseen, so that it is in the right hands if the office restores it.
  return unstarted.filter((each) => isOffered(each) || each.cancelled);
}

/** Takes the assignment out of its tour. */
async function releaseAssignment(
  tx: Queries,
  carer: Carer,
  request: TakeoverRequest,
  isOffered: IsOffered,
): Promise<AssignmentRow[]> {
  const { orgId, timeZone } = carer;
  const assignment = await tx
    .selectFrom('assignments')
    .selectAll()
    .where((eb) => eb.and({ orgId, id: request.targetId }))
    .executeTakeFirst();
  assertAsSeen(assignment, carer, request);
  if (!isOffered(assignment)) throw conflict();
  if (assignment.tourId) await changeTour(tx, orgId, assignment.tourId);
  return [{ ...assignment, tourId: null, day: dayOf(assignment.plannedStart, timeZone) }];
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

async function giveTo(
  tx: Queries,
  employeeId: string,
  assignments: AssignmentRow[],
): Promise<void> {
  const rows: AssignmentRow[] = [];
  for (const assignment of assignments) {
    rows.push({
      ...(await withOwner(tx, assignment, employeeId)),
      version: assignment.version + 1,
    });
  }
  await upsert(tx, 'assignments', ['orgId', 'id'], rows);
}

function toTakeover(row: TakeoverRow): Takeover {
  const { id, targetType, targetId, fromEmployeeId, toEmployeeId, requestedAt } = row;
  return {
    id,
    targetType,
    targetId,
    fromEmployeeId,
    toEmployeeId,
    requestedAt,
    status: 'accepted',
  };
}

function conflict(): ApiError {
  return new ApiError(409, 'takeover_conflict', 'Already taken over or changed');
}
