import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Screen } from '../../components';
import { t } from '../../i18n';

export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.spinner} />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
