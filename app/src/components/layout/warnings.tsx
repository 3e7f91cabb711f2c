import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { Banner } from '../common/Banner';

export function OfflineBanner(): ReactNode {
  // While a save has failed, "saved on this phone" would be untrue.
  const shown = useAppSelector(({ runtime }) => !runtime.online && !runtime.saveFailed);
  return shown && <Banner tone="amber" icon={WifiOff} message={t('sync.offline')} />;
}

/** Stays under the header for as long as some work exists in memory only. */
export function SaveWarning(): ReactNode {
  const saveFailed = useAppSelector((state) => state.runtime.saveFailed);
  if (!saveFailed) return null;
  return (
    <View style={styles.frame}>
      <Banner urgent tone="red" icon={HardDrive} message={t('sync.saveFailed')} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { marginBottom: 10 } });
