import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme, type Tone } from '../../theme';
import { IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail?: ReactNode;
  /** Shown at the right, or below where there is no room. */
  children?: ReactNode;
}

/** An icon tile beside a title and its detail: the first line of most cards. */
export function TileLine({ icon, tone, title, detail, children }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.line}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {detail !== undefined && (
            <Text variant="secondary" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
  });
