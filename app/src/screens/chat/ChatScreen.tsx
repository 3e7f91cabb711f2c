import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@social-care-shift/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BlankSlate,
  Button,
  Card,
  CountBadge,
  IconTile,
  Screen,
  SkeletonRows,
  TabHeader,
  Text,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { useAppSelector, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimeOrDay } from '../../i18n/format';
import { useStyles, type Theme } from '../../theme';
import { useThreads } from './chat.queries';
import { threadLines, type ThreadLine } from './chat.view';
import { ConnectionBanner, useChat } from './ChatScope';

export function ChatScreen(): ReactNode {
  const { employee } = useSession();
  const { data: threads = [] } = useThreads();
  const drafts = useAppSelector((state) => state.drafts);
  const now = useNow(MINUTE);
  const lines = threadLines(threads, drafts, employee.id);
  return (
    <Screen header={<TabHeader title={t('common.tabs.Chat')} />}>
      {lines.length === 0 ? <NoThreads /> : <ConnectionBanner />}
      {lines.map((line) => (
        <ThreadRow key={line.id} line={line} now={now} />
      ))}
    </Screen>
  );
}

function NoThreads(): ReactNode {
  const { chat, status } = useChat();
  const threads = useThreads();
  const online = useAppSelector((state) => state.runtime.online);

  if (status === 'down' || threads.isError) {
    const retry = () => {
      chat.reconnect();
      void threads.refetch();
    };
    return (
      <BlankSlate
        icon={WifiOff}
        tone="amber"
        title={t('chat.offline')}
        message={t('chat.offlineHint')}
      >
        {online && <Button kind="outlined" label={t('common.retry')} onPress={retry} />}
      </BlankSlate>
    );
  }
  if (threads.isPending) return <SkeletonRows count={3} />;
  return <BlankSlate icon={MessageCircle} title={t('chat.empty')} message={t('chat.emptyHint')} />;
}

function ThreadRow({ line, now }: { line: ThreadLine; now: number }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  const { id, title, unread, preview, lastSentAt } = line;
  const spoken = unread > 0 ? [title, t('chat.unread', { count: unread })] : [title];
  return (
    <Card
      aria-label={[...spoken, preview].join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: id, title })}
      style={styles.row}
    >
      <IconTile icon={MessageCircle} tone={unread > 0 ? 'accent' : 'neutral'} />
      <View style={styles.texts}>
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="strong">{title}</Text>
          {lastSentAt && (
            <Text variant="secondary" color="muted" tabular>
              {formatTimeOrDay(lastSentAt, now)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color={unread > 0 ? 'text' : 'muted'} numberOfLines={2}>
            {preview}
          </Text>
          <CountBadge count={unread} />
        </View>
      </View>
    </Card>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    texts: { flex: 1, gap: 2 },
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.sm,
    },
    wrapping: { flexWrap: 'wrap' },
  });
