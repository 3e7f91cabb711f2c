import type { Day } from '@social-care-shift/core';
import moment from 'moment';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { dayPlus } from '../../utils/calendar';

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
