import { reloadAppAsync } from 'expo';
import { useEffect, type ReactNode } from 'react';
import { useAsk } from '../components';
import { useSessionManager } from '../hooks/useSession';
import { t } from '../i18n';
import { hasStaleTimeZone } from '../platform/timeZone';

/** Offers a restart whenever the carer returns to an app that still shows another zone's times. */
export function TimeZoneWatch(): ReactNode {
  const sessionManager = useSessionManager();
  const ask = useAsk();

  useEffect(() => {
    async function offerRestart(): Promise<void> {
      if (!hasStaleTimeZone() || sessionManager.hasUnsavedWork) return;
      const agreed = await ask({
        title: t('restart.timeZone'),
        message: t('restart.timeZoneHint'),
        confirm: t('restart.confirm'),
        cancel: t('restart.later'),
      });
      if (agreed && !sessionManager.hasUnsavedWork) await reloadAppAsync();
    }
    void offerRestart();
    return sessionManager.device.watchForeground((active) => {
      if (active) void offerRestart();
    });
  }, [ask, sessionManager]);

  return null;
}
