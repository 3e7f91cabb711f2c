import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useAppSelector, useSyncStatus } from '../../hooks/useSession';
import { t } from '../../i18n';
import { IconButton } from '../common/IconButton';
import { statusNotices } from './StatusNotices';

export function SyncButton(): ReactNode {
  const navigation = useNavigation();
  const online = useAppSelector((state) => state.runtime.online);
  const status = useSyncStatus();
  const notices = statusNotices(status);
  const isAlarming = status.rejected > 0 || status.hasSetAside;
  const connectedIcon = status.isAllSent ? CloudCheck : CloudUpload;
  return (
    <IconButton
      icon={isAlarming ? CloudAlert : online ? connectedIcon : CloudOff}
      color={status.hasSetAside ? 'red' : 'text'}
      label={t('common.syncStatus')}
      hint={notices.map(({ text }) => text).join(' ')}
      badge={status.unsent}
      alarming={isAlarming}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
