import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useActiveTheme, useStyles, type Theme, type Tone } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  title?: string;
  message: ReactNode;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
  onClose?: () => unknown;
  /** Read out as soon as it appears. */
  urgent?: boolean;
}

export function Banner({ tone, title, message, icon, action, onClose, urgent }: Props): ReactNode {
  const { washes } = useActiveTheme();
  const styles = useStyles(stylesFor);
  const spoken = urgent && typeof message === 'string' && `${title ?? ''} ${message}`;
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
  return (
    <View style={[styles.banner, onClose && styles.closable, { backgroundColor: washes[tone] }]}>
      <View style={styles.message}>
        {icon && <Icon icon={icon} color={tone} size={18} />}
        <View role={urgent ? 'alert' : undefined} style={styles.texts}>
          {title && (
            <Text variant="button" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="label" color={tone}>
            {message}
          </Text>
        </View>
      </View>
      {onClose && (
        <IconButton
          kind="plain"
          icon={X}
          color={tone}
          label={t('common.close')}
          onPress={onClose}
        />
      )}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="button" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const stylesFor = ({ radius, space, target }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      borderRadius: radius.button,
    },
    closable: { flexWrap: 'nowrap' },
    message: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: 9,
    },
    texts: { flexShrink: 1 },
    action: {
      minHeight: target.min,
      minWidth: target.min,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: space.md,
      borderRadius: radius.button,
    },
    actionLabel: { textDecorationLine: 'underline' },
  });
