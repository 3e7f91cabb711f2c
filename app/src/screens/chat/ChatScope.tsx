import type { ChatMessage } from '@social-care-shift/core';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { openChatSocket } from '../../backend/chatSocket';
import { useNotify } from '../../components';
import { useAccount, useAccountSelector } from '../../hooks/account/useAccount';
import { usePhone } from '../../hooks/account/usePhone';
import { t } from '../../i18n';
import { Chat } from '../../services/chat';
import type { LinkStatus } from '../../services/chatLink';

interface LiveChat {
  chat: Chat;
  status: LinkStatus;
  /** What the socket has delivered. A thread's fetched history may lack it. */
  pushed: ChatMessage[];
}

const ChatContext = createContext<LiveChat | undefined>(undefined);

/** Runs the chat for as long as somebody is signed in and online, whatever screen is open. */
export function ChatScope({ children }: PropsWithChildren): ReactNode {
  const { device } = usePhone();
  const account = useAccount();
  const notify = useNotify();
  const online = useAccountSelector((state) => state.conditions.online);
  const [status, setStatus] = useState<LinkStatus>('connecting');
  const [pushed, setPushed] = useState<ChatMessage[]>([]);
  const chat = useMemo(
    () =>
      new Chat(device, account, openChatSocket, {
        onStatus: setStatus,
        onMessage: (message) => setPushed((earlier) => [...earlier, message]),
        onRefusal: () => notify(t('chat.refused'), 'error'),
      }),
    [device, account, notify],
  );
  useEffect(() => (online ? chat.start() : undefined), [chat, online]);

  const live = useMemo(
    (): LiveChat => ({ chat, pushed, status: online ? status : 'down' }),
    [chat, pushed, online, status],
  );
  return <ChatContext value={live}>{children}</ChatContext>;
}

export function useChat(): LiveChat {
  const live = useContext(ChatContext);
  if (!live) throw new Error('useChat needs a ChatScope above it');
  return live;
}
