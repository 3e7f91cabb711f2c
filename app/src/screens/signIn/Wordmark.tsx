import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';

export function Wordmark(): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Icon icon={HeartHandshake} color="onFill" size={24} />
      </View>
      <Text variant="heading">{t('common.appName')}</Text>
    </View>
  );
}

const stylesFor = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    tile: { padding: 10, borderRadius: radius.button, backgroundColor: colors.fill },
  });
