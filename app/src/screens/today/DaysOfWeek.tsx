import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { useStyles, type Theme } from '../../theme';
import { weekOf } from './days.view';

interface Props {
  date: string;
  today: string;
  onPick: (date: string) => void;
}

/** Seven cells in a row cannot grow further. */
const CELL_SCALE = 1.2;

export const DaysOfWeek = memo(function DaysOfWeek({ date, today, onPick }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View role="radiogroup" aria-label={t('today.week')} style={styles.strip}>
      {weekOf(date, today).map((day) => {
        const chosen = day === date;
        const text = {
          color: chosen ? 'accent' : 'text',
          maxFontSizeMultiplier: CELL_SCALE,
        } as const;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={chosen}
            aria-label={formatDay(day, 'full')}
            hitSlop={3}
            onPress={() => onPick(day)}
            style={[styles.day, chosen && styles.chosen]}
          >
            <Text {...text} variant="small" style={styles.weekday}>
              {formatDay(day, 'weekday')}
            </Text>
            <Text {...text} variant="action" tabular>
              {formatDay(day, 'dayOfMonth')}
            </Text>
            {day === today && !chosen && <View style={styles.todayMark} />}
          </Touchable>
        );
      })}
    </View>
  );
});

const stylesFor = ({ colors, washes, radius }: Theme) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', gap: 6 },
    day: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: 6,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.input,
      backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.fill, backgroundColor: washes.accent },
    weekday: { textTransform: 'uppercase' },
    todayMark: {
      position: 'absolute',
      bottom: 3,
      width: 14,
      height: 3,
      borderRadius: radius.round,
      backgroundColor: colors.fill,
    },
  });
