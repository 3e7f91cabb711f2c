import { workDayOf, type Day, type Instant } from '@social-care-shift/core';
import { dayOf } from '../../days';
import type { Queries } from '../../db/tables';
import type { Cutoff } from './cutoff';

type Due = Record<'entries' | 'visits', Set<string>>;

/**
 * The due time entries of whose work day no entry and no visit stays. A day goes whole: without its
 * shift or its breaks, the rest would count wrongly.
 */
export async function ofWholeWorkDays(db: Queries, cutoff: Cutoff, due: Due): Promise<string[]> {
  const going = new Set(due.entries);
  const carers = db.selectFrom('employees').select('id').where('orgId', '=', cutoff.orgId);
  for (const carer of await carers.execute()) {
    for (const id of await ofStayingDays(db, cutoff, carer.id, due)) going.delete(id);
  }
  return [...going];
}

async function ofStayingDays(
  db: Queries,
  { orgId, day: firstToStay, timeZone }: Cutoff,
  employeeId: string,
  due: Due,
): Promise<string[]> {
  const entries = await db
    .selectFrom('timeEntries')
    .select(['id', 'kind', 'start', 'end', 'flags'])
    .where((eb) => eb.and({ orgId, employeeId }).and('day', '<', firstToStay))
    .execute();
  const visits = await db
    .selectFrom('assignmentRecords')
    .select(['assignmentId as id', 'day', 'start', 'end'])
    .where((eb) => eb.and({ orgId, employeeId }).and('day', '<', firstToStay))
    .where('status', '!=', 'planned')
    .execute();

  const shifts = entries
    .filter(({ kind, flags }) => kind === 'shift' && !flags.includes('wrong_date'))
    .map(({ start, end }) => ({ start, end: end ?? undefined }));
  const workDayAt = (start: Instant): Day =>
    workDayOf({ start }, shifts, (time) => dayOf(time, timeZone));
  const days = new Set([
    ...entries.filter(({ id }) => !due.entries.has(id)).map(({ start }) => workDayAt(start)),
    ...visits
      .filter(({ id }) => !due.visits.has(id))
      .flatMap(({ day, start, end }) => (start ? [start, end ?? start].map(workDayAt) : day)),
  ]);
  return entries.filter(({ start }) => days.has(workDayAt(start))).map(({ id }) => id);
}
