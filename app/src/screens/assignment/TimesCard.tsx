import { isUnfinished, type EditTarget } from '@social-care-shift/core';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  CardHeading,
  CardRow,
  Icon,
  Text,
  TimeEditSheet,
  ToneChip,
  Touchable,
} from '../../components';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { useStyles, type Theme } from '../../theme';
import { describeDuration, describePauses, timeLines } from './assignment.view';

const PENCIL = 20;

export function TimesCard({ assignment }: { assignment: CarerAssignment }): ReactNode {
  const styles = useStyles(stylesFor);
  const [editing, setEditing] = useState<EditTarget['edge']>();
  const { id, date, record } = assignment;
  const lines = timeLines(record, date);
  const duration = describeDuration(record);
  const editable = isUnfinished(record);
  const inset = editable && <View style={styles.underPencil} />;
  if (lines.length === 0) return null;

  return (
    <Card rows>
      <CardHeading icon={Clock} title={t('assignment.times.title')} />
      {lines.map(({ edge, time, edited }) => {
        const clock = (
          <Text variant="strong" tabular>
            {time}
          </Text>
        );
        return (
          <CardRow key={edge} label={t(`assignment.times.${edge}`)}>
            {edited && <ToneChip tone="amber" label={t('common.edited')} />}
            {editable ? (
              <Touchable
                aria-label={`${t(`assignment.times.edit.${edge}`)}, ${time}`}
                onPress={() => setEditing(edge)}
                style={styles.edit}
              >
                {clock}
                <Icon icon={Pencil} color="accent" size={PENCIL} />
              </Touchable>
            ) : (
              clock
            )}
          </CardRow>
        );
      })}
      {describePauses(record).map((pause) => (
        <CardRow key={pause} label={t('common.status.paused')} value={pause}>
          {inset}
        </CardRow>
      ))}
      {duration && (
        <CardRow label={t('assignment.times.duration')} value={duration}>
          {inset}
        </CardRow>
      )}
      {editing && (
        <TimeEditSheet
          target={{ entity: 'assignment', entityId: id, edge: editing }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}

const stylesFor = ({ space, target }: Theme) =>
  StyleSheet.create({
    edit: {
      flexShrink: 1,
      minHeight: target.min,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
    },
    underPencil: { width: PENCIL },
  });
