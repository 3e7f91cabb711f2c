import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayPicker, Icon, TabHeader, Text, Touchable } from '../../components';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { PINNED_TEXT_SCALE } from '../../theme';
import { dayTitle } from './days.view';

interface Props {
  date: string;
  today: string;
  isHome: boolean;
  onPick: (date: string) => void;
}

export function TodayHeader({ date, today, isHome, onPick }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <TabHeader title={dayTitle(date, today, isHome)}>
        <Touchable
          aria-label={`${formatDay(date)}, ${t('common.picker.title')}`}
          onPress={() => setPicking(true)}
          style={styles.picker}
        >
          <View style={styles.dateLine}>
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {formatDay(date)}
            </Text>
            <Icon icon={ChevronDown} color="muted" size={16} />
          </View>
        </Touchable>
      </TabHeader>
      {isPicking && (
        <DayPicker
          day={date}
          onPick={(day) => {
            setPicking(false);
            onPick(day);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches up over the title, since the date line alone is too low for a thumb.
  picker: {
    alignSelf: 'flex-start',
    marginTop: -34,
    marginLeft: -6,
    paddingTop: 32,
    paddingHorizontal: 6,
    borderRadius: 12,
  },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
