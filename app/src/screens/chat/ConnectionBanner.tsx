import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components';
import { t } from '../../i18n';
import { useChat } from './ChatScope';

export function ConnectionBanner(): ReactNode {
  const { status } = useChat();
  if (status !== 'down') return null;
  return <Banner tone="amber" icon={WifiOff} message={t('chat.offline')} />;
}
