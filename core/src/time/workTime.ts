import type { ActivityType } from '../vocabulary';
import type { TimeEntry } from '../wire';
import { entriesOfKind, runningEntry, withEntry, type Rule, type Work } from '../work';
import { adjusted, beginEntry, liesWithin } from './entries';
import { stopCurrentOccupation, stopRunning } from './running';

export const startShift: Rule = (work, stamp) =>
  runningEntry(work, 'shift') ? work : withEntry(work, beginEntry(work, stamp, { kind: 'shift' }));

export const endShift: Rule = (work, { now }) =>
  runningEntry(work, 'shift')
    ? flagStrayBreaks(work, stopRunning(stopCurrentOccupation(work, now), 'shift', now))
    : work;

export const startBreak: Rule = (work, stamp) => {
  if (!runningEntry(work, 'shift')) return { violation: 'no_open_shift' };
  if (runningEntry(work, 'break')) return work;
  const pausedActivity = runningEntry(work, 'activity')?.activityType ?? work.pausedActivity;
  const idle = { ...stopCurrentOccupation(work, stamp.now), pausedActivity };
  return flagStrayBreaks(work, withEntry(idle, beginEntry(idle, stamp, { kind: 'break' })));
};

export const endBreak: Rule = (work, { now }) =>
  flagStrayBreaks(work, stopRunning(work, 'break', now));

export function startActivity(activityType: ActivityType): Rule {
  return (work, stamp) => {
    if (runningEntry(work, 'activity')?.activityType === activityType) return work;
    const idle = stopCurrentOccupation(work, stamp.now);
    return withEntry(idle, beginEntry(idle, stamp, { kind: 'activity', activityType }));
  };
}

export const stopActivity: Rule = (work, { now }) =>
  work.pausedActivity ? { ...work, pausedActivity: undefined } : stopRunning(work, 'activity', now);

/**
 * Only a wrong clock makes a tap put a break outside every shift. One that was outside before may
 * just have its shift on another phone.
 */
function flagStrayBreaks(before: Work, after: Work): Work {
  const known = new Set(strayBreaks(before).map(({ id }) => id));
  return strayBreaks(after)
    .filter((rest) => !rest.clockAdjusted && !known.has(rest.id))
    .map(adjusted)
    .reduce(withEntry, after);
}

function strayBreaks(work: Work): TimeEntry[] {
  const shifts = entriesOfKind(work, 'shift');
  return entriesOfKind(work, 'break').filter(
    (rest) => !shifts.some((shift) => liesWithin(rest, shift)),
  );
}
