import { useNavigation } from '@react-navigation/native';
import { noteAssignment, type Signature } from '@social-care-shift/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import PenOff from 'lucide-react-native/icons/pen-off';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  BackHeader,
  Banner,
  BlankSlate,
  Button,
  Card,
  NoteSheet,
  Screen,
  TileLine,
  useContentStyle,
} from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { useJustChanged } from '../../hooks/useJustChanged';
import { useAssignment } from '../../hooks/usePlan';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import type { ScreenProps } from '../routes';
import { describeSignature, offersTravel, stageOf } from './assignment.view';
import { ClientCard } from './ClientCard';
import { LowerCards } from './LowerCards';
import { NextStep } from './NextStep';
import { ServicesCard } from './ServicesCard';
import { TimesCard } from './TimesCard';
import { useVisitScroll } from './useVisitScroll';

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
  const [noteRequest, setNoteRequest] = useState<{ hint?: string }>();
  const { id, date, rejection } = assignment;
  const { note, signature, actualEnd } = assignment.record;
  const stage = stageOf(assignment);
  const locked = useJustChanged(stage);
  const hasNextStep = useAppSelector(
    ({ journal }) => stage !== 'complete' || offersTravel(assignment.record, journal.work),
  );
  const { scrollProps, contentRef, targetRef, showServices } = useVisitScroll(stage);

  const nextStep = hasNextStep && (
    <NextStep
      assignment={assignment}
      locked={locked}
      onEndRefused={showServices}
      onEndedOverlong={() => setNoteRequest({ hint: t('assignment.overlong') })}
    />
  );

  return (
    <Screen header={<BackHeader title={t('assignment.title')} />} footer={nextStep} scrolls={false}>
      <ScrollView {...scrollProps} tabIndex={0} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          {rejection && <RejectionBanner />}
          <ClientCard assignment={assignment} />
          {signature && <SignatureCard signature={signature} date={date} />}
          {actualEnd && <TimesCard assignment={assignment} />}
          <View ref={targetRef} collapsable={false}>
            <ServicesCard assignment={assignment} onAllTicked={showServices} />
          </View>
          <LowerCards assignment={assignment} onEditNote={() => setNoteRequest({})} />
        </View>
      </ScrollView>
      {noteRequest && (
        <NoteSheet
          note={note}
          hint={noteRequest.hint}
          onSave={(text) => record(noteAssignment(id, text))}
          onClose={() => setNoteRequest(undefined)}
        />
      )}
    </Screen>
  );
}

function RejectionBanner(): ReactNode {
  const navigation = useNavigation();
  return (
    <Banner
      tone="red"
      icon={CloudAlert}
      message={t('assignment.rejected')}
      action={{
        label: t('assignment.showReason'),
        onPress: () => navigation.navigate('SyncStatus'),
      }}
    />
  );
}

function SignatureCard({ signature, date }: { signature: Signature; date: string }): ReactNode {
  const isSigned = signature.status === 'signed';
  return (
    <Card>
      <TileLine
        icon={isSigned ? SignatureIcon : PenOff}
        tone={isSigned ? 'green' : 'amber'}
        {...describeSignature(signature, date)}
      />
    </Card>
  );
}
