import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { Card } from './Card';

/** The outline of a list that is still loading. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.bone, styles.lead]} />
          <View style={styles.lines}>
            <View style={[styles.bone, styles.long]} />
            <View style={[styles.bone, styles.short]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const stylesFor = ({ colors, space }: Theme) =>
  StyleSheet.create({
    list: { gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    lines: { flex: 1, gap: space.sm },
    bone: { borderRadius: 6, backgroundColor: colors.raised },
    lead: { width: 44, height: 38 },
    long: { width: '65%', height: 14 },
    short: { width: '40%', height: 12 },
  });
