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
  useContentStyle,
} from '../../components';
import { useSyncNow } from '../../components/recording/useSync';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { OutboxCard } from './OutboxCard';
import { SyncFigures } from './SyncFigures';
import { outboxSections } from './syncStatus.view';

export function SyncStatusScreen(): ReactNode {
  const contentStyle = useContentStyle();
  const { syncNow, isSyncing } = useSyncNow();
  const outbox = useAppSelector((state) => state.journal.outbox);
  const nextAttemptAt = useAppSelector(({ runtime }) =>
    runtime.online ? runtime.nextAttemptAt : undefined,
  );
  const sections = outboxSections(outbox);
  const pending = sections.find(({ key }) => key === 'pending')?.data ?? [];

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
            <SyncFigures pending={pending.length} rejected={outbox.length - pending.length} />
            <OfflineBanner />
          </View>
        }
        ListEmptyComponent={
          <BlankSlate
            icon={CloudCheck}
            tone="green"
            title={t('sync.allSent')}
            message={t('sync.allSentHint')}
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.cell}>
            <GroupLabel>{t(`sync.groups.${section.key}`)}</GroupLabel>
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <OutboxCard
              item={item}
              nextAttemptAt={item === pending[0] ? nextAttemptAt : undefined}
            />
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
