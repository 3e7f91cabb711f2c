import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { formatTimeOfDay } from '../../i18n/format';
import { BrowserPicker } from './BrowserPicker';
import type { ClockPickerProps } from './ClockPicker';

export function ClockPicker({ label, value, onPick }: ClockPickerProps): ReactNode {
  const [clearedAt, setClearedAt] = useState<number>();
  return (
    <BrowserPicker
      type="time"
      label={label}
      value={clearedAt === value ? '' : formatTimeOfDay(value)}
      onChange={(typed) => {
        setClearedAt(typed ? undefined : value);
        if (typed) onPick(moment.duration(typed).asMinutes());
      }}
    />
  );
}
