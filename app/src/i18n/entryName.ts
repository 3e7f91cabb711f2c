import type { TimeEntry } from '@social-care-shift/core';
import { t } from '.';

/** "Shift", "Break", or the type of an activity. */
export function entryName({ kind, activityType }: TimeEntry): string {
  return activityType ? t(`workTime.activity.${activityType}`) : t(`workTime.kind.${kind}`);
}
