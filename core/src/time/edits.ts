import { withStretches } from '../assignment/record';
import type { TimeEntry } from '../wire';
import { recordOf, withEntry, withRecord, type Rule, type Work } from '../work';
import {
  capturedAt,
  editRange,
  givesWay,
  type Bound,
  type Edge,
  type EditRange,
  type EditTarget,
} from './editRange';
import { MINUTE, toInstant, toMillis, wholeMinutes } from './instant';

const MINUTES_A_DAY = 24 * 60;

/**
 * The instant that a picked time of day means: the one nearest to `around`, which settles both
 * midnight and the hour that autumn repeats. Both times of day are minutes since local midnight.
 */
export function nearestTimeOfDay(
  picked: number,
  around: number,
  timeOfDayAt: (millis: number) => number,
): number {
  const origin = wholeMinutes(around);
  for (let distance = 0; distance <= MINUTES_A_DAY; distance++) {
    const match = [origin - distance, origin + distance].find(
      (minute) => timeOfDayAt(minute * MINUTE) === picked,
    );
    if (match !== undefined) return match * MINUTE;
  }
  throw new RangeError(`${picked} is no time of day`);
}

/** The bound that a picked minute breaks, if any. Carers see minutes, so seconds never refuse. */
export function brokenBound(range: EditRange, picked: number): Bound | undefined {
  if (wholeMinutes(picked) < wholeMinutes(range.earliest.at)) return range.earliest;
  if (wholeMinutes(picked) > wholeMinutes(range.latest.at)) return range.latest;
  return undefined;
}

export function editTime(target: EditTarget, picked: number): Rule {
  return (work, { now }) => {
    const range = editRange(work, target, now);
    if (!range) {
      const isSigned =
        target.entity === 'assignment' && recordOf(work, target.entityId).status === 'signed';
      return { violation: isSigned ? 'read_only' : 'no_such_time' };
    }
    if (brokenBound(range, picked)) return { violation: 'edit_out_of_range' };
    if (wholeMinutes(picked) === wholeMinutes(range.current)) return work;

    const time = exactTime(range, picked);
    const entry = moved(range.entry, target.edge, time, range.captured);
    const cleared = adjoiningActivities(work, range, target.edge, time).reduce(withEntry, work);
    if (target.entity === 'timeEntry') return withEntry(cleared, entry);
    const record = recordOf(work, target.entityId);
    const stretches = record.timeEntries.map((other) => (other.id === entry.id ? entry : other));
    return withRecord(cleared, target.entityId, withStretches(record, record.status, stretches));
  };
}

/** Picking the captured minute again restores the captured time, and so takes the flag away. */
function exactTime(range: EditRange, picked: number): number {
  const minute = wholeMinutes(picked);
  const wanted = minute === wholeMinutes(range.captured) ? range.captured : minute * MINUTE;
  return Math.min(Math.max(wanted, range.earliest.at), range.latest.at);
}

/**
 * The activities that change as the edge moves to `time`. One that it passes into is cut off there,
 * and one that it has cut before follows it back, as far as its captured time.
 */
function adjoiningActivities(work: Work, range: EditRange, edge: Edge, time: number): TimeEntry[] {
  const facing = edge === 'start' ? 'end' : 'start';
  const isFurtherOut = (a: number, b: number): boolean => (edge === 'start' ? a < b : a > b);
  return Object.values(work.entries).flatMap((other) => {
    const instant = other[facing];
    if (!instant || !givesWay(other, range.entry)) return [];
    const [at, captured] = [toMillis(instant), capturedAt(other, facing, instant)];
    const isPassed = isFurtherOut(time, at) && !isFurtherOut(range.current, at);
    if (isPassed) return moved(other, facing, time, captured);
    const wasCut = at === range.current && isFurtherOut(at, captured);
    const restored = isFurtherOut(time, captured) ? time : captured;
    return wasCut ? moved(other, facing, restored, captured) : [];
  });
}

function moved(original: TimeEntry, edge: Edge, time: number, capturedTime: number): TimeEntry {
  const captured = time === capturedTime ? undefined : toInstant(capturedTime);
  const entry =
    edge === 'start'
      ? { ...original, start: toInstant(time), capturedStart: captured }
      : { ...original, end: toInstant(time), capturedEnd: captured };
  return { ...entry, edited: entry.capturedStart || entry.capturedEnd ? true : undefined };
}
