import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useAccountSelector } from '../../hooks/account/useAccount';
import { t } from '../../i18n';
import { Banner } from '../common/Banner';

export function OfflineBanner(): ReactNode {
  // While a save has failed, "saved on this phone" would be untrue.
  const shown = useAccountSelector(
    ({ conditions }) => !conditions.online && !conditions.saveFailed,
  );
  return shown && <Banner tone="amber" icon={WifiOff} message={t('sync.offline')} />;
}
