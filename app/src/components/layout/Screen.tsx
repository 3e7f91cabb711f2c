import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '../../theme';

interface Props {
  /** A TabHeader or a BackHeader. */
  header?: ReactNode;
  children: ReactNode;
  /** The bar with the next step. It stays above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself; give that `useContentStyle()`. */
  scrolls?: boolean;
}

/** The frame of a screen: clear of the status bar, the home bar and the keyboard. */
export function Screen({ header, children, footer, scrolls = true }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = { paddingBottom: aboveTabBar ? 0 : insets.bottom };
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, edges]}>
      {header && <View style={styles.column}>{header}</View>}
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <View style={[Boolean(footer) && styles.bar, bottom]}>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The margins and gaps of a screen's content, for the `contentContainerStyle` of its own list. */
export function useContentStyle(): StyleProp<ViewStyle> {
  return useStyles(stylesFor).content;
}

function stylesFor({ colors, space, contentWidth }: Theme) {
  const column: ViewStyle = {
    width: '100%',
    maxWidth: contentWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  };
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    column,
    body: { flex: 1 },
    content: { ...column, flexGrow: 1, gap: 10, paddingBottom: space.lg },
    bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
    footer: { gap: space.sm, paddingVertical: space.md },
  });
}
