import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@social-care-shift/core';
import Clock from 'lucide-react-native/icons/clock';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, Screen, useContentStyle } from '../../components';
import { useAccountSelector } from '../../hooks/account/useAccount';
import { useDay, type CarerDay } from '../../hooks/account/useDay';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { selectUnfinishedAssignments } from '../../store/assignments.selectors';
import { useActiveTheme } from '../../theme';
import { WorkCard } from '../workTime/WorkCard';
import { AssignmentList } from './AssignmentList';
import { DaysOfWeek } from './DaysOfWeek';
import { NextBar } from './NextBar';
import { PlanState } from './PlanState';
import { needsAttention, nextAssignment, weekOf, workingDay } from './today.view';
import { TodayBanners } from './TodayBanners';
import { TodayHeader } from './TodayHeader';
import { useRevealRow } from './useRevealRow';

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useActiveTheme();
  const contentStyle = useContentStyle();
  const now = useNow(MINUTE);
  const today = useAccountSelector((state) => state.conditions.today);
  const { date, isHome, pick } = useShownDay(now);
  const current = useOwnRefresh(useDay(date));
  const { day, listedDate, leftOver, next } = useTour(date, current, isHome);
  // Before the first visit and after the last, the shift's buttons at the top come next.
  const isUnderWay = day.assignments.some(({ status }) => status !== 'planned');
  const opensAtTop = useAccountSelector((state) => needsAttention(state, now)) || !isUnderWay;
  const { scrollProps, contentRef, targetRef } = useRevealRow(opensAtTop ? undefined : next?.id);

  return (
    <Screen
      scrolls={false}
      header={<TodayHeader date={date} today={today} onPick={pick} />}
      footer={next && <NextBar assignment={next} />}
    >
      <ScrollView
        {...scrollProps}
        contentContainerStyle={styles.fill}
        refreshControl={
          <RefreshControl
            refreshing={current.isRefreshing}
            onRefresh={() => void current.refresh()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <TodayBanners isStale={day.plan === 'known' && day.hasFailed} />
          <DaysOfWeek date={date} today={today} onPick={pick} />
          {!weekOf(date).includes(today) && (
            <Button kind="plain" label={t('today.backToToday')} onPress={() => pick(today)} />
          )}
          <WorkCard />
          <AssignmentList
            date={listedDate}
            day={day}
            leftOver={leftOver}
            nextId={next?.id}
            nextRef={targetRef}
          />
          <PlanState day={day} />
          <Button
            kind="plain"
            icon={Clock}
            label={t('workTime.entries.title')}
            onPress={() => navigation.navigate('TimeEntries', { date })}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

/** A picked day holds until the working day changes, so that next morning opens on the new day. */
function useShownDay(now: number) {
  const home = useAccountSelector(({ journal, conditions }) =>
    workingDay(journal.work, conditions.today, now),
  );
  const [picked, setPicked] = useState({ home, date: home });
  const pick = (date: string) => setPicked({ home, date });
  const date = picked.home === home ? picked.date : home;
  return { date, isHome: date === home, pick };
}

/** Deferred, because most changes come from a screen on top, which must not wait for this list. */
function useTour(date: string, day: CarerDay, isHome: boolean) {
  const unfinished = useAccountSelector(selectUnfinishedAssignments, shallowEqual);
  return useDeferredValue({
    day,
    listedDate: date,
    leftOver: isHome ? unfinished.filter((one) => one.date !== date) : [],
    next: nextAssignment(day.assignments, unfinished),
  });
}

/** Spins only for a refresh that the carer asked for, not for those in the background. */
function useOwnRefresh(day: CarerDay): CarerDay {
  const [isRefreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await day.refresh();
    setRefreshing(false);
  }
  return { ...day, refresh, isRefreshing };
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
