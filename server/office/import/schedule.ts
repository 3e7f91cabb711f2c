import { dayOf, dayPlus } from '../../days';
import { byId } from '../../db/batches';
import { rowsWith } from '../../db/lookups';
import { toBit, type AssignmentRow, type TourRow } from '../../db/tables';
import { paced } from '../../paced';
import { movesWithTour, withOwner } from '../../plan/ownership';
import { remark } from './rows';
import { differs, saveChanged, type Import } from './save';
import type { Item } from './schema';
import { addAssignments } from './stored';
import type { Days } from './withdraw';

// Offices resend their whole plan, and carers change owners and tours in between. So these two
// fields are applied only when they differ from their last imported value, or with `reassign`.

type Tours = Map<string, TourRow>;

/** Resolves to the days that the plan's assignments span. */
export async function saveSchedule(
  job: Import,
  withdrawn: AssignmentRow[],
): Promise<Days | undefined> {
  const { plan, stored } = job;
  const tours: Tours = new Map(stored.tours);
  for (const tour of plan.tours) tours.set(tour.id, nextTour(job, tour));

  const rows: AssignmentRow[] = [];
  for await (const item of paced(plan.assignments)) rows.push(nextAssignment(job, tours, item));
  const [from, ...later] = [...new Set(rows.map(({ day }) => day))].sort();

  const cancelled = withdrawn.map((row) => ({ ...row, cancelled: toBit(true) }));
  for await (const row of paced([...cancelled, ...(await loadCarriedAlong(job, tours))])) {
    rows.push(withOwnerAndDay(job, tours, row, inheritedOwner(job, tours, row)));
  }
  await warnOfStrayTimes(job, rows);

  const regrouped = regroupedTourIds(job, rows);
  const tourRows = [...tours.values()].map((tour) =>
    withVersion(tour, stored.tours.get(tour.id), regrouped.has(tour.id)),
  );
  await saveChanged(job, 'tours', tourRows);
  await saveChanged(job, 'assignments', rows);
  await endTakeoversOfEmptyTours(job, tourRows);
  return from ? { from, to: later.at(-1) ?? from } : undefined;
}

function nextTour({ orgId, stored }: Import, item: Item<'tours'>): TourRow {
  const before = stored.tours.get(item.id);
  const keepsOwner = before?.importedOwnerId === item.ownerEmployeeId && !item.reassign;
  return {
    orgId,
    id: item.id,
    day: item.date,
    name: item.name,
    ownerEmployeeId: keepsOwner ? before.ownerEmployeeId : item.ownerEmployeeId,
    importedOwnerId: item.ownerEmployeeId,
    version: before?.version ?? 1,
  };
}

function nextAssignment(job: Import, tours: Tours, item: Item<'assignments'>): AssignmentRow {
  const before = job.stored.assignments.get(item.id);
  const { id, tourId = null, clientId, plannedStart, plannedEnd, notes = null } = item;
  const keepsTour = before?.importedTourId === tourId && !item.reassign;
  const planned = {
    id,
    tourId: keepsTour ? before.tourId : tourId,
    importedTourId: tourId,
    importedOwnerId: item.ownerEmployeeId,
    clientId,
    plannedStart,
    plannedEnd,
    plannedServices: JSON.stringify(item.plannedServices),
    notes,
    cancelled: toBit(item.cancelled),
  };
  const owner = item.reassign ? item.ownerEmployeeId : nextOwner(job, tours, planned, before);
  const fresh = {
    orgId: job.orgId,
    day: '',
    ownerEmployeeId: owner,
    formerOwnerIds: '[]',
    version: 1,
    status: 'planned' as const,
    actualStart: null,
    actualEnd: null,
    missed: toBit(false),
  };
  return withOwnerAndDay(job, tours, Object.assign(fresh, before, planned), owner);
}

function nextOwner(
  job: Import,
  tours: Tours,
  { tourId, importedOwnerId }: Pick<AssignmentRow, 'tourId' | 'importedOwnerId'>,
  before: AssignmentRow | undefined,
): string {
  const keepsOwner = before?.importedOwnerId === importedOwnerId;
  if (before?.tourId === tourId) {
    return keepsOwner ? inheritedOwner(job, tours, before) : importedOwnerId;
  }
  // It joins a tour. The office may not know yet that a colleague has taken that tour over.
  const ownerEmployeeId = keepsOwner ? before.ownerEmployeeId : importedOwnerId;
  const tour = tours.get(tourId ?? '');
  if (!tour || tour.ownerEmployeeId === tour.importedOwnerId) return ownerEmployeeId;
  // But it does know if it is taking the assignment away from that colleague.
  if (before?.importedOwnerId === tour.ownerEmployeeId) return ownerEmployeeId;
  const follows = !before || movesWithTour({ ...before, ownerEmployeeId }, tour.importedOwnerId);
  return follows ? tour.ownerEmployeeId : ownerEmployeeId;
}

