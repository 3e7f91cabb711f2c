import { withStretches } from './assignment/record';
import { adjusted, byStart, closeEntry } from './time/entries';
import { toMillis } from './time/instant';
import type { TimeEntry } from './wire';
import { entriesOfKind, runningEntry, withEntry, withRecord, type Work } from './work';

/**
 * Work from another phone may still be running there although this phone has moved on. Each such
 * entry ends where the next thing began, flagged, so that no minute is counted twice.
 */
export function settleHandover(merged: Work, adopted: Work, now: number): Work {
  const settle = (entry: TimeEntry): TimeEntry => {
    const end = entry.end ? undefined : supersededAt(merged, entry, now);
    return end === undefined ? entry : adjusted(closeEntry(merged, entry, end));
  };
  let work = merged;
  for (const entry of Object.values(adopted.entries)) work = withEntry(work, settle(entry));
  for (const [id, record] of Object.entries(adopted.records)) {
    const stretches = record.timeEntries.map(settle);
    if (record.status === 'in_progress' && stretches.every(({ end }) => end)) {
      work = withRecord(work, id, withStretches(record, 'paused', stretches));
    }
  }
  return work;
}

function supersededAt(work: Work, entry: TimeEntry, now: number): number | undefined {
  const rivals: TimeEntry['kind'][] =
    entry.kind === 'shift' ? ['shift'] : ['break', 'activity', 'assignment'];
  const others = rivals.flatMap((kind) => entriesOfKind(work, kind));
  const next = others.sort(byStart).find(({ start }) => start > entry.start);
  if (next) return Math.min(toMillis(next.start), now);
  return runningEntry(work, entry.kind)?.id === entry.id ? undefined : now;
}
