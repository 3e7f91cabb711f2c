import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardHeading, Icon, Text } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';

interface Props {
  note?: string;
  /** Absent while no note can be written. */
  onEdit?: () => void;
}

export function NoteCard({ note, onEdit }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  if (!note && !onEdit) return null;
  return (
    <Card rows onPress={onEdit} style={styles.card}>
      <CardHeading icon={MessageSquareText} title={t('common.note.title')}>
        {onEdit && <Icon icon={ChevronRight} />}
      </CardHeading>
      {note && (
        <Text color="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({ card: { paddingVertical: 0 }, note: { paddingBottom: space.md } });
