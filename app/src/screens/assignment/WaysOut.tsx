import { useNavigation } from '@react-navigation/native';
import { undoStart } from '@social-care-shift/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, TextScaleLimit, useAsk } from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { useStartAssignment } from '../../components/recording/useStart';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { PINNED_TEXT_SCALE } from '../../theme';
import { canBeMissed, undoQuestion } from './assignment.view';
import { MissedSheet } from './MissedSheet';

/** The quiet buttons above the next step, where they are found without scrolling. */
export function WaysOut({ assignment }: { assignment: CarerAssignment }): ReactNode {
  const navigation = useNavigation();
  const ask = useAsk();
  const { record } = useRecording();
  const startAssignment = useStartAssignment();
  const [isExplaining, setExplaining] = useState(false);
  const question = undoQuestion(assignment);
  const isMissable = canBeMissed(assignment);
  if (!question && !isMissable) return null;

  async function undo() {
    const isUndone = question && (await ask(question)) && (await record(undoStart(assignment.id)));
    // Of an extra visit, nothing is left to show.
    if (isUndone && !assignment.copy.planned) navigation.goBack();
  }

  return (
    <>
      <TextScaleLimit value={PINNED_TEXT_SCALE}>
        <View style={styles.tight}>
          <ButtonRow>
            {question && <Button kind="plain" label={question.confirm} onPress={undo} />}
            {isMissable && (
              <Button
                kind="plain"
                label={t('outcome.missed.title')}
                onPress={() => setExplaining(true)}
              />
            )}
            {assignment.status === 'ended' && (
              <Button
                kind="plain"
                label={t('assignment.resume')}
                onPress={() => startAssignment(assignment)}
              />
            )}
          </ButtonRow>
        </View>
      </TextScaleLimit>
      {isExplaining && <MissedSheet assignment={assignment} onClose={() => setExplaining(false)} />}
    </>
  );
}

// Plain buttons bring their own room, and a small phone has none to spare.
const styles = StyleSheet.create({ tight: { marginTop: -10, marginBottom: -6 } });
