import { useIsFocused } from '@react-navigation/native';
import { MINUTE } from '@social-care-shift/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import {
  BackHeader,
  BlankSlate,
  Button,
  Screen,
  SkeletonRows,
  useContentStyle,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { useAppSelector, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../routes';
import { Bubble, type ShownMessage } from './Bubble';
import { useHistory } from './chat.queries';
import { threadMessages } from './chat.view';
import { ConnectionBanner, useChat } from './ChatScope';
import { Composer } from './Composer';

/** Scrolled no further than this, the list still shows its newest message. */
const AT_END = 24;
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: AT_END };

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { threadId, title } = route.params;
  const contentStyle = useContentStyle();
  const { chat, status, pushed } = useChat();
  const { employee } = useSession();
  const history = useHistory(threadId);
  const now = useNow(MINUTE);
  const messages = threadMessages(threadId, history.data ?? [], pushed);
  // A fetched history can hold a message whose echo is still on its way.
  const unconfirmed = useAppSelector((state) => state.drafts.unconfirmed)
    .filter((sent) => sent.threadId === threadId)
    .filter((sent) => !messages.some(({ clientId }) => clientId === sent.clientId))
    .reverse();
  const list = useRef<FlatList<ShownMessage>>(null);
  const [isAtEnd, setAtEnd] = useState(true);

  const newestId = messages[0]?.id;
  const isReading = useIsFocused() && isAtEnd && status === 'open' && history.isSuccess;
  useEffect(() => {
    if (isReading && newestId) chat.markRead(threadId, newestId);
  }, [chat, threadId, isReading, newestId]);

  function send() {
    chat.send(threadId);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // An own message keeps its key when it is confirmed, so that the list does not jump.
  const keyOf = (message: ShownMessage): string =>
    'from' in message && message.from.id !== employee.id ? message.id : message.clientId;
  const shown = [...unconfirmed, ...messages];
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
      scrolls={shown.length === 0}
      footer={
        <>
          <ConnectionBanner />
          <Composer threadId={threadId} title={title} onSend={send} />
        </>
      }
    >
      {shown.length === 0 ? (
        <NoMessages history={history} />
      ) : (
        <FlatList
          inverted
          ref={list}
          data={shown}
          keyExtractor={keyOf}
          renderItem={({ item }) => <Bubble message={item} now={now} />}
          onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y <= AT_END)}
          maintainVisibleContentPosition={HOLD_POSITION}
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

// The list is upside down, so its top is the end next to the composer.
const LIST_END = { paddingTop: 12 };
