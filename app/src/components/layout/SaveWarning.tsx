import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountSelector } from '../../hooks/account/useAccount';
import { Banner } from '../common/Banner';

/** Stays under the header for as long as some work exists in memory only. */
export function SaveWarning(): ReactNode {
  const { t } = useTranslation();
  const saveFailed = useAccountSelector((state) => state.conditions.saveFailed);
  if (!saveFailed) return null;
  return (
    <View style={styles.frame}>
      <Banner urgent tone="red" icon={HardDrive} message={t('sync.saveFailed')} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { marginBottom: 10 } });
