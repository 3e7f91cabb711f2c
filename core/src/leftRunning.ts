import { withStretches } from './assignment/record';
import { adjusted, byStart, closeEntry, startsWithin } from './time/entries';
import { compareText, toMillis } from './time/instant';
import { OCCUPATIONS } from './time/running';
import type { Instant, TimeEntry } from './wire';
import { entriesOfKind, withEntry, withRecord, type Work } from './work';

/**
 * After a change of phones, something may be left running on one although the carer has moved on
 * with the other. It ends where the next thing began, flagged, so that no minute is counted twice.
 */
export function endWorkLeftRunning(merged: Work, incoming: Work, now: number): Work {
  const foreign = [...Object.values(incoming.entries), ...entriesOfKind(incoming, 'assignment')];
  if (foreign.length === 0) return merged;
  let work = merged;
  const settle = (entry: TimeEntry): TimeEntry => {
    const end = entry.end ? undefined : supersededAt(work, entry, foreign);
    if (!end) return entry;
    return adjusted(closeEntry(work, entry, Math.min(toMillis(end), now)));
  };
  for (const entry of Object.values(merged.entries).sort(byStart)) {
    work = withEntry(work, settle(entry));
  }
  for (const [id, record] of Object.entries(merged.records)) {
    const stretches = record.timeEntries.map(settle);
    if (record.status === 'in_progress' && stretches.every(({ end }) => end)) {
      work = withRecord(work, id, withStretches(record, 'paused', stretches));
    }
  }
  return work;
}

function supersededAt(work: Work, entry: TimeEntry, foreign: TimeEntry[]): Instant | undefined {
  const kinds: readonly TimeEntry['kind'][] = entry.kind === 'shift' ? ['shift'] : OCCUPATIONS;
  // What runs here only gives way to what runs there: a later finished entry may be a wrong clock's.
  const rivals = foreign.includes(entry)
    ? kinds.flatMap((kind) => entriesOfKind(work, kind))
    : foreign.filter(({ kind, end }) => kinds.includes(kind) && !end);
  const ends = rivals
    .filter((rival) => (byStart(rival, entry) || compareText(rival.id, entry.id)) > 0)
    .map(({ start }) => start);
  const shiftEnd = entry.kind === 'break' && shiftEndAround(work, entry);
  return (shiftEnd ? [...ends, shiftEnd] : ends).sort(compareText)[0];
}

function shiftEndAround(work: Work, rest: TimeEntry): Instant | undefined {
  return entriesOfKind(work, 'shift').find((shift) => startsWithin(rest, shift))?.end;
}
