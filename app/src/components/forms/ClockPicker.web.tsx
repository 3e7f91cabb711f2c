import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';
import { BrowserPicker } from './BrowserPicker';
import type { ClockPickerProps } from './ClockPicker';

export function ClockPicker({ value, onPick }: ClockPickerProps): ReactNode {
  const [clearedAt, setClearedAt] = useState<number>();
  return (
    <BrowserPicker
      type="time"
      label={t('common.picker.time')}
      value={clearedAt === value ? '' : formatTimeOfDay(value)}
      onChange={(typed) => {
        setClearedAt(typed ? undefined : value);
        if (typed) onPick(moment.duration(typed).asMinutes());
      }}
    />
  );
}
