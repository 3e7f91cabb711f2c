import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';

export function SyncButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={CloudCheck}
      label={t('common.syncStatus')}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
