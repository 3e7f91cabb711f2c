import { SECOND, type TimeEntry } from '@social-care-shift/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import {
  BackHeader,
  BlankSlate,
  Card,
  CardHeading,
  CardRow,
  Corrections,
  Screen,
  Text,
} from '../../components';
import { unrecordedSubjects } from '../../components/corrections/subjects';
import { useNow } from '../../hooks/useNow';
import { useDay } from '../../hooks/usePlan';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { dayOf } from '../../utils/calendar';
import type { ScreenProps } from '../routes';
import { PlanState } from '../today/PlanState';
import { EntryCard } from './EntryCard';
import { dayTotals } from './timeEntries.view';

/** A day's shifts, breaks and activities, with their total. */
export function TimeEntriesScreen({ route }: ScreenProps<'TimeEntries'>): ReactNode {
  const { date } = route.params;
  const day = useDay(date);
  const now = useNow(10 * SECOND);
  const blank =
    day.plan === 'known' ? (
      <BlankSlate
        icon={Clock}
        title={t('workTime.entries.empty')}
        message={t('workTime.entries.emptyHint')}
      />
    ) : (
      <PlanState day={day} />
    );

  return (
    <Screen header={<BackHeader title={t('workTime.entries.title')} />}>
      {day.entries.length === 0 ? blank : <Totals date={date} entries={day.entries} now={now} />}
      {day.entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} date={date} now={now} />
      ))}
      {date <= dayOf(now) && (
        <Card>
          <Text color="muted" centered>
            {t('correction.missing')}
          </Text>
          <Corrections
            subjects={unrecordedSubjects(date, day.entries, now)}
            name={t('correction.missing')}
            hint={t('correction.unrecordedHint')}
          />
        </Card>
      )}
    </Screen>
  );
}

function Totals({
  date,
  entries,
  now,
}: {
  date: string;
  entries: TimeEntry[];
  now: number;
}): ReactNode {
  const totals = dayTotals(entries, now);
  return (
    <Card rows>
      <CardHeading icon={CalendarDays} title={formatDay(date)} />
      <CardRow label={t('workTime.summary.worked')}>
        <Text variant="name" tabular>
          {totals.worked}
        </Text>
      </CardRow>
      <CardRow label={t('workTime.summary.breaks')} value={totals.breaks} />
      <CardRow label={t('workTime.entries.activities')} value={totals.activities} />
    </Card>
  );
}
