import { withStretches } from '../assignment/record';
import type { TimeEntry } from '../wire';
import {
  recordOf,
  runningAssignmentId,
  runningEntry,
  withEntry,
  withRecord,
  type Work,
} from '../work';
import { closeEntry } from './entries';

/** A carer does one of these at a time. */
export const OCCUPATIONS = ['break', 'activity', 'assignment'] as const;
export type Occupation = (typeof OCCUPATIONS)[number];

export function stopRunning(
  work: Work,
  kind: Exclude<TimeEntry['kind'], 'assignment'>,
  now: number,
): Work {
  const entry = runningEntry(work, kind);
  return entry ? withEntry(work, closeEntry(work, entry, now)) : work;
}

export function pauseIfRunning(work: Work, id: string, now: number): Work {
  const record = recordOf(work, id);
  if (record.status !== 'in_progress') return work;
  const stretches = record.timeEntries.map((stretch) =>
    stretch.end ? stretch : closeEntry(work, stretch, now),
  );
  return withRecord(work, id, withStretches(record, 'paused', stretches));
}

export function stopCurrentOccupation(work: Work, now: number): Work {
  const idle = stopRunning(stopRunning(work, 'break', now), 'activity', now);
  const visitId = runningAssignmentId(idle);
  return { ...(visitId ? pauseIfRunning(idle, visitId, now) : idle), pausedActivity: undefined };
}
