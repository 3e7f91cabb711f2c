import {
  endBreak,
  endShift,
  minutesOf,
  runningEntry,
  startBreak,
  startShift,
  stopActivity,
  totalSeconds,
  workStatus,
  type Day,
  type TimeEntry,
} from '@social-care-shift/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import {
  ActivitySheet,
  Banner,
  Button,
  ButtonRow,
  Card,
  ENTRY_ICONS,
  OverlongPrompt,
  Ticking,
  TileLine,
  useOverlongEntry,
} from '../../components';
import { entrySubject, workDayIn } from '../../components/corrections/subjects';
import { useRecording } from '../../components/recording/useRecording';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { entryName, formatTimer } from '../../i18n/format';
import { selectWorkTime } from '../../store/time.selectors';
import { dayOf } from '../../utils/calendar';
import { ShiftSummary } from './ShiftSummary';
import { TimeLink } from './TimeLink';
import { statusLine, type WorkLine } from './workTime.view';

const LOOKS = {
  off: { icon: TimerOff, tone: 'neutral' },
  working: { icon: Timer, tone: 'green' },
  on_break: { icon: Coffee, tone: 'amber' },
} as const;

interface Props {
  /** The time of a day that the carer has picked, which then takes the place of today's. */
  pickedDay?: WorkLine;
  /** The day that is shown, and how many of its assignments are done, for its shift's summary. */
  date: Day;
  progress?: string;
}

/** Whether the carer is off, working or on break, and the buttons that change it. */
export function WorkCard({ pickedDay, date, progress }: Props): ReactNode {
  const { record } = useRecording();
  const work = useAppSelector(selectWorkTime);
  const today = useAppSelector((state) => state.runtime.today);
  const [isChoosing, setChoosing] = useState(false);
  const [ended, setEnded] = useState<{ shiftId: string; progress?: string }>();
  const [overlong, settleOverlong] = useOverlongEntry(work);
  const status = workStatus(work);
  const look = { ...LOOKS[status], title: t(`workTime.status.${status}`) };
  const current = statusLine(work, today);
  const activity = runningEntry(work, 'activity');
  const endedShift = ended && work.entries[ended.shiftId];
  const button = { kind: 'outlined', large: false } as const;

  async function finishShift() {
    const shift = runningEntry(work, 'shift');
    if (!shift || !(await record(endShift))) return;
    // A night's assignments leave the list as its shift ends, so the summary keeps their count.
    setEnded({ shiftId: shift.id, progress: dayOf(shift.start) === date ? progress : undefined });
  }

  return (
    <Card>
      {pickedDay ? (
        <>
          <TimeLink
            icon={CalendarClock}
            tone="accent"
            title={t('workTime.summary.worked')}
            {...pickedDay}
          />
          <Divider bold />
          <TileLine {...look} detail={current.detail} />
        </>
      ) : (
        <TimeLink {...look} {...current} />
      )}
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
      {overlong && !isChoosing && (
        <OverlongPrompt
          key={overlong.id}
          subject={entrySubject(overlong, workDayIn(work, overlong.start))}
          minutes={minutesOf(overlong, 0)}
          onClose={settleOverlong}
        />
      )}
      {endedShift && !overlong && (
        <ShiftSummary
          shift={endedShift}
          progress={ended.progress}
          onClose={() => setEnded(undefined)}
        />
      )}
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
