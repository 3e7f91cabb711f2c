import { withStretches } from './assignment/record';
import { startsWithin } from './time/durations';
import { adjusted, byStart, closeEntry } from './time/entries';
import { toMillis } from './time/instant';
import type { TimeEntry } from './wire';
import { entriesOfKind, withEntry, withRecord, type Work } from './work';

const OCCUPATIONS = ['break', 'activity', 'assignment'] as const;

/**
 * Work from another phone may still be running there although this phone has moved on. Each such
 * entry ends where the next thing began, flagged, so that no minute is counted twice.
 */
export function settleHandover(merged: Work, adopted: Work, now: number): Work {
  let work = merged;
  const settle = (entry: TimeEntry): TimeEntry => {
    const end = entry.end ? undefined : supersededAt(work, entry);
    return end === undefined ? entry : adjusted(closeEntry(work, entry, Math.min(end, now)));
  };
  for (const entry of Object.values(adopted.entries).sort(byStart)) {
    work = withEntry(work, settle(entry));
  }
  for (const [id, record] of Object.entries(adopted.records)) {
    const stretches = record.timeEntries.map(settle);
    if (record.status === 'in_progress' && stretches.every(({ end }) => end)) {
      work = withRecord(work, id, withStretches(record, 'paused', stretches));
    }
  }
  return work;
}

function supersededAt(work: Work, entry: TimeEntry): number | undefined {
  const kinds = entry.kind === 'shift' ? [entry.kind] : OCCUPATIONS;
  const rivals = kinds.flatMap((kind) => entriesOfKind(work, kind)).sort(byStart);
  const next = rivals.find(({ start }) => start > entry.start)?.start;
  const ends = [next, entry.kind === 'break' ? shiftEndAround(work, entry) : undefined];
  const times = ends.flatMap((end) => end ?? []).map(toMillis);
  if (times.length > 0) return Math.min(...times);
  // It began during something that is still running here, which covers its time already.
  return rivals.some((rival) => rival !== entry && !rival.end) ? toMillis(entry.start) : undefined;
}

function shiftEndAround(work: Work, rest: TimeEntry): string | undefined {
  return entriesOfKind(work, 'shift').find((shift) => startsWithin(rest, shift))?.end;
}
