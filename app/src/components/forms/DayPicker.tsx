import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { i18n, t } from '../../i18n';
import { useActiveTheme } from '../../theme';
import { Button } from '../common/Button';
import { Sheet } from '../overlays/Sheet';

export interface DayPickerProps {
  day: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

const toDay = (date: Date): string => moment(date).format(moment.HTML5_FMT.DATE);

/** The platform's calendar, open for as long as it is rendered. */
export function DayPicker(props: DayPickerProps): ReactNode {
  return Platform.OS === 'android' ? <CalendarDialog {...props} /> : <CalendarSheet {...props} />;
}

/** As a component, Android's dialog would reopen with every render. */
function CalendarDialog({ day, onPick, onClose }: DayPickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: moment(day).toDate(),
      onValueChange: (_, date) => onPick(toDay(date)),
      onDismiss: onClose,
    }),
  );
  useEffect(() => open(), []);
  return null;
}

/** iOS also reports a change when the month wheel turns, so the choice needs its own button. */
function CalendarSheet({ day, onPick, onClose }: DayPickerProps): ReactNode {
  const { colors, dark } = useActiveTheme();
  const [date, setDate] = useState(() => moment(day).toDate());
  return (
    <Sheet
      title={t('common.picker.title')}
      onClose={onClose}
      footer={<Button label={t('common.picker.show')} onPress={() => onPick(toDay(date))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        onValueChange={(_, picked) => setDate(picked)}
        locale={i18n.language}
        accentColor={colors.fill}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
