import { createContext, useContext, useEffect, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';
import { useEntrance } from '../../hooks/useEntrance';

/** Tells the host that the screens are covered. Returns the function that uncovers them. */
export const Cover = createContext<() => () => void>(() => () => undefined);

/** Fades a Paper modal or dialog in above the screens, clear of the keyboard. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const cover = useContext(Cover);
  const opacity = useEntrance();
  useEffect(() => cover(), [cover]);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View style={[styles.fill, { opacity }]}>{children}</Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

interface PanelProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The content of an overlay, named for screen readers. In a browser it takes the focus. */
export function OverlayPanel({ label, ...rest }: PanelProps): ReactNode {
  const panel = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = panel.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
  }, []);
  return (
    <View
      {...rest}
      ref={panel}
      aria-modal
      aria-label={label}
      tabIndex={-1}
      style={[styles.panel, rest.style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
