import { StackActions, useNavigation } from '@react-navigation/native';
import {
  endAssignment,
  hasWorkedOnInPause,
  isOverlongVisit,
  pauseAssignment,
  recordOf,
  type Rule,
} from '@social-care-shift/core';
import Car from 'lucide-react-native/icons/car';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Signature from 'lucide-react-native/icons/signature';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivitySheet, Button } from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { useStartActivity, useStartAssignment } from '../../components/recording/useStart';
import { useSession, useSessionManager } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { stageOf } from './assignment.view';
import { LateEndSheet } from './LateEndSheet';

interface Props {
  assignment: CarerAssignment;
  /** No service is recorded yet. */
  onEndRefused: () => void;
  onEndedOverlong: () => void;
}

/** The buttons at the bottom. */
export function NextStep({ assignment, onEndRefused, onEndedOverlong }: Props): ReactNode {
  const navigation = useNavigation();
  const { device } = useSessionManager();
  const { store } = useSession();
  const { record } = useRecording();
  const startAssignment = useStartAssignment();
  const startActivity = useStartActivity();
  const [sheet, setSheet] = useState<'activity' | 'lateEnd'>();
  const { id, date } = assignment;
  const stage = stageOf(assignment);
  const closeSheet = () => setSheet(undefined);
  const toToday = () => navigation.dispatch(StackActions.popTo('Tabs'));

  async function pause() {
    if (await record(pauseAssignment(id))) setSheet('activity');
  }

  async function endBy(rule: Rule) {
    closeSheet();
    if (!(await record(rule))) return onEndRefused();
    const { timeEntries } = recordOf(store.getState().journal.work, id);
    if (isOverlongVisit(timeEntries, assignment, device.now())) onEndedOverlong();
  }

  async function travel() {
    if (await startActivity('travel')) toToday();
  }

  const end = () =>
    hasWorkedOnInPause(assignment.record) ? setSheet('lateEnd') : endBy(endAssignment(id));
  const start = () => startAssignment(assignment);
  const sign = () => navigation.navigate('Signature', { assignmentId: id, date });
  const steps = {
    planned: [{ name: 'start', icon: Play, kind: 'filled', onPress: start }],
    in_progress: [
      { name: 'pause', icon: Pause, kind: 'outlined', onPress: pause },
      { name: 'end', icon: Square, kind: 'filled', onPress: end },
    ],
    paused: [
      { name: 'resume', icon: Play, kind: 'filled', onPress: start },
      { name: 'end', icon: Square, kind: 'outlined', onPress: end },
    ],
    ended: [{ name: 'sign', icon: Signature, kind: 'filled', onPress: sign }],
    complete: [{ name: 'startTravel', icon: Car, kind: 'filled', onPress: travel }],
    missed: [
      { name: 'start', kind: 'outlined', onPress: start },
      { name: 'toToday', kind: 'filled', onPress: toToday },
    ],
  } as const;

  return (
    <>
      <View style={styles.row}>
        {steps[stage].map(({ name, ...step }) => (
          <Button
            key={name}
            {...step}
            large
            style={styles[step.kind]}
            label={t(`assignment.${name}`)}
          />
        ))}
      </View>
      {sheet === 'activity' && <ActivitySheet onClose={closeSheet} />}
      {sheet === 'lateEnd' && (
        <LateEndSheet assignment={assignment} onEnd={endBy} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  outlined: { flexGrow: 1, minWidth: 110 },
  filled: { flexGrow: 5 },
});
