import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { PINNED_TEXT_SCALE, useActiveTheme, useStyles, type Theme } from '../../theme';
import { useSingleTap } from '../common/doubleTap';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Overlay, OverlayPanel } from './Overlay';
import { useSlide } from './useSlide';

interface Props {
  title: string;
  onClose: () => unknown;
  children: ReactNode;
  /** Stays in view below the content, also above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to a list inside. */
  tall?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer, tall }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const { bottom, left, right } = useSafeAreaInsets();
  const { contentWidth } = useActiveTheme();
  const width = Math.min(useWindowDimensions().width - left - right, contentWidth);
  const { translateY, dragHandlers } = useSlide(onClose);
  const dismiss = useSingleTap(onClose);
  return (
    <Overlay>
      <Modal
        visible
        onDismiss={dismiss}
        overlayAccessibilityLabel={t('common.back')}
        style={[styles.stage, { marginLeft: left, marginRight: right }]}
        contentContainerStyle={[styles.frame, tall && styles.tallFrame, { width }]}
      >
        <Animated.View style={[styles.sheet, tall && styles.tall, { transform: [{ translateY }] }]}>
          <OverlayPanel
            role="dialog"
            label={title}
            style={[tall && styles.tall, { paddingBottom: bottom }]}
          >
            <View {...dragHandlers} style={styles.header}>
              <View style={styles.grabber} />
              <Text
                variant="heading"
                role="heading"
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                style={styles.tall}
              >
                {title}
              </Text>
              <IconButton kind="plain" icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {tall ? (
              <View style={[styles.content, styles.tall]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            <View style={footer ? styles.footer : styles.noFooter}>{footer}</View>
          </OverlayPanel>
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const stylesFor = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    stage: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.xxl },
    // On iOS, Paper gives flex and width to an outer view, and minimums and maximums to an inner one.
    frame: { flexShrink: 1, maxHeight: '100%', alignSelf: 'center', boxShadow: [] },
    tallFrame: { flex: 1, minHeight: '100%' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    tall: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: space.lg,
      paddingLeft: space.lg,
      paddingRight: space.xs,
    },
    grabber: {
      position: 'absolute',
      top: 10,
      left: '50%',
      width: 40,
      height: 4,
      marginLeft: -10,
      borderRadius: radius.round,
      backgroundColor: colors.border,
    },
    content: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.sm },
    footer: { gap: 10, padding: space.lg, paddingTop: space.sm },
    noFooter: { height: space.sm },
  });
