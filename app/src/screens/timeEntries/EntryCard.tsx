import { noteEntry, type EditTarget, type TimeEntry } from '@social-care-shift/core';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  CardRow,
  Corrections,
  ENTRY_ICONS,
  IconButton,
  NoteSheet,
  TileLine,
  TimeEditSheet,
  ToneChip,
} from '../../components';
import { entrySubject } from '../../components/corrections/subjects';
import { useRecording } from '../../components/recording/useRecording';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { entryView } from './timeEntries.view';

const TONES = { shift: 'green', break: 'amber', activity: 'blue', assignment: 'blue' } as const;

interface Props {
  entry: TimeEntry;
  date: string;
  now: number;
}

export function EntryCard({ entry, date, now }: Props): ReactNode {
  const { record } = useRecording();
  const isEditable = useAppSelector((state) => entry.id in state.journal.work.entries);
  const [sheet, setSheet] = useState<EditTarget['edge'] | 'note'>();
  const { name, duration, edges } = entryView(entry, date, now);
  const close = () => setSheet(undefined);

  return (
    <Card>
      <View style={styles.head}>
        <View style={styles.fill}>
          <TileLine
            icon={ENTRY_ICONS[entry.activityType ?? entry.kind]}
            tone={TONES[entry.kind]}
            title={name}
            detail={duration}
          >
            {entry.edited && <ToneChip tone="amber" label={t('common.edited')} />}
            {entry.clockAdjusted && (
              <ToneChip tone="neutral" label={t('workTime.entries.clockAdjusted')} />
            )}
          </TileLine>
        </View>
        {isEditable && (
          <IconButton
            kind="plain"
            color="accent"
            icon={MessageSquareText}
            label={`${t('common.note.title')}: ${name}`}
            onPress={() => setSheet('note')}
          />
        )}
      </View>
      {isEditable ? (
        <ButtonRow>
          {edges.map(({ edge, time }) => (
            <Button
              key={edge}
              kind="outlined"
              label={`${t(`workTime.entries.${edge}`)} ${time}`}
              aria-label={`${t(`timeEdit.title.${edge}`)}: ${name}, ${time}`}
              trailingIcon={Pencil}
              onPress={() => setSheet(edge)}
            />
          ))}
        </ButtonRow>
      ) : (
        <View>
          {edges.map(({ edge, time }) => (
            <CardRow key={edge} label={t(`workTime.entries.${edge}`)} value={time} />
          ))}
        </View>
      )}
      {entry.note && <Banner tone="neutral" icon={MessageSquareText} message={entry.note} />}
      <Corrections subjects={[entrySubject(entry, date)]} name={`${name}, ${edges[0]?.time}`} />
      {sheet === 'note' && (
        <NoteSheet
          note={entry.note}
          onSave={(note) => record(noteEntry(entry.id, note))}
          onClose={close}
        />
      )}
      {sheet && sheet !== 'note' && (
        <TimeEditSheet
          target={{ entity: 'timeEntry', entityId: entry.id, edge: sheet }}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', marginVertical: -4, marginRight: -6 },
  fill: { flex: 1 },
});
