import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useSignInState } from '../../hooks/useSession';
import { t } from '../../i18n';
import { selectSyncStatus } from '../../store/status.selectors';
import { Banner } from '../common/Banner';

export function OfflineBanner(): ReactNode {
  // While a save has failed, "saved on this phone" would be untrue.
  const shown = useAppSelector(
    (state) => !state.runtime.online && !selectSyncStatus(state).saveFailed,
  );
  return shown && <Banner tone="amber" icon={WifiOff} message={t('sync.offline')} />;
}

/** Stays under the header for as long as some work, also a colleague's, exists in memory only. */
export function SaveWarning(): ReactNode {
  const saveFailed = useAppSelector((state) => selectSyncStatus(state).saveFailed);
  const { hasUnsavedWork } = useSignInState();
  if (!saveFailed && !hasUnsavedWork) return null;
  return (
    <View style={styles.frame}>
      <UnsavedBanner />
    </View>
  );
}

export function UnsavedBanner(): ReactNode {
  return <Banner urgent tone="red" icon={HardDrive} message={t('sync.saveFailed')} />;
}

const styles = StyleSheet.create({ frame: { marginBottom: 10 } });
