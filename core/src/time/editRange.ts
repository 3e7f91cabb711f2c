import { recordOf, entriesOfKind, type Work } from '../work';
import type { Instant, TimeEntry } from '../wire';
import { liesWithin, SHORTEST_ENTRY } from './entries';
import { MINUTE, toMillis } from './instant';
import { OCCUPATIONS, type Occupation } from './running';

/** How far a manual edit may lie from the time that the clock captured. */
export const EDIT_TOLERANCE = 15 * MINUTE;

export type Edge = 'start' | 'end';

/** One end of a shift, break or activity, or of an assignment as a whole. */
export interface EditTarget {
  entity: 'timeEntry' | 'assignment';
  entityId: string;
  edge: Edge;
}

export type BoundReason =
  'tolerance' | 'order' | 'future' | 'shift' | 'break' | 'overlap' | `overlap_${Occupation}`;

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
  const captured = capturedAt(entry, target.edge, time);
  const { lower, upper } =
    target.edge === 'start' ? startBounds(work, entry) : endBounds(work, entry, time);
  const earliest = lower.reduce(later, { at: captured - EDIT_TOLERANCE, reason: 'tolerance' });
  const latest = [...upper, { at: now, reason: 'future' } as const].reduce(earlier, {
    at: captured + EDIT_TOLERANCE,
    reason: 'tolerance',
  });
  // After a clock jump the time may already lie beyond a bound. Leaving it there is always allowed.
  return {
    entry,
    current,
    captured,
    earliest: { ...earliest, at: Math.min(earliest.at, current) },
    latest: { ...latest, at: Math.max(latest.at, current) },
  };
}

/** What the clock said, before any edit moved this edge to `time`. */
export function capturedAt(entry: TimeEntry, edge: Edge, time: Instant): number {
  return toMillis((edge === 'start' ? entry.capturedStart : entry.capturedEnd) ?? time);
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

function startBounds(work: Work, entry: TimeEntry): Bounds {
  const { shifts, breaks } = nesting(work, entry);
  const before = rivalsOf(work, entry).flatMap(({ rival, reason }) => {
    const { start, end } = rival;
    if (!end || end > entry.start) return [];
    const shortest = Math.max(
      toMillis(start) + SHORTEST_ENTRY,
      capturedAt(rival, 'end', end) - EDIT_TOLERANCE,
    );
    return { at: givesWay(rival, entry) ? shortest : toMillis(end), reason };
  });
  const own: Bound[] = entry.end
    ? [{ at: toMillis(entry.end) - SHORTEST_ENTRY, reason: 'order' }]
    : [];
  return {
    lower: [...before, ...boundsAt(shifts, 'start', 'shift')],
    upper: [...own, ...boundsAt(breaks, 'start', 'break')],
  };
}

function endBounds(work: Work, entry: TimeEntry, ownEnd: Instant): Bounds {
  const { shifts, breaks } = nesting(work, entry);
  const after = rivalsOf(work, entry).flatMap(({ rival, reason }) => {
    const { start, end } = rival;
    if (start < ownEnd) return [];
    const shortest = Math.min(
      end ? toMillis(end) - SHORTEST_ENTRY : Infinity,
      capturedAt(rival, 'start', start) + EDIT_TOLERANCE,
    );
    return { at: givesWay(rival, entry) ? shortest : toMillis(start), reason };
  });
  const own: Bound = { at: toMillis(entry.start) + SHORTEST_ENTRY, reason: 'order' };
  return {
    lower: [own, ...boundsAt(breaks, 'end', 'break')],
    upper: [...after, ...boundsAt(shifts, 'end', 'shift')],
  };
}

/** Start stops the travel, so a Start that was tapped late made both wrong. One edit mends both. */
export function givesWay(rival: TimeEntry, edited: TimeEntry): boolean {
  return rival.kind === 'activity' && (edited.kind === 'assignment' || edited.kind === 'break');
}

/** The entries that cannot cover the same time as this one. */
function rivalsOf(work: Work, entry: TimeEntry): { rival: TimeEntry; reason: BoundReason }[] {
  const ofKind = (kind: TimeEntry['kind'], reason: BoundReason) =>
    entriesOfKind(work, kind)
      .filter(({ id }) => id !== entry.id)
      .map((rival) => ({ rival, reason }));
  if (entry.kind === 'shift') return ofKind('shift', 'overlap');
  return OCCUPATIONS.flatMap((kind) =>
    ofKind(kind, kind === entry.kind ? 'overlap' : `overlap_${kind}`),
  );
}

/** The shift around a break, and the breaks inside a shift. */
function nesting(work: Work, entry: TimeEntry): Record<'shifts' | 'breaks', TimeEntry[]> {
  const shifts = entry.kind === 'break' ? entriesOfKind(work, 'shift') : [];
  const breaks = entry.kind === 'shift' ? entriesOfKind(work, 'break') : [];
  return {
    shifts: shifts.filter((shift) => liesWithin(entry, shift)),
    breaks: breaks.filter((rest) => liesWithin(rest, entry)),
  };
}

function boundsAt(entries: TimeEntry[], edge: Edge, reason: BoundReason): Bound[] {
  return entries
    .flatMap((entry) => entry[edge] ?? [])
    .map((time) => ({ at: toMillis(time), reason }));
}

const later = (a: Bound, b: Bound): Bound => (b.at > a.at ? b : a);
const earlier = (a: Bound, b: Bound): Bound => (b.at < a.at ? b : a);
