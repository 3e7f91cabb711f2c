import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@social-care-shift/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Screen, useContentStyle } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useDay } from '../../hooks/usePlan';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useActiveTheme } from '../../theme';
import { ExtraVisitButton } from '../extraVisit/ExtraVisit';
import { WorkCard } from '../workTime/WorkCard';
import { dayLine } from '../workTime/workTime.view';
import { AssignmentList } from './AssignmentList';
import { weekOf } from './days.view';
import { DaysOfWeek } from './DaysOfWeek';
import { NextBar } from './NextBar';
import { PlanState } from './PlanState';
import { useListedTour, useOwnRefresh, useRevealRow } from './today.hooks';
import { needsAttention, progressOf } from './today.view';
import { TodayBanners } from './TodayBanners';
import { TodayHeader } from './TodayHeader';
import { useShownDay } from './useShownDay';

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useActiveTheme();
  const contentStyle = useContentStyle();
  const now = useNow(MINUTE);
  const today = useAppSelector((state) => state.runtime.today);
  const shown = useShownDay(now);
  const { date, home, isHome, pick } = shown;
  const { refresh, isRefreshing } = useOwnRefresh();
  const current = { ...useDay(date), refresh, isRefreshing };
  const { day, listedDate, leftOver, next } = useListedTour(shown, current, now);
  // Before the first visit and after the last, the shift's buttons at the top come next.
  const isUnderWay = day.assignments.some(({ status }) => status !== 'planned');
  const opensAtTop = useAppSelector((state) => needsAttention(state, now)) || !isUnderWay;
  const { scrollProps, contentRef, targetRef } = useRevealRow(opensAtTop ? undefined : next?.id);

  return (
    <Screen
      scrolls={false}
      header={<TodayHeader isHome={isHome} date={date} today={today} onPick={pick} />}
      footer={next && <NextBar assignment={next} />}
    >
      <ScrollView
        {...scrollProps}
        contentContainerStyle={styles.fill}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refresh()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <TodayBanners isStale={day.plan === 'known' && day.hasFailed} />
          <DaysOfWeek date={date} today={today} onPick={pick} />
          {!weekOf(date, today).includes(today) && (
            <Button kind="plain" label={t('today.backToToday')} onPress={() => pick(home)} />
          )}
          <WorkCard
            date={date}
            progress={
              isHome && day.assignments.length > 0 ? progressOf(day.assignments) : undefined
            }
            pickedDay={
              isHome ? undefined : dayLine(current.entries, date, current.plan === 'known')
            }
          />
          <AssignmentList
            date={listedDate}
            day={day}
            leftOver={leftOver}
            nextId={next?.id}
            nextRef={targetRef}
          />
          <PlanState day={day} />
          {isHome && <ExtraVisitButton date={date} assignments={day.assignments} />}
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

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
