import { useIsFocused } from '@react-navigation/native';
import { MINUTE, type ChatMessage } from '@social-care-shift/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  BackHeader,
  BlankSlate,
  Button,
  Screen,
  SkeletonRows,
  Text,
  useContentStyle,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimeOrDay } from '../../i18n/format';
import { useStyles, type Theme } from '../../theme';
import type { ScreenProps } from '../routes';
import { useHistory } from './chat.queries';
import { threadMessages } from './chat.view';
import { useChat } from './ChatScope';
import { Composer } from './Composer';
import { ConnectionBanner } from './ConnectionBanner';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { threadId, title } = route.params;
  const contentStyle = useContentStyle();
  const { chat, status, pushed } = useChat();
  const history = useHistory(threadId);
  const now = useNow(MINUTE);
  const messages = threadMessages(threadId, history.data ?? [], pushed);

  const newestId = messages[0]?.id;
  const isReading = useIsFocused() && status === 'open' && history.isSuccess;
  useEffect(() => {
    if (isReading && newestId) chat.markRead(threadId);
  }, [chat, threadId, isReading, newestId]);

  const earlier = (history.hasNextPage || history.isError) && status === 'open' && (
    <Button
      kind="plain"
      label={t('chat.earlier')}
      busy={history.isFetching}
      onPress={history.hasNextPage ? history.fetchNextPage : history.refetch}
    />
  );

  return (
    <Screen
      header={<BackHeader title={title} />}
      scrolls={messages.length === 0}
      footer={
        <>
          <ConnectionBanner />
          <Composer threadId={threadId} title={title} />
        </>
      }
    >
      {messages.length === 0 ? (
        <NoMessages history={history} />
      ) : (
        <FlatList
          inverted
          data={messages}
          renderItem={({ item }) => <Bubble message={item} now={now} />}
          ListFooterComponent={earlier || null}
          contentContainerStyle={[contentStyle, LIST_END]}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        />
      )}
    </Screen>
  );
}

function NoMessages({ history }: { history: ReturnType<typeof useHistory> }): ReactNode {
  const { status } = useChat();
  if (history.isSuccess) return <BlankSlate icon={MessageCircle} title={t('chat.noMessages')} />;
  if (status === 'down') return <BlankSlate icon={MessageCircle} title={t('chat.offlineHint')} />;
  if (!history.isError) return <SkeletonRows count={3} />;
  return (
    <BlankSlate icon={MessageCircle} tone="red" title={t('chat.failed')}>
      <Button kind="outlined" label={t('common.retry')} onPress={history.refetch} />
    </BlankSlate>
  );
}

function Bubble({ message, now }: { message: ChatMessage; now: number }): ReactNode {
  const styles = useStyles(stylesFor);
  const isOwn = useSession().employee.id === message.from.id;
  const sender = isOwn ? t('chat.you') : message.from.displayName;
  return (
    <View accessible style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Text variant="small" color={isOwn ? 'accent' : 'muted'}>
        {`${sender} · ${formatTimeOrDay(message.sentAt, now)}`}
      </Text>
      <Text selectable>{message.text}</Text>
    </View>
  );
}

// The list is upside down, so its top is the end next to the composer.
const LIST_END = { paddingTop: 12 };

const stylesFor = ({ colors, washes, radius, space }: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '86%',
      gap: 2,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.card,
    },
    own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: washes.accent },
    other: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: 4,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
