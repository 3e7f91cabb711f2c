import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components';
import { t } from '../i18n';
import type { TabRoutes } from '../screens/routes';
import { PINNED_TEXT_SCALE, useStyles, type Theme } from '../theme';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: CalendarCheck,
  Tasks: ListChecks,
  Chat: MessageCircle,
};

/** Unlike the stock bar, this one grows with large type. A tab's `tabBarBadge` is its count. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const color = active ? 'accent' : 'muted';
        const label = t(`common.tabs.${name}`);
        const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={count > 0 ? `${label}, ${count}` : label}
            onPress={() => {
              // Lets a tab that is already open scroll to its top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <View style={[styles.tile, active && styles.activeTile]}>
              <Icon icon={ICONS[name]} color={color} size={22} />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <Text variant="small" color={color} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const stylesFor = ({ colors, washes, radius }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.page,
    },
    tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 6 },
    tile: { paddingHorizontal: 15, paddingVertical: 6, borderRadius: radius.input },
    activeTile: { backgroundColor: washes.accent },
    badge: { position: 'absolute', top: -3, left: 30 },
  });
