import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { DayPicker, HEADER_SCALE, Icon, IconButton } from '../../components';
import { TabHeader, Text, Touchable } from '../../components';
import { formatDay } from '../../i18n/format';
import { dayTitle } from './today.view';

interface Props {
  date: string;
  today: string;
  onPick: (date: string) => void;
  onRefresh: () => unknown;
  isRefreshing: boolean;
}

export function TodayHeader({ date, today, onPick, onRefresh, isRefreshing }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  // A browser has no pull to refresh.
  const refreshButton = Platform.OS === 'web' && (
    <IconButton
      icon={RefreshCw}
      label={t('common.refresh')}
      disabled={isRefreshing}
      onPress={onRefresh}
    />
  );
  return (
    <>
      <TabHeader title={dayTitle(date, today, t)} action={refreshButton}>
        <Touchable
          aria-label={`${formatDay(date)}, ${t('common.picker.title')}`}
          onPress={() => setPicking(true)}
          style={styles.picker}
        >
          <View style={styles.dateLine}>
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={HEADER_SCALE}>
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
  picker: { marginTop: -34, paddingTop: 32, borderRadius: 8 },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
