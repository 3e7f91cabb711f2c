import { SECOND } from '@social-care-shift/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { BackHeader, BlankSlate, Card, CardHeading, CardRow, Screen, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useDay } from '../../hooks/usePlan';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import type { ScreenProps } from '../routes';
import { PlanState } from '../today/PlanState';
import { EntryCard } from './EntryCard';
import { dayTotals } from './timeEntries.view';

/** A day's shifts, breaks and activities, with their total. */
export function TimeEntriesScreen({ route }: ScreenProps<'TimeEntries'>): ReactNode {
  const { date } = route.params;
  const day = useDay(date);
  const now = useNow(10 * SECOND);
  const totals = dayTotals(day.entries, now);
  const header = <BackHeader title={t('workTime.entries.title')} />;

  if (day.entries.length === 0) {
    return (
      <Screen header={header}>
        {day.plan === 'known' ? (
          <BlankSlate
            icon={Clock}
            title={t('workTime.entries.empty')}
            message={t('workTime.entries.emptyHint')}
          />
        ) : (
          <PlanState day={day} />
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header}>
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
      {day.entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} date={date} now={now} />
      ))}
    </Screen>
  );
}
