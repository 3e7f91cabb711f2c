import {
  isUnfinished,
  lookUp,
  recordOf,
  type Assignment,
  type Day,
  type DayPlan,
  type Work,
} from '@social-care-shift/core';
import type { PlanCache, PlannedDay, WithdrawalCause, WithdrawnVisit } from '../store/plan.slice';
import { changesBetween } from '../store/planChanges';
import { assignmentsById, briefingFor, describesVisit } from '../store/planLookups';
import { dayOf } from '../utils/calendar';

type Days = PlanCache['days'];

interface Carer {
  employeeId: string;
  work: Work;
}

/** The fetched days as they are cached, with what the carer must be told about them. */
export function withNews(
  old: PlanCache,
  fetched: readonly DayPlan[],
  { employeeId, work }: Carer,
): Pick<PlanCache, 'days' | 'withdrawals' | 'kept' | 'unseen'> {
  const days = Object.fromEntries(fetched.map((day) => [day.date, toPlannedDay(day, employeeId)]));
  const withdrawals = [
    ...old.withdrawals.map((notice) => ({ date: old.fetchedOn, ...notice })),
    ...untouchedVisits(old, work),
  ]
    .filter(({ id, date }) => date && days[date] && assignmentsById(days).get(id)?.date !== date)
    .map((notice) => ({ ...notice, cause: causeOf(fetched, notice) }));
  return {
    days,
    withdrawals,
    kept: { ...withdrawnOfEarlierDays(fetched, work), ...keptVisits(old, days, fetched, work) },
    unseen: unseenChanges(old, days),
  };
}

/**
 * Leaves out records and other days, and the entries that the gateway makes from a record alone:
 * for a visit that is now a colleague's, or with version 0 for one that is not in the plan.
 */
function toPlannedDay({ date, tours, assignments }: DayPlan, employeeId: string): PlannedDay {
  return {
    tours,
    assignments: assignments
      .filter((assignment) => assignment.date === date)
      .filter(({ ownerEmployeeId, version }) => ownerEmployeeId === employeeId && version > 0)
      .map(({ record, ...assignment }) => assignment),
  };
}

function untouchedVisits({ days }: PlanCache, work: Work): WithdrawnVisit[] {
  return [...assignmentsById(days).values()]
    .filter(({ id }) => recordOf(work, id).status === 'planned')
    .map(({ id, client, plannedStart, date }) => ({
      id,
      clientName: client.displayName,
      plannedStart,
      date,
    }));
}

function causeOf(fetched: readonly DayPlan[], visit: { id: string; date?: Day }): WithdrawalCause {
  const day = fetched.find(({ date }) => date === visit.date);
  return day?.withdrawals?.find(({ id }) => id === visit.id) ?? { reason: 'unknown' };
}

function keptVisits(
  old: PlanCache,
  days: Days,
  fetched: readonly DayPlan[],
  work: Work,
): PlanCache['kept'] {
  const kept = Object.entries(work.records).flatMap(([id, { client, planned, actualStart }]) => {
    if (!client || !actualStart) return [];
    const date = planned?.date ?? dayOf(actualStart);
    const entry = assignmentsById(days).get(id);
    if (!days[date] || describesVisit(entry, { client, planned })) return [];
    const cause: WithdrawalCause =
      entry?.date === date ? { reason: 'other_client' } : causeOf(fetched, { id, date });
    return [[id, { ...briefingFor(old, id, client), date, cause: planned && cause }] as const];
  });
  return Object.fromEntries(kept);
}

/** Once its day has passed, an unfinished visit keeps only the cause for which it left the plan. */
function withdrawnOfEarlierDays([first]: readonly DayPlan[], work: Work): PlanCache['kept'] {
  if (!first) return {};
  const { date, withdrawals = [] } = first;
  const causes = withdrawals.filter(({ id, date: movedTo }) => {
    const { status, planned } = recordOf(work, id);
    return isUnfinished({ status }) && planned && planned.date < date && planned.date !== movedTo;
  });
  return Object.fromEntries(causes.map((cause) => [cause.id, { date, cause }]));
}

/** On the first load of a day nothing is new, and a change that is taken back is none. */
function unseenChanges(old: PlanCache, days: Days): PlanCache['unseen'] {
  const unseen = [...assignmentsById(days)].flatMap(([id, assignment]) => {
    const { date } = assignment;
    const { before = assignmentsById(old.days).get(id) ?? null } = lookUp(old.unseen, id) ?? {};
    const isNews = before ? changesBetween(before, assignment).length > 0 : date in old.days;
    return isNews ? [[id, { date, before: before && toCompare(before, assignment) }] as const] : [];
  });
  return Object.fromEntries(unseen);
}

/** A mark that moves to another day must not take a former client's address and notes there. */
function toCompare(before: Assignment, now: Assignment): Assignment {
  const { id, displayName } = before.client;
  if (before.date === now.date || id === now.client.id) return before;
  return { ...before, client: { id, displayName, addressText: '', careNotes: '' } };
}
