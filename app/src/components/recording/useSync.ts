import { useState } from 'react';
import { useAppSelector, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { isUnanswered } from '../../sync/state/outbox';
import { useNotify } from '../overlays/toasts';

/** How many records the app is still trying to send. */
export function useUnansweredCount(): number {
  return useAppSelector((state) => state.journal.outbox.filter(isUnanswered).length);
}

/** "Sync now", which says so when the gateway is out of reach. */
export function useSyncNow(): { syncNow: () => Promise<void>; isSyncing: boolean } {
  const session = useSession();
  const notify = useNotify();
  const [isSyncing, setSyncing] = useState(false);

  async function syncNow() {
    setSyncing(true);
    const isInSync = await session.syncNow();
    setSyncing(false);
    if (!isInSync) notify(t('sync.unreachable'), 'error');
  }

  return { syncNow, isSyncing };
}
