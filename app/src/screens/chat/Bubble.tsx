import type { ChatMessage } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnconfirmedMessage } from '../../chat/drafts.slice';
import { Text } from '../../components';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimeOrDay } from '../../i18n/format';
import { useStyles, type Theme } from '../../theme';

export type ShownMessage = ChatMessage | UnconfirmedMessage;

interface Props {
  message: ShownMessage;
  now: number;
}

export function Bubble({ message, now }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const { employee } = useSession();
  const isConfirmed = 'sentAt' in message;
  const isOwn = !isConfirmed || message.from.id === employee.id;
  const sender = isOwn ? t('chat.you') : message.from.displayName;
  const when = isConfirmed ? formatTimeOrDay(message.sentAt, now) : t('chat.unconfirmed');
  return (
    <View
      accessible
      style={[styles.bubble, isOwn ? styles.own : styles.other, !isConfirmed && styles.unconfirmed]}
    >
      <Text variant="small" color={isOwn ? 'accent' : 'muted'}>
        {`${sender} · ${when}`}
      </Text>
      <Text selectable>{message.text}</Text>
    </View>
  );
}

const stylesFor = ({ colors, washes, radius, space }: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '86%',
      gap: 2,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: radius.card,
    },
    own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: washes.accent },
    unconfirmed: {
      borderStyle: 'dashed',
      borderColor: colors.accent,
      backgroundColor: colors.page,
    },
    other: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: 4,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
