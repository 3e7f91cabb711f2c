import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatTimeOfDay } from '../../i18n/format';
import { useActiveTheme } from '../../theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface ClockPickerProps {
  label: string;
  value: number;
  /** Minutes since local midnight. Which day that means is for the caller to decide. */
  onPick: (timeOfDay: number) => void;
}

/** Shows a time, and opens the platform's time picker when tapped. */
export function ClockPicker({ label, value, onPick }: ClockPickerProps): ReactNode {
  const { colors, dark } = useActiveTheme();
  const picker = {
    mode: 'time' as const,
    value: new Date(value),
    onValueChange: (_: unknown, date: Date) => onPick(date.getHours() * 60 + date.getMinutes()),
  };
  if (Platform.OS === 'android') {
    return (
      <Touchable
        aria-label={`${label} ${formatTimeOfDay(value)}`}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      >
        <Text variant="display" tabular centered maxFontSizeMultiplier={1.2}>
          {formatTimeOfDay(value)}
        </Text>
      </Touchable>
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      // iOS has no 24-hour switch; it follows the locale.
      locale="de-DE"
      accentColor={colors.fill}
      themeVariant={dark ? 'dark' : 'light'}
      style={styles.compact}
    />
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'center' } });
