import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Screen } from '../../components';

export function LoadingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.spinner} />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
