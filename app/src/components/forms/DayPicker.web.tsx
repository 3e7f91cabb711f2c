import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Sheet } from '../overlays/Sheet';
import { BrowserPicker } from './BrowserPicker';
import type { DayPickerProps } from './DayPicker';

export function DayPicker({ onClose, ...rest }: DayPickerProps): ReactNode {
  return (
    <Sheet title={t('common.picker.title')} onClose={onClose}>
      <DayForm {...rest} />
    </Sheet>
  );
}

function DayForm({ day, onPick }: Omit<DayPickerProps, 'onClose'>): ReactNode {
  const [typed, setTyped] = useState(day);
  return (
    <>
      <BrowserPicker type="date" label={t('common.picker.day')} value={typed} onChange={setTyped} />
      <Button
        label={t('common.picker.show')}
        disabled={!moment(typed, moment.HTML5_FMT.DATE, true).isValid()}
        onPress={() => onPick(typed)}
      />
    </>
  );
}
