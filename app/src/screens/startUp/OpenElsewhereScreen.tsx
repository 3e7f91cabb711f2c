import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { BlankSlate, Button, Screen } from '../../components';
import { t } from '../../i18n';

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
