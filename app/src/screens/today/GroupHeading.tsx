import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { useStyles, type Theme } from '../../theme';

interface Props {
  title: string;
  progress?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function GroupHeading({ title, progress, children }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {progress && (
          <Text variant="secondary" color="muted">
            {progress}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const stylesFor = ({ space, target }: Theme) =>
  StyleSheet.create({
    heading: {
      minHeight: target.min,
      marginBottom: -space.xs,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
    },
    texts: {
      flexGrow: 1,
      flexBasis: 110,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: space.sm,
    },
    actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', marginRight: -6 },
  });
