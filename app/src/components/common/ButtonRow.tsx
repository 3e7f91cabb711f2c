import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../theme';

/** Shares the width among its children, and moves one to the next line before its label breaks. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    cell: { flexGrow: 1, maxWidth: '100%' },
  });
