import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Text } from './Text';

/** The small capitals above a group of cards. */
export function GroupLabel({ children }: { children: string }): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <Text variant="small" color="muted" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    label: { marginTop: space.sm, letterSpacing: 0.7, textTransform: 'uppercase' },
  });
