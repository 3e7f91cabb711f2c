import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import type { SigningSummary } from './signature.view';

/** Fills the room that is left. A signer must not take a list that is cut off for the whole. */
export function SignedServices({ services }: Pick<SigningSummary, 'services'>): ReactNode {
  const styles = useStyles(stylesFor);
  const [content, setContent] = useState(0);
  const [visible, setVisible] = useState(Infinity);
  const [top, setTop] = useState(0);
  const hasMore = content - top - visible > styles.list.paddingVertical;

  return (
    <View style={styles.card}>
      <ScrollView
        role="list"
        aria-label={t('signature.summary')}
        tabIndex={0}
        nestedScrollEnabled
        onContentSizeChange={(_width, height) => setContent(height)}
        onLayout={({ nativeEvent }) => setVisible(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => setTop(nativeEvent.contentOffset.y)}
        scrollEventThrottle={50}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.list}
      >
        {services.map(({ code, label, quantity }) => (
          <View key={code} accessible role="listitem" style={styles.service}>
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
            <Text variant="button" tabular>
              {quantity}
            </Text>
          </View>
        ))}
      </ScrollView>
      {hasMore && (
        <View aria-hidden style={styles.more}>
          <Icon icon={ChevronsDown} color="accent" size={16} />
          <Text variant="small" color="accent">
            {t('signature.more', { count: services.length })}
          </Text>
        </View>
      )}
    </View>
  );
}

const stylesFor = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      minHeight: 80,
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    list: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
    service: { flexDirection: 'row', gap: space.sm },
    label: { flex: 1 },
    more: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: space.xs,
      padding: 2,
      backgroundColor: colors.raised,
      pointerEvents: 'none',
    },
  });
