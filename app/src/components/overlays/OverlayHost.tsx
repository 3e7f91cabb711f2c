import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShield } from '../common/doubleTap';
import { Cover } from './Overlay';
import { QuestionHost } from './questions';
import { ToastHost } from './toasts';

/** Where sheets, questions and toasts appear. They can use any provider above this one. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState(0);
  const cover = useCallback(() => {
    setOverlays((count) => count + 1);
    return () => setOverlays((count) => count - 1);
  }, []);
  // Keeps screen readers, and a browser's Tab key, off the screens behind an overlay.
  const covered = overlays > 0 ? { 'aria-hidden': true, inert: true } : {};

  return (
    <Cover value={cover}>
      <ToastHost>
        <QuestionHost>
          <View {...covered} collapsable={false} style={styles.screens}>
            {children}
          </View>
        </QuestionHost>
      </ToastHost>
      <TapShield />
    </Cover>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