/** The owner of an assignment that stays in its tour, which this import may give to another. */
function inheritedOwner({ stored }: Import, tours: Tours, assignment: AssignmentRow): string {
  const before = stored.tours.get(assignment.tourId ?? '');
  const after = tours.get(assignment.tourId ?? '');
  const moves = before && after && movesWithTour(assignment, before.ownerEmployeeId);
  return (moves ? after : assignment).ownerEmployeeId;
}

/** If anything has changed, the row also gets its next version. */
function withOwnerAndDay(
  { timeZone, stored }: Import,
  tours: Tours,
  row: AssignmentRow,
  owner: string,
): AssignmentRow {
  const day = tours.get(row.tourId ?? '')?.day ?? dayOf(row.plannedStart, timeZone);
  return withVersion(withOwner({ ...row, day }, owner), stored.assignments.get(row.id));
}

/** An import that only confirms a takeover changes nothing for carers, so it raises no version. */
function withVersion<Row extends TourRow | AssignmentRow>(
  next: Row,
  before: Row | undefined,
  regrouped = false,
): Row {
  if (!before) return next;
  const seenByCarers = (row: Row): Row => ({ ...row, importedOwnerId: '', importedTourId: '' });
  const changed = regrouped || differs(seenByCarers(next), seenByCarers(before));
  return changed ? { ...next, version: before.version + 1 } : next;
}

/** The assignments that the plan leaves out, of the tours that it changes. */
function loadCarriedAlong(job: Import, tours: Tours): Promise<AssignmentRow[]> {
  const changedIds = [...job.stored.tours].flatMap(([id, tour]) =>
    differs(tour, tours.get(id)) ? id : [],
  );
  return addAssignments(job, 'tourId', changedIds);
}

/** A visit is shown on its tour's day, whatever its times say. A night reaches into the next. */
async function warnOfStrayTimes(job: Import, rows: AssignmentRow[]): Promise<void> {
  const named = byId(job.plan.assignments);
  for await (const { id, day, plannedStart, cancelled } of paced(rows)) {
    const startsOn = dayOf(plannedStart, job.timeZone);
    if (cancelled || startsOn === day || startsOn === dayPlus(day, 1)) continue;
    const item = named.get(id) ?? { id, locate: () => 'assignments' };
    const message = `This visit starts on "${startsOn}", but the carer finds it under its tour's day, "${day}".`;
    job.warnings.push(remark(item, 'plannedStart', message));
  }
}

/** The tours that gain or lose an assignment. */
function regroupedTourIds({ stored }: Import, assignments: AssignmentRow[]): Set<string | null> {
  const tourOf = (row?: AssignmentRow): string | null =>
    row && !row.cancelled ? row.tourId : null;
  return new Set(
    assignments.flatMap((row) => {
      const [from, to] = [tourOf(stored.assignments.get(row.id)), tourOf(row)];
      return from === to ? [] : [from, to];
    }),
  );
}

/** Otherwise the colleague would get whatever the office plans into that tour later. */
async function endTakeoversOfEmptyTours(job: Import, tours: TourRow[]): Promise<void> {
  const taken = byId(tours.filter((tour) => tour.ownerEmployeeId !== tour.importedOwnerId));
  const members = await rowsWith(job.tx, job.orgId, 'assignments', 'tourId', taken.keys());
  const reassigned = new Set(job.plan.assignments.map((item) => item.reassign && item.tourId));
  for (const { tourId, ownerEmployeeId, cancelled } of members) {
    const tour = taken.get(tourId ?? '');
    // After `reassign`, a tour counts as empty once the colleague has nothing left in it.
    const isTheirs = ownerEmployeeId === tour?.ownerEmployeeId && !cancelled;
    if (tour && (isTheirs || !reassigned.has(tour.id))) taken.delete(tour.id);
  }
  const handedBack = [...taken.values()].map((tour) =>
    withVersion({ ...tour, ownerEmployeeId: tour.importedOwnerId }, job.stored.tours.get(tour.id)),
  );
  await saveChanged(job, 'tours', handedBack);
}
