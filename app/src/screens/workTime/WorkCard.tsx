import { useNavigation } from '@react-navigation/native';
import {
  endBreak,
  endShift,
  runningEntry,
  startBreak,
  startShift,
  stopActivity,
  totalSeconds,
  type TimeEntry,
} from '@social-care-shift/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActivitySheet,
  Banner,
  Button,
  ButtonRow,
  Card,
  ENTRY_ICONS,
  Icon,
  Text,
  Ticking,
  TileLine,
  Touchable,
} from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { entryName, formatTimer } from '../../i18n/format';
import { ShiftSummary } from './ShiftSummary';
import { workCardView } from './workTime.view';

const LOOKS = {
  off: { icon: TimerOff, tone: 'neutral' },
  working: { icon: Timer, tone: 'green' },
  on_break: { icon: Coffee, tone: 'amber' },
} as const;

/** Whether the carer is off, working or on break, and the buttons that change it. */
export function WorkCard(): ReactNode {
  const navigation = useNavigation();
  const { record } = useRecording();
  const work = useAppSelector((state) => state.journal.work);
  const today = useAppSelector((state) => state.runtime.today);
  const [isChoosing, setChoosing] = useState(false);
  const [endedShiftId, setEndedShiftId] = useState<string>();
  const { status, detail, date, figure } = workCardView(work, today);
  const activity = runningEntry(work, 'activity');
  const endedShift = endedShiftId && work.entries[endedShiftId];
  const button = { kind: 'outlined', large: false } as const;

  async function finishShift() {
    const shift = runningEntry(work, 'shift');
    if (await record(endShift)) setEndedShiftId(shift?.id);
  }

  return (
    <Card>
      <Touchable
        accessibilityHint={t('workTime.entries.title')}
        onPress={() => navigation.navigate('TimeEntries', { date })}
        style={styles.status}
      >
        <View style={styles.line}>
          <TileLine {...LOOKS[status]} title={t(`workTime.status.${status}`)} detail={detail}>
            {figure && (
              <Text variant="heading" tabular>
                <Ticking text={figure} />
              </Text>
            )}
          </TileLine>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Touchable>
      {activity && <RunningActivity activity={activity} onStop={() => record(stopActivity)} />}
      <ButtonRow>
        {status === 'off' && (
          <Button
            {...button}
            kind="filled"
            label={t('workTime.startShift')}
            onPress={() => record(startShift)}
          />
        )}
        {status === 'working' && (
          <Button {...button} label={t('workTime.startBreak')} onPress={() => record(startBreak)} />
        )}
        {status === 'on_break' && (
          <Button
            {...button}
            kind="filled"
            label={t('workTime.endBreak')}
            onPress={() => record(endBreak)}
          />
        )}
        <Button {...button} label={t('workTime.kind.activity')} onPress={() => setChoosing(true)} />
        {status !== 'off' && (
          <Button {...button} label={t('workTime.endShift')} onPress={finishShift} />
        )}
      </ButtonRow>
      {isChoosing && <ActivitySheet onClose={() => setChoosing(false)} />}
      {endedShift && <ShiftSummary shift={endedShift} onClose={() => setEndedShiftId(undefined)} />}
    </Card>
  );
}

function RunningActivity({ activity, onStop }: { activity: TimeEntry; onStop: () => unknown }) {
  const text = (now: number) =>
    `${entryName(activity)} · ${formatTimer(totalSeconds([activity], now))}`;
  return (
    <Banner
      tone="blue"
      icon={ENTRY_ICONS[activity.activityType ?? 'activity']}
      message={<Ticking text={text} />}
      action={{ label: t('workTime.sheet.stop'), onPress: onStop }}
    />
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, for a target of full height.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    margin: -6,
    padding: 6,
    borderRadius: 12,
  },
  line: { flex: 1 },
});
