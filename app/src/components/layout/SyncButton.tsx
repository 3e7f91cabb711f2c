import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { IconButton } from '../common/IconButton';

export function SyncButton(): ReactNode {
  const navigation = useNavigation();
  const online = useAppSelector((state) => state.runtime.online);
  const count = useAppSelector((state) => state.journal.outbox.length);
  const rejected = useAppSelector((state) => state.journal.outbox.some((item) => item.error));
  const connectedIcon = count > 0 ? CloudUpload : CloudCheck;
  return (
    <IconButton
      icon={rejected ? CloudAlert : online ? connectedIcon : CloudOff}
      label={t('common.syncStatus')}
      hint={count > 0 ? t('sync.unsent', { count }) : t('sync.allSent')}
      badge={count}
      alarming={rejected}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
