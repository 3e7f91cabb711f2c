import { StackActions, useNavigation } from '@react-navigation/native';
import { endAssignment, isOverlongVisit, pauseAssignment } from '@social-care-shift/core';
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
import { useSessionManager } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { stageOf } from './assignment.view';

interface Props {
  assignment: CarerAssignment;
  /** The stage has only just changed, so a tap is the second half of a double tap. */
  locked: boolean;
  /** No service is recorded yet. */
  onEndRefused: () => void;
  onEndedOverlong: () => void;
}

/** The buttons at the bottom. */
export function NextStep({ assignment, locked, onEndRefused, onEndedOverlong }: Props): ReactNode {
  const navigation = useNavigation();
  const { device } = useSessionManager();
  const { record } = useRecording();
  const startAssignment = useStartAssignment();
  const startActivity = useStartActivity();
  const [isChoosingActivity, setChoosingActivity] = useState(false);
  const { id, date } = assignment;
  const stage = stageOf(assignment);

  async function pause() {
    if (await record(pauseAssignment(id))) setChoosingActivity(true);
  }

  async function end() {
    const isOverlong = isOverlongVisit(assignment.record.timeEntries, assignment, device.now());
    if (!(await record(endAssignment(id)))) onEndRefused();
    else if (isOverlong) onEndedOverlong();
  }

  async function travel() {
    if (await startActivity('travel')) navigation.dispatch(StackActions.popTo('Tabs'));
  }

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
            locked={locked}
            label={t(`assignment.${name}`)}
          />
        ))}
      </View>
      {isChoosingActivity && <ActivitySheet onClose={() => setChoosingActivity(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  outlined: { flexGrow: 1, minWidth: 110 },
  filled: { flexGrow: 5 },
});
