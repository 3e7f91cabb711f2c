import { recordOf, entriesOfKind, type Work } from '../work';
import type { Instant, TimeEntry } from '../wire';
import { EDIT_TOLERANCE } from './editTolerance';
import { liesWithin, SHORTEST_ENTRY } from './entries';
import { toMillis } from './instant';

/** One end of a shift, break or activity, or of an assignment as a whole. */
export interface EditTarget {
  entity: 'timeEntry' | 'assignment';
  entityId: string;
  edge: 'start' | 'end';
}

export type BoundReason = 'tolerance' | 'order' | 'overlap' | 'shift' | 'break' | 'future';

export interface Bound {
  at: number;
  reason: BoundReason;
}

export interface EditRange {
  entry: TimeEntry;
  current: number;
  captured: number;
  earliest: Bound;
  latest: Bound;
}

/** Where a time may be moved to, and why no further. Undefined if it cannot be edited. */
export function editRange(work: Work, target: EditTarget, now: number): EditRange | undefined {
  const entry = targetEntry(work, target);
  const time = entry?.[target.edge];
  if (!entry || !time) return undefined;
  const current = toMillis(time);
  const isStart = target.edge === 'start';
  const captured = toMillis((isStart ? entry.capturedStart : entry.capturedEnd) ?? time);
  const { lower, upper } = isStart ? startBounds(work, entry, now) : endBounds(work, entry, time);
  const tolerance = (sign: number): Bound => ({
    at: captured + sign * EDIT_TOLERANCE,
    reason: 'tolerance',
  });
  const earliest = lower.reduce((a, b) => (b.at > a.at ? b : a), tolerance(-1));
  const latest = upper.reduce((a, b) => (b.at < a.at ? b : a), tolerance(1));
  // After a clock jump the time may already lie beyond a bound. Leaving it there is always allowed.
  return {
    entry,
    current,
    captured,
    earliest: { ...earliest, at: Math.min(earliest.at, current) },
    latest: { ...latest, at: Math.max(latest.at, current) },
  };
}

function targetEntry(work: Work, { entity, entityId, edge }: EditTarget): TimeEntry | undefined {
  if (entity === 'timeEntry') return work.entries[entityId];
  const { status, timeEntries, actualStart, actualEnd } = recordOf(work, entityId);
  const time = edge === 'start' ? actualStart : actualEnd;
  if (status === 'signed' || !time) return undefined;
  return timeEntries.find((stretch) => stretch[edge] === time);
}

interface Bounds {
  lower: Bound[];
  upper: Bound[];
}

function startBounds(work: Work, entry: TimeEntry, now: number): Bounds {
  const { peers, shifts, breaks } = surroundings(work, entry);
  const earlier = peers.filter(({ end }) => end && end <= entry.start);
  const own: Bound = entry.end
    ? { at: toMillis(entry.end) - SHORTEST_ENTRY, reason: 'order' }
    : { at: now, reason: 'future' };
  return {
    lower: [...boundsAt(earlier, 'end', 'overlap'), ...boundsAt(shifts, 'start', 'shift')],
    upper: [own, ...boundsAt(breaks, 'start', 'break')],
  };
}

function endBounds(work: Work, entry: TimeEntry, end: Instant): Bounds {
  const { peers, shifts, breaks } = surroundings(work, entry);
  const later = peers.filter(({ start }) => start >= end);
  const own: Bound = { at: toMillis(entry.start) + SHORTEST_ENTRY, reason: 'order' };
  return {
    lower: [own, ...boundsAt(breaks, 'end', 'break')],
    upper: [...boundsAt(later, 'start', 'overlap'), ...boundsAt(shifts, 'end', 'shift')],
  };
}

/** The entries of its kind, the shift around a break, and the breaks inside a shift. */
function surroundings(
  work: Work,
  entry: TimeEntry,
): Record<'peers' | 'shifts' | 'breaks', TimeEntry[]> {
  const shifts = entry.kind === 'break' ? entriesOfKind(work, 'shift') : [];
  const breaks = entry.kind === 'shift' ? entriesOfKind(work, 'break') : [];
  return {
    peers: entriesOfKind(work, entry.kind).filter(({ id }) => id !== entry.id),
    shifts: shifts.filter((shift) => liesWithin(entry, shift)),
    breaks: breaks.filter((rest) => liesWithin(rest, entry)),
  };
}

function boundsAt(entries: TimeEntry[], edge: EditTarget['edge'], reason: BoundReason): Bound[] {
  return entries
    .flatMap((entry) => entry[edge] ?? [])
    .map((time) => ({ at: toMillis(time), reason }));
}
