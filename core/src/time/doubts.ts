import type { AssignmentRecord, Instant, TimeEntry } from '../wire';
import { DAY, MINUTE, toMillis } from './instant';
import { minutesOf, minutesWithin, totalMinutes, totalSeconds, type Period } from './minutes';

/** Longer than a phone lies in a drawer over a holiday or an illness. */
const LONGEST_DELAY = 90 * DAY;
const SERVICE_SLACK_MINUTES = 5;

type Timed = Pick<TimeEntry, 'kind' | 'start' | 'end'>;

/** A shift, break or activity so long that the carer is asked for its true end. */
export function isUnusuallyLong(entry: Timed, now: number): boolean {
  return minutesOf(entry, now) > (entry.kind === 'shift' ? 12 : 2) * 60;
}

/** It is still running, so the carer is reminded of it. */
export function isForgotten(entry: Timed, now: number): boolean {
  return !entry.end && isUnusuallyLong(entry, now);
}

/** A shift, break or activity so long that it is flagged for the office, whatever the carer says. */
export function isOverlong(entry: Timed, now: number): boolean {
  return minutesOf(entry, now) > (entry.kind === 'shift' ? 14 : 3) * 60;
}

export function isOverlongVisit(
  stretches: readonly Period[],
  plan: { plannedStart: Instant; plannedEnd: Instant },
  now: number,
): boolean {
  const planned = minutesOf({ start: plan.plannedStart, end: plan.plannedEnd }, now);
  return totalMinutes(stretches, now) > Math.max(2 * 60, 3 * planned);
}

export function isClockSkewed(deviceNow: number, serverNow: number): boolean {
  return Math.abs(deviceNow - serverNow) > 5 * MINUTE;
}

/**
 * Recorded more than a day after it arrived, or too long before to have merely come late.
 * A visit done around its planned start is not doubted for coming late.
 */
export function hasWrongDate(
  periods: readonly Period[],
  arrivedAt: number,
  plannedStart?: Instant,
): boolean {
  const isAsPlanned = (time: number): boolean =>
    !!plannedStart && Math.abs(time - toMillis(plannedStart)) <= DAY;
  return periods
    .flatMap(({ start, end }) => [start, end ?? start].map(toMillis))
    .some(
      (time) => time > arrivedAt + DAY || (time < arrivedAt - LONGEST_DELAY && !isAsPlanned(time)),
    );
}

/**
 * Two of `periods`, or one of them and one of `others`, cover the same minute. What is still open
 * counts for nothing, since its end may only be on its way.
 */
export function hasOverlap(periods: readonly Period[], others: readonly Period[] = []): boolean {
  const [own, rivals] = [periods.filter(isClosed), others.filter(isClosed)];
  return own.some(
    (period, index) => minutesWithin([period], [...own.slice(index + 1), ...rivals], 0) > 0,
  );
}

/** An ended visit of under a minute, or one that its timed services do not fit into. */
export function isTooShort(
  record: Pick<AssignmentRecord, 'actualEnd' | 'timeEntries' | 'services'>,
): boolean {
  if (!record.actualEnd) return false;
  const end = toMillis(record.actualEnd);
  const timed = record.services
    .filter(({ unit }) => unit === 'minutes')
    .reduce((minutes, { quantity }) => minutes + quantity, 0);
  return (
    totalSeconds(record.timeEntries, end) < 60 ||
    timed > totalMinutes(record.timeEntries, end) + SERVICE_SLACK_MINUTES
  );
}

function isClosed(period: Period): boolean {
  return period.end !== undefined;
}
