import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components';
import { useAppSelector, useSyncStatus } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import type { TextColor } from '../../theme';
import { dayOf } from '../../utils/calendar';

export function SyncFigures(): ReactNode {
  const { pending, rejected } = useSyncStatus();
  const at = useAppSelector((state) => state.journal.lastSyncAt);
  const today = useAppSelector((state) => state.runtime.today);
  const day = at && dayOf(at) !== today ? ` ${formatDay(at, 'short')}` : '';
  return (
    <View style={styles.row}>
      <Figure value={pending} label={t('sync.pending')} color={pending > 0 ? 'amber' : 'text'} />
      <Figure value={rejected} label={t('sync.rejected')} color={rejected > 0 ? 'red' : 'text'} />
      <Figure value={at ? formatTimeOfDay(at) : t('sync.never')} label={t('sync.lastSync') + day} />
    </View>
  );
}

interface FigureProps {
  value: string | number;
  label: string;
  color?: TextColor;
}

/** One text in two lines, so that it is read out as "2 pending". */
function Figure({ value, label, color }: FigureProps): ReactNode {
  return (
    <View style={styles.cell}>
      <Card style={styles.figure}>
        <Text variant="secondary" color="muted" centered>
          <Text variant="name" color={color} tabular>
            {value}
          </Text>
          {`\n${label}`}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, minWidth: '30%' },
  figure: { paddingHorizontal: 4, paddingVertical: 10 },
});
