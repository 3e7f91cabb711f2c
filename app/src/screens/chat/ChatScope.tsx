import type { ChatMessage } from '@social-care-shift/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { openChatSocket } from '../../backend/chatSocket';
import { Chat } from '../../chat/chat';
import type { LinkStatus } from '../../chat/chatLink';
import { Banner, useNotify } from '../../components';
import { useAppSelector, useSession, useSessionManager } from '../../hooks/useSession';
import { t } from '../../i18n';

interface LiveChat {
  chat: Chat;
  status: LinkStatus;
  /** What the socket has delivered. A thread's fetched history may lack it. */
  pushed: ChatMessage[];
}

const ChatContext = createContext<LiveChat | undefined>(undefined);

/** Runs the chat for as long as somebody is signed in and online, whatever screen is open. */
export function ChatScope({ children }: PropsWithChildren): ReactNode {
  const { device } = useSessionManager();
  const session = useSession();
  const notify = useNotify();
  const online = useAppSelector((state) => state.runtime.online);
  const [status, setStatus] = useState<LinkStatus>('connecting');
  const [pushed, setPushed] = useState<ChatMessage[]>([]);
  const chat = useMemo(
    () =>
      new Chat(device, session, openChatSocket, {
        onStatus: setStatus,
        onMessage: (message) => setPushed((earlier) => [...earlier, message]),
        onRefusal: () => notify(t('chat.refused'), 'error'),
      }),
    [device, session, notify],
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

export function ConnectionBanner(): ReactNode {
  const { status } = useChat();
  if (status !== 'down') return null;
  return <Banner tone="amber" icon={WifiOff} message={t('chat.offline')} />;
}
