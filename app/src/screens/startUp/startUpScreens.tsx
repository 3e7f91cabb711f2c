import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { BlankSlate, Button, Screen, useAsk, useNotify } from '../../components';
import { useSessionManager } from '../../hooks/useSession';
import { t } from '../../i18n';

export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.spinner} />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });

/** Only in a browser, where two tabs would overwrite each other's records. */
export function OpenElsewhereScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen>
      <BlankSlate
        icon={AppWindow}
        title={t('startUp.elsewhere')}
        message={t('startUp.elsewhereHint')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </BlankSlate>
    </Screen>
  );
}

export function UnreadableScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const ask = useAsk();
  const notify = useNotify();

  async function attempt(opening: Promise<void>) {
    await opening;
    if (sessionManager.store.getState().phase === 'unreadable') notify(t('startUp.still'), 'error');
  }

  async function setAside() {
    const agreed = await ask({
      title: t('startUp.setAsideTitle'),
      message: t('startUp.setAsideMessage'),
      confirm: t('startUp.setAsideConfirm'),
      destructive: true,
    });
    if (agreed) await attempt(sessionManager.setAsideUnreadable());
  }

  return (
    <Screen>
      <BlankSlate
        icon={HardDrive}
        tone="red"
        title={t('startUp.unreadable')}
        message={t('startUp.unreadableHint')}
      >
        <Button label={t('common.retry')} onPress={() => attempt(sessionManager.start())} />
        <Button kind="outlined" label={t('startUp.setAside')} onPress={setAside} />
      </BlankSlate>
    </Screen>
  );
}
