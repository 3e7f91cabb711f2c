import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountSelector } from '../../hooks/account/useAccount';
import { t } from '../../i18n';
import { Banner } from '../common/Banner';

/** Stays under the header for as long as some work exists in memory only. */
export function SaveWarning(): ReactNode {
  const saveFailed = useAccountSelector((state) => state.conditions.saveFailed);
  if (!saveFailed) return null;
  return (
    <View style={styles.frame}>
      <Banner urgent tone="red" icon={HardDrive} message={t('sync.saveFailed')} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { marginBottom: 10 } });
