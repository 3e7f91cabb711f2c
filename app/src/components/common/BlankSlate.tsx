import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveTheme, useStyles, type Theme, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, out of reach or failed to load. */
export function BlankSlate({ icon, title, message, tone = 'accent', children }: Props): ReactNode {
  const { washes } = useActiveTheme();
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.slate}>
      <View style={[styles.circle, { backgroundColor: washes[tone] }]}>
        <Icon icon={icon} color={tone} size={30} />
      </View>
      <Text variant="action" centered>
        {title}
      </Text>
      {message && (
        <Text variant="secondary" color="muted" centered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const stylesFor = ({ radius, space }: Theme) =>
  StyleSheet.create({
    slate: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.xxl,
    },
    circle: { padding: space.xl, marginBottom: space.sm, borderRadius: radius.round },
    actions: { minWidth: 200, maxWidth: '100%', marginTop: space.md, gap: space.sm },
  });
