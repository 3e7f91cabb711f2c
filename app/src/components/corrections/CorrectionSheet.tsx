import { askForCorrection, SECOND } from '@social-care-shift/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { Banner } from '../common/Banner';
import { Button, ButtonRow } from '../common/Button';
import { Text } from '../common/Text';
import { Choice } from '../forms/Choice';
import { ClockPicker } from '../forms/ClockPicker';
import { FormField } from '../forms/FormField';
import { useNoteForm } from '../forms/useNoteForm';
import { Sheet } from '../overlays/Sheet';
import { useRecording } from '../recording/useRecording';
import { correctionView, type Picks } from './correction.view';
import type { Subject } from './subjects';

interface Props {
  /** Of several, the carer chooses one. */
  subjects: [Subject, ...Subject[]];
  hint?: string;
  onClose: () => void;
}

/** Tells the office a true start or end, or just a note. */
export function CorrectionSheet({ subjects, hint, onClose }: Props): ReactNode {
  const { record } = useRecording();
  const { form, leave } = useNoteForm('', onClose);
  const [subject, setSubject] = useState(subjects[0]);
  const [picks, setPicks] = useState<Picks>({});
  const { rows, duration, isPossible, request } = correctionView(
    subject,
    picks,
    useNow(10 * SECOND),
  );

  const save = form.handleSubmit(async ({ note }) => {
    if (await record(askForCorrection({ ...request, note }))) onClose();
  });

  return (
    <Sheet
      title={t('correction.ask')}
      onClose={leave}
      footer={<Button label={t('common.save')} disabled={!isPossible} onPress={save} />}
    >
      <Text color="muted">{hint ?? t('correction.explanation')}</Text>
      {subjects.length > 1 && (
        <View role="radiogroup" aria-label={t('correction.what')}>
          <ButtonRow>
            {subjects.map((one) => (
              <Choice
                key={one.kind}
                label={t(`workTime.kind.${one.kind}`)}
                chosen={one.kind === subject.kind}
                onPress={() => setSubject(one)}
              />
            ))}
          </ButtonRow>
        </View>
      )}
      {rows.map(({ edge, time, detail }) => (
        <View key={edge} style={styles.row}>
          <View style={styles.label}>
            <Text variant="label">{t(`correction.${edge}`)}</Text>
            {detail && (
              <Text variant="secondary" color="muted">
                {detail}
              </Text>
            )}
          </View>
          <View style={styles.clock}>
            <ClockPicker
              label={t(`correction.${edge}`)}
              value={time}
              onPick={(timeOfDay) => setPicks((before) => ({ ...before, [edge]: timeOfDay }))}
            />
          </View>
        </View>
      ))}
      {isPossible ? (
        duration && (
          <Text variant="secondary" color="muted">
            {duration}
          </Text>
        )
      ) : (
        <Banner urgent tone="red" icon={CircleAlert} message={t('refusal.impossible_times')} />
      )}
      <FormField control={form.control} name="note" label={t('common.note.label')} multiline />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  label: { flexGrow: 1, flexBasis: 110 },
  clock: { width: 160 },
});
