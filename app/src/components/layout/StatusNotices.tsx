import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../../hooks/useSession';
import { t } from '../../i18n';
import { Banner } from '../common/Banner';
import { useSyncNow } from '../recording/useSync';
import { statusNotices, type StatusNotice } from './status.view';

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
