import { LIMITS, lookUp } from '@social-care-shift/core';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, TextField } from '../../components';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { useChat } from './ChatScope';

interface Props {
  threadId: string;
  title: string;
  onSend: () => void;
}

export function Composer({ threadId, title, onSend }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const { chat, status } = useChat();
  const draft = useAppSelector((state) => lookUp(state.drafts.byThread, threadId));
  const text = draft?.text ?? '';
  const { length } = text.trim();
  const isTooLong = length > LIMITS.textLength;
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t('chat.message')}
          placeholder={t('chat.message')}
          labelHidden
          multiline
          value={text}
          onChangeText={(typed) => chat.type(threadId, title, typed)}
          error={isTooLong ? t('chat.tooLong', { max: LIMITS.textLength }) : undefined}
        />
      </View>
      <View style={styles.send}>
        <IconButton
          kind="filled"
          icon={SendHorizontal}
          label={t('chat.send')}
          disabled={status !== 'open' || length === 0 || isTooLong}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
    field: { flex: 1 },
    send: { paddingBottom: 2 },
  });
