import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useChat } from './ChatScope';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { status } = useChat();
  if (status !== 'down') return null;
  return <Banner tone="amber" icon={WifiOff} message={t('chat.offline')} />;
}
