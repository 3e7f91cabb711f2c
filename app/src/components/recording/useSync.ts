import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useNotify } from '../overlays/toasts';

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
