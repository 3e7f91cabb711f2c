import { isForgotten, runningEntry, type Day, type Work } from '@social-care-shift/core';
import moment from 'moment';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { dayOf, dayPlus } from '../../utils/calendar';

/** The day that Today opens on: after midnight in a night shift, still the shift's. */
export function workingDay(work: Work, today: Day, now: number): Day {
  const shift = runningEntry(work, 'shift');
  const yesterday = dayPlus(today, -1);
  return shift && !isForgotten(shift, now) && dayOf(shift.start) === yesterday ? yesterday : today;
}

/** Monday to Sunday, moved by a day where today would otherwise lack yesterday or tomorrow. */
export function weekOf(date: Day, today: Day): Day[] {
  const position = Math.min(Math.max(moment(today).isoWeekday(), 2), 6);
  const current = sevenDays(today, position);
  return current.includes(date) ? current : sevenDays(date, moment(date).isoWeekday());
}

function sevenDays(day: Day, position: number): Day[] {
  return Array.from({ length: 7 }, (_, index) => dayPlus(day, index + 1 - position));
}

export function dayTitle(date: Day, today: Day, isWorkingDay = false): string {
  if (date === today) return t('today.days.today');
  if (isWorkingDay) return t('today.days.tonight');
  if (date === dayPlus(today, 1)) return t('today.days.tomorrow');
  if (date === dayPlus(today, -1)) return t('today.days.yesterday');
  return formatDay(date, 'weekdayName');
}
