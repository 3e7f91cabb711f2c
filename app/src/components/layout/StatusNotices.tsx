import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useSession, useSyncStatus } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { SyncStatus } from '../../store/status.selectors';
import { Banner } from '../common/Banner';
import { useNotify } from '../overlays/toasts';

/** The gravest first. */
const TOPICS = ['hasSetAside', 'refused', 'pending', 'unconfirmedMessages', 'isAllSent'] as const;

const LOOKS = {
  hasSetAside: { tone: 'red', icon: HardDrive },
  refused: { tone: 'red', icon: CloudAlert },
  pending: { tone: 'amber', icon: CloudUpload },
  unconfirmedMessages: { tone: 'amber', icon: MessageCircle },
  isAllSent: { tone: 'green', icon: CloudCheck },
} as const;

interface Props {
  /** What the screen says in another way. */
  except?: StatusNotice['topic'][];
}

export function StatusNotices({ except = [] }: Props): ReactNode {
  const { syncNow } = useSyncNow();
  return statusNotices(useSyncStatus())
    .filter(({ topic }) => !except.includes(topic))
    .map(({ topic, text }) => (
      <Banner
        key={topic}
        {...LOOKS[topic]}
        message={text}
        action={topic === 'pending' ? { label: t('sync.syncNow'), onPress: syncNow } : undefined}
      />
    ));
}

interface StatusNotice {
  topic: (typeof TOPICS)[number];
  text: string;
}

/** The status in words: each thing that keeps the app from saying that all is sent, or else that. */
export function statusNotices(status: SyncStatus): StatusNotice[] {
  return TOPICS.filter((topic) => status[topic]).map((topic) => ({
    topic,
    text: t(`sync.status.${topic}`, { count: Number(status[topic]) }),
  }));
}

/** "Sync now", which says so when it has not worked. */
export function useSyncNow(): { syncNow: () => Promise<void>; isSyncing: boolean } {
  const session = useSession();
  const notify = useNotify();
  const [isSyncing, setSyncing] = useState(false);

  async function syncNow() {
    setSyncing(true);
    const isInSync = await session.syncNow();
    setSyncing(false);
    if (!isInSync) notify(t('sync.failed'), 'error');
  }

  return { syncNow, isSyncing };
}
