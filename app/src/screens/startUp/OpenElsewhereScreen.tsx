import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Button, Screen } from '../../components';

/** Only in a browser, where two tabs would overwrite each other's records. */
export function OpenElsewhereScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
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
