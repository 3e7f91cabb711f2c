import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Banner, Button, useAsk, useNotify } from '../../components';
import { useAccount } from '../../hooks/account/useAccount';
import { usePhone } from '../../hooks/account/usePhone';
import { useSyncNow, useUnansweredCount } from '../../hooks/useSync';
import { t } from '../../i18n';
import { signOutQuestions } from './settings.view';

export function SignOut(): ReactNode {
  const phone = usePhone();
  const { store } = useAccount();
  const ask = useAsk();
  const notify = useNotify();
  const { syncNow } = useSyncNow();
  const count = useUnansweredCount();
  const [wasBlocked, setBlocked] = useState(false);

  async function signOut() {
    for (const question of signOutQuestions(store.getState().journal)) {
      if (!(await ask(question))) return;
    }
    const result = await phone.signOut();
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
