import { useState } from 'react';
import { PLAN_QUERY_KEY } from '../../backend/queries';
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
    await session.syncNow();
    setSyncing(false);
    // Syncing also fetches the plan, and that fails whether or not there was anything to send.
    const fetched = session.queryClient.getQueryState(PLAN_QUERY_KEY);
    if (fetched?.status === 'error') notify(t('sync.unreachable'), 'error');
  }

  return { syncNow, isSyncing };
}
