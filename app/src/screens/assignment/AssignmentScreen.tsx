import { useNavigation } from '@react-navigation/native';
import { isUnfinished, noteAssignment } from '@social-care-shift/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  BackHeader,
  Banner,
  BlankSlate,
  Button,
  NoteSheet,
  Screen,
  useContentStyle,
} from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { useAssignment } from '../../hooks/usePlan';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import type { ScreenProps } from '../routes';
import { offersTravel, stageOf } from './assignment.view';
import { ClientCard } from './ClientCard';
import { NextStep } from './NextStep';
import { NoteCard } from './NoteCard';
import { OmissionsCard } from './OmissionsCard';
import { MissedCard, SignatureCard } from './outcomeCards';
import { PlanNews } from './PlanNews';
import { checklistLines } from './services.view';
import { ServicesCard } from './ServicesCard';
import { TimesCard } from './TimesCard';
import { useVisitScroll } from './useVisitScroll';
import { VisitCorrections } from './VisitCorrections';
import { WaysOut } from './WaysOut';

export function AssignmentScreen({ route, navigation }: ScreenProps<'Assignment'>): ReactNode {
  const assignment = useAssignment(route.params.assignmentId, route.params.date);
  if (assignment) return <Visit assignment={assignment} />;
  return (
    <Screen header={<BackHeader title={t('assignment.title')} />}>
      <BlankSlate icon={CalendarX} title={t('assignment.gone')} message={t('assignment.goneHint')}>
        <Button kind="outlined" label={t('assignment.toToday')} onPress={navigation.goBack} />
      </BlankSlate>
    </Screen>
  );
}

function Visit({ assignment }: { assignment: CarerAssignment }): ReactNode {
  const { record } = useRecording();
  const contentStyle = useContentStyle();
  const [sheet, setSheet] = useState<'note' | 'overlong'>();
  const catalogue = useAppSelector((state) => state.plan.catalogue);
  const { id, plannedServices, rejection } = assignment;
  const { note, actualEnd, services, missed, signature } = assignment.record;
  const omitted = actualEnd ? assignment.record.omitted : undefined;
  const stage = stageOf(assignment);
  const lines = checklistLines(plannedServices, services, signature ? undefined : catalogue);
  const hasNextStep = useAppSelector(
    ({ journal }) => stage !== 'complete' || offersTravel(assignment.record, journal.work),
  );
  const { scrollProps, contentRef, targetRef, showTarget } = useVisitScroll(assignment);
  const closeSheet = () => setSheet(undefined);
  const editNote = () => setSheet('note');
  const showServices = () => showTarget({ animated: true });

  // By its key, End moves the card up and does not mount it anew.
  const times = <TimesCard key="times" assignment={assignment} />;
  const nextStep = hasNextStep && (
    <>
      <WaysOut assignment={assignment} />
      <NextStep
        assignment={assignment}
        onEndRefused={showServices}
        onEndedOverlong={() => setSheet('overlong')}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title={t('assignment.title')} />} footer={nextStep} scrolls={false}>
      <ScrollView {...scrollProps} tabIndex={0} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          {rejection && <RejectionBanner isUnanswered={rejection.cause === 'unreachable'} />}
          {missed && <MissedCard missed={missed} date={assignment.date} />}
          <PlanNews assignment={assignment} />
          <ClientCard assignment={assignment} />
          {signature && <SignatureCard signature={signature} date={assignment.date} />}
          {omitted && (
            <View ref={targetRef} collapsable={false}>
              <OmissionsCard assignment={assignment} lines={lines} />
            </View>
          )}
          {actualEnd && times}
          <View ref={omitted ? undefined : targetRef} collapsable={false}>
            <ServicesCard assignment={assignment} lines={lines} onAllTicked={showServices} />
          </View>
          <NoteCard note={note} onEdit={isUnfinished(assignment.record) ? editNote : undefined} />
          {!actualEnd && times}
          {actualEnd && (
            <VisitCorrections
              assignment={assignment}
              isPrompting={sheet === 'overlong'}
              onPrompted={closeSheet}
            />
          )}
        </View>
      </ScrollView>
      {sheet === 'note' && (
        <NoteSheet
          note={note}
          onSave={(text) => record(noteAssignment(id, text))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function RejectionBanner({ isUnanswered }: { isUnanswered: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Banner
      tone="red"
      icon={CloudAlert}
      message={t(isUnanswered ? 'sync.noAnswer' : 'assignment.rejected')}
      action={{
        label: t('assignment.showReason'),
        onPress: () => navigation.navigate('SyncStatus'),
      }}
    />
  );
}
