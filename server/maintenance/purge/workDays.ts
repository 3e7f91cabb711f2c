import { workDayOf, type Day, type Instant, type Period } from '@social-care-shift/core';
import { dayOf, dayPlus } from '../../days';
import type { Queries } from '../../db/tables';
import { loadVisits, recordBy } from '../../records/visit';
import type { Cutoff } from './cutoff';

type Kind = 'assignment' | 'timeEntry';
type IdsByKind = Record<Kind, Set<string>>;

/** The visits and time entries of one carer's work day. */
export type WorkDay = { kind: Kind; id: string }[];

export async function loadWorkDays(db: Queries, cutoff: Cutoff): Promise<WorkDay[]> {
  const days: WorkDay[] = [];
  const carers = db.selectFrom('employees').select('id').where('orgId', '=', cutoff.orgId);
  for (const { id } of await carers.execute()) days.push(...(await workDaysOf(db, cutoff, id)));
  return days;
}

/**
 * What is `due`, less all that shares a work day with something that stays. A day goes whole,
 * because any part of it would count wrongly without the rest.
 */
export function ofWholeWorkDays(days: WorkDay[], due: IdsByKind): IdsByKind {
  const going = { assignment: new Set(due.assignment), timeEntry: new Set(due.timeEntry) };
  const daysOfVisit = byVisit(days);
  const staying = new Set(days.filter((day) => day.some(({ kind, id }) => !due[kind].has(id))));
  for (const day of staying) {
    for (const { kind, id } of day) {
      going[kind].delete(id);
      // A resumed or shared visit keeps its other days too, which this loop then also reaches.
      for (const other of daysOfVisit.get(id) ?? []) staying.add(other);
    }
  }
  return going;
}

function byVisit(days: WorkDay[]): Map<string, WorkDay[]> {
  const found = new Map<string, WorkDay[]>();
  for (const day of days) {
    for (const { kind, id } of day) {
      if (kind === 'assignment') found.set(id, [...(found.get(id) ?? []), day]);
    }
  }
  return found;
}

async function workDaysOf(
  db: Queries,
  { orgId, day: firstToStay, timeZone }: Cutoff,
  employeeId: string,
): Promise<WorkDay[]> {
  const entries = await db
    .selectFrom('timeEntries')
    .select(['id', 'kind', 'start', 'end', 'flags'])
    .where((eb) => eb.and({ orgId, employeeId }).and('day', '<', firstToStay))
    .execute();
  const visits = await db
    .selectFrom('assignmentRecords')
    .select(['assignmentId as id', 'day', 'status', 'start', 'end'])
    .where((eb) => eb.and({ orgId, employeeId }).and('day', '<', firstToStay))
    .where('status', '!=', 'planned')
    .execute();

  const shifts = entries
    .filter(({ kind, flags }) => kind === 'shift' && !flags.includes('wrong_date'))
    .map(({ start, end }) => ({ start, end: end ?? undefined }));
  const shiftsNear = indexByDate(shifts, firstToStay);
  const workDayAt = (start: Instant): Day =>
    workDayOf({ start }, shiftsNear(start), (time) => dayOf(time, timeZone));
  const days = new Map<Day, WorkDay>();
  const file = (day: Day, kind: Kind, id: string): void => {
    if (!days.has(day)) days.set(day, []);
    days.get(day)?.push({ kind, id });
  };

  for (const { id, start } of entries) file(workDayAt(start), 'timeEntry', id);
  // Only of the few visits that may span work days are the stretches read.
  const spanning: string[] = [];
  for (const { id, day, status, start, end } of visits) {
    const first = start ? workDayAt(start) : day;
    file(first, 'assignment', id);
    const maySpan = status === 'in_progress' || (end && workDayAt(end) !== first);
    if (start && maySpan) spanning.push(id);
  }
  for (const visit of await loadVisits(db, orgId, spanning)) {
    const stretches = recordBy(visit, employeeId)?.payload.timeEntries ?? [];
    for (const { start } of stretches) file(workDayAt(start), 'assignment', visit.id);
  }
  return [...days.values()];
}

/** Finds the few shifts that can hold a time, without going through a carer's whole history. */
function indexByDate(shifts: Period[], lastDate: Day): (time: Instant) => Period[] {
  const dateOf = (time: Instant): Day => time.slice(0, 'YYYY-MM-DD'.length);
  const open = shifts.filter(({ end }) => !end);
  const closed = new Map<Day, Period[]>();
  for (const { start, end } of shifts) {
    if (!end) continue;
    for (
      let date = dateOf(start);
      date <= dateOf(end) && date <= lastDate;
      date = dayPlus(date, 1)
    ) {
      closed.set(date, [...(closed.get(date) ?? []), { start, end }]);
    }
  }
  return (time) => [...open, ...(closed.get(dateOf(time)) ?? [])];
}
