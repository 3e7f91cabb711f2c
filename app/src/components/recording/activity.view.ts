import { runningAssignmentId, runningEntry } from '@social-care-shift/core';
import type { ActivityType, TimeEntry, Work } from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';

export interface ActivityView {
  running?: TimeEntry;
  chosen: ActivityType;
  caption: string;
  /** What starting the chosen activity is called. Absent while that one runs. */
  start?: 'start' | 'switch' | 'resume';
  canStop: boolean;
}

export function activityView(work: Work, choice: ActivityType | undefined): ActivityView {
  const running = runningEntry(work, 'activity');
  const current = running?.activityType ?? work.pausedActivity;
  const chosen = choice ?? current ?? 'travel';
  if (!current) {
    const hint = runningAssignmentId(work) === undefined ? 'choose' : 'pausesAssignment';
    return { chosen, caption: t(`workTime.sheet.${hint}`), start: 'start', canStop: false };
  }
  const activity = t(`workTime.activity.${current}`);
  if (!running) {
    const start = chosen === current ? 'resume' : 'start';
    return { chosen, caption: t('workTime.sheet.paused', { activity }), start, canStop: true };
  }
  return {
    running,
    chosen,
    caption: t('workTime.sheet.running', { activity, time: formatTimeOfDay(running.start) }),
    start: chosen === current ? undefined : 'switch',
    canStop: true,
  };
}
