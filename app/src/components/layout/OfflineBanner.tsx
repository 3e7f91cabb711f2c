import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSelector } from '../../hooks/account/useAccount';
import { Banner } from '../common/Banner';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  // While a save has failed, "saved on this phone" would be untrue.
  const shown = useAccountSelector(
    ({ conditions }) => !conditions.online && !conditions.saveFailed,
  );
  return shown && <Banner tone="amber" icon={WifiOff} message={t('sync.offline')} />;
}
