import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import {
  BackHeader,
  BlankSlate,
  Button,
  GroupLabel,
  OfflineBanner,
  Screen,
  StatusNotices,
  useContentStyle,
  useSyncNow,
} from '../../components';
import { useAppSelector, useSyncStatus } from '../../hooks/useSession';
import { t } from '../../i18n';
import { OutboxCard } from './OutboxCard';
import { SyncFigures } from './SyncFigures';
import { outboxSections } from './syncStatus.view';

export function SyncStatusScreen(): ReactNode {
  const contentStyle = useContentStyle();
  const { syncNow, isSyncing } = useSyncNow();
  const { isAllSent } = useSyncStatus();
  const outbox = useAppSelector((state) => state.journal.outbox);
  const nextAttemptAt = useAppSelector(({ runtime }) =>
    runtime.online ? runtime.nextAttemptAt : undefined,
  );
  const sections = outboxSections(outbox);
  const next = outbox.find(({ state }) => state === 'pending');

  return (
    <Screen
      scrolls={false}
      header={<BackHeader title={t('common.syncStatus')} action={null} />}
      footer={
        <Button icon={RefreshCw} label={t('sync.syncNow')} busy={isSyncing} onPress={syncNow} />
      }
    >
      <SectionList
        sections={sections}
        contentContainerStyle={[contentStyle, styles.list]}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        tabIndex={0}
        ListHeaderComponent={
          <View style={styles.head}>
            <SyncFigures />
            <OfflineBanner />
            <StatusNotices except={['refused', 'pending', 'isAllSent']} />
          </View>
        }
        ListEmptyComponent={
          isAllSent ? (
            <BlankSlate
              icon={CloudCheck}
              tone="green"
              title={t('sync.status.isAllSent')}
              message={t('sync.allSentHint')}
            />
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.cell}>
            <GroupLabel>{t(`sync.groups.${section.key}`)}</GroupLabel>
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <OutboxCard item={item} nextAttemptAt={item === next ? nextAttemptAt : undefined} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list measures its cells but not the gaps between them.
  list: { gap: 0 },
  cell: { paddingTop: 10 },
  head: { gap: 10 },
});
