import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Banner, Button, useAsk, useNotify, useSyncNow } from '../../components';
import { useSession, useSessionManager, useSyncStatus } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useChat } from '../chat/ChatScope';
import { signOutQuestion } from './settings.view';

export function SignOut(): ReactNode {
  const sessionManager = useSessionManager();
  const { store } = useSession();
  const ask = useAsk();
  const notify = useNotify();
  const { syncNow } = useSyncNow();
  const status = useSyncStatus();
  const count = status.blockingSignOut;
  // In a dead spot the phone can go on reporting a network. The socket is the first to notice.
  const isCutOff = useChat().status === 'down';
  const [wasBlocked, setBlocked] = useState(false);

  async function signOut() {
    const { journal, runtime } = store.getState();
    const question = signOutQuestion(status, journal.work, runtime.online && !isCutOff);
    if (question && !(await ask(question))) return;
    const result = await sessionManager.signOut();
    setBlocked(typeof result === 'object');
    if (result === 'storage_failed') notify(t('settings.storageFailed'), 'error');
  }

  return (
    <>
      {wasBlocked && count > 0 && (
        <Banner
          urgent
          tone="amber"
          icon={CloudUpload}
          message={t('settings.blocked', { count })}
          action={{ label: t('sync.syncNow'), onPress: syncNow }}
        />
      )}
      <Button large kind="danger" icon={LogOut} label={t('settings.signOut')} onPress={signOut} />
    </>
  );
}
