import { withStretches } from '../assignment/record';
import type { TimeEntry } from '../wire';
import { recordOf, withEntry, withRecord, type Rule } from '../work';
import { editRange, type Bound, type EditRange, type EditTarget } from './editRange';
import { MINUTE, toInstant, wholeMinutes } from './instant';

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

    const entry = movedEntry(range, target.edge, picked);
    if (target.entity === 'timeEntry') return withEntry(work, entry);
    const record = recordOf(work, target.entityId);
    const stretches = record.timeEntries.map((other) => (other.id === entry.id ? entry : other));
    return withRecord(work, target.entityId, withStretches(record, record.status, stretches));
  };
}

/** Picking the captured minute again restores the captured time, and takes the flag away. */
function movedEntry(range: EditRange, edge: EditTarget['edge'], picked: number): TimeEntry {
  const minute = wholeMinutes(picked);
  const wanted = minute === wholeMinutes(range.captured) ? range.captured : minute * MINUTE;
  const time = Math.min(Math.max(wanted, range.earliest.at), range.latest.at);
  const captured = time === range.captured ? undefined : toInstant(range.captured);
  const entry =
    edge === 'start'
      ? { ...range.entry, start: toInstant(time), capturedStart: captured }
      : { ...range.entry, end: toInstant(time), capturedEnd: captured };
  return { ...entry, edited: entry.capturedStart || entry.capturedEnd ? true : undefined };
}
