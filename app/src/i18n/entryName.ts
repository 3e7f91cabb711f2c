import type { TimeEntry } from '@social-care-shift/core';
import type { TFunction } from 'i18next';

/** "Shift", "Break", or the type of an activity. */
export function entryName({ kind, activityType }: TimeEntry, t: TFunction): string {
  return activityType ? t(`workTime.activity.${activityType}`) : t(`workTime.kind.${kind}`);
}
