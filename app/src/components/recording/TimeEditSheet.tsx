import type { EditRange, EditTarget } from '@social-care-shift/core';
import { editRange, editTime, MINUTE, SECOND } from '@social-care-shift/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { workWithSentVisits } from '../../store/time.selectors';
import { useStyles, type Theme } from '../../theme';
import { nearestLocalTime } from '../../utils/calendar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ClockPicker } from '../forms/ClockPicker';
import { Sheet } from '../overlays/Sheet';
import { timeEditView } from './timeEdit.view';
import { useRecording } from './useRecording';

interface Props {
  target: EditTarget;
  onClose: () => void;
}

/** Corrects the start or end of a time entry or an unsigned assignment. */
export function TimeEditSheet({ target, onClose }: Props): ReactNode {
  const { record } = useRecording();
  const work = useAppSelector((state) => workWithSentVisits(state.journal));
  const range = editRange(work, target, useNow(10 * SECOND));

  async function save(picked: number) {
    if (await record(editTime(target, picked))) onClose();
  }

  return (
    <Sheet title={t(`timeEdit.title.${target.edge}`)} onClose={onClose}>
      {range ? <TimeForm range={range} onSave={save} /> : <Text>{t('refusal.no_such_time')}</Text>}
    </Sheet>
  );
}

interface FormProps {
  range: EditRange;
  onSave: (picked: number) => Promise<void>;
}

function TimeForm({ range, onSave }: FormProps): ReactNode {
  const styles = useStyles(stylesFor);
  const [picked, setPicked] = useState(range.current);
  const view = timeEditView(range, picked);
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          repeats
          kind="raised"
          icon={Minus}
          label={t('timeEdit.earlier')}
          disabled={!view.canGoEarlier}
          onPress={() => setPicked(picked - MINUTE)}
        />
        <View style={styles.clock}>
          <ClockPicker
            label={t('common.picker.time')}
            value={picked}
            onPick={(time) => setPicked(nearestLocalTime(time, range.captured))}
          />
        </View>
        <IconButton
          repeats
          kind="raised"
          icon={Plus}
          label={t('timeEdit.later')}
          disabled={!view.canGoLater}
          onPress={() => setPicked(picked + MINUTE)}
        />
      </View>
      <Text variant="label" centered>
        {view.range}
      </Text>
      {view.refusal && <Banner urgent tone="red" icon={CircleAlert} message={view.refusal} />}
      {view.limits.map((limit) => (
        <Banner key={limit} tone="neutral" icon={Info} message={limit} />
      ))}
      <Text variant="secondary" color="muted" centered style={styles.explanation}>
        {t('timeEdit.explanation')}
      </Text>
      <Button
        label={t('common.save')}
        disabled={view.refusal !== undefined}
        onPress={() => onSave(picked)}
      />
    </>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.xs },
    clock: { flex: 1 },
    explanation: { marginBottom: space.xs },
  });
