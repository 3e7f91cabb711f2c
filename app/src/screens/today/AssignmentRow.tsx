import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, AssignmentChip, Text, ToneChip } from '../../components';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { useStyles, type Theme } from '../../theme';
import { markOf } from '../assignment/planNews.view';
import { rowView } from './today.view';

interface Props {
  assignment: CarerAssignment;
  shownDay: string;
  isNext: boolean;
  onOpen: (assignment: CarerAssignment) => void;
  ref?: Ref<View>;
}

export const AssignmentRow = memo(function AssignmentRow(props: Props): ReactNode {
  const { assignment, shownDay, isNext, onOpen, ref } = props;
  const styles = useStyles(stylesFor);
  const { start, end, detail } = rowView(assignment, shownDay);
  const { clientName, status, rejection } = assignment;
  const mark = markOf(assignment);
  const spoken = [
    clientName,
    end ? `${start} – ${end}` : start,
    detail,
    mark,
    t(`common.status.${status}`),
    rejection && t('common.status.rejected'),
  ];
  return (
    <Card
      ref={ref}
      highlighted={isNext}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(assignment)}
      style={styles.row}
    >
      <View style={styles.gutter}>
        <Text variant="button" tabular>
          {start}
        </Text>
        <Text variant="secondary" color="muted" tabular>
          {end}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={[styles.client, (mark || rejection) && styles.aboveChips]}>
          <Text variant="strong">{clientName}</Text>
          {detail && (
            <Text variant="secondary" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {mark && <ToneChip tone="accent" label={mark} />}
        <AssignmentChip status={status} />
        {rejection && <AssignmentChip status="rejected" />}
      </View>
    </Card>
  );
});

const stylesFor = ({ colors, space }: Theme) =>
  StyleSheet.create({
    row: { minHeight: 66, flexDirection: 'row', paddingVertical: space.md },
    gutter: {
      justifyContent: 'center',
      paddingRight: 10,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      gap: 6,
    },
    // Sized by its texts, so that the chips move below a long name and do not squeeze it.
    client: { flexGrow: 1, maxWidth: '100%' },
    aboveChips: { width: '100%' },
  });
