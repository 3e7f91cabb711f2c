import { SECOND } from '@social-care-shift/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/useEntrance';
import { useActiveTheme, useStyles, type Theme } from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const KINDS = {
  success: { icon: CircleCheck, tone: 'green', lasts: 3 * SECOND },
  info: { icon: Info, tone: 'blue', lasts: 5 * SECOND },
  error: { icon: CircleAlert, tone: 'red', lasts: 6 * SECOND },
} as const;

interface Notice {
  message: string;
  kind: keyof typeof KINDS;
}

type Notify = (message: string, kind?: Notice['kind']) => void;

const Notifying = createContext<Notify>(() => undefined);

/** Shows a toast at the top for a few seconds, or until the next touch. */
export function useNotify(): Notify {
  return useContext(Notifying);
}

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(stylesFor);
  const [notice, setNotice] = useState<Notice>();
  const notify = useCallback<Notify>((message, kind = 'success') => {
    setNotice({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(undefined), KINDS[notice.kind].lasts);
    return () => clearTimeout(timer);
  }, [notice]);

  // Sees every touch without taking it. Whoever taps on has read the toast, or dealt with it.
  function dismiss(): boolean {
    setNotice(undefined);
    return false;
  }

  return (
    <Notifying value={notify}>
      <View onStartShouldSetResponderCapture={dismiss} style={styles.below}>
        {children}
      </View>
      {notice && <ToastCard key={notice.message} {...notice} />}
    </Notifying>
  );
}

function ToastCard({ message, kind }: Notice): ReactNode {
  const { colors } = useActiveTheme();
  const styles = useStyles(stylesFor);
  const { top } = useSafeAreaInsets();
  const opacity = useEntrance();
  const { icon, tone } = KINDS[kind];
  return (
    <Animated.View role="alert" style={[styles.toast, { top, opacity, borderColor: colors[tone] }]}>
      <Icon icon={icon} color={tone} />
      <Text variant="button">{message}</Text>
    </Animated.View>
  );
}

const stylesFor = ({ colors, radius, space, target }: Theme) =>
  StyleSheet.create({
    below: { flex: 1 },
    toast: {
      position: 'absolute',
      alignSelf: 'center',
      width: '92%',
      maxWidth: 480,
      minHeight: target.main,
      marginTop: space.sm,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.md,
      borderWidth: 1,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
      // Back lies beneath it, and must not wait for it to go.
      pointerEvents: 'none',
    },
  });
