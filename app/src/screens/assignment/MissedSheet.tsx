import { markMissed, MISSED_REASONS, type MissedReason } from '@social-care-shift/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hand from 'lucide-react-native/icons/hand';
import Hospital from 'lucide-react-native/icons/hospital';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Choice, FormField, Sheet } from '../../components';
import { useNoteForm } from '../../components/forms/useNoteForm';
import { useRecording } from '../../components/recording/useRecording';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';

export const MISSED_ICONS: Record<MissedReason, LucideIcon> = {
  nobody_opened: DoorClosed,
  client_declined: Hand,
  in_hospital_or_away: Hospital,
  cancelled_at_short_notice: CalendarX,
  other: Ellipsis,
};

interface Props {
  assignment: CarerAssignment;
  onClose: () => void;
}

export function MissedSheet({ assignment, onClose }: Props): ReactNode {
  const { record } = useRecording();
  const { form, leave } = useNoteForm(assignment.record.note ?? '', onClose);
  const [reason, setReason] = useState<MissedReason>();
  // The door at which the carer stands, even if the plan changes behind the sheet.
  const [copy] = useState(assignment.copy);

  const save = form.handleSubmit(async ({ note }) => {
    if (reason && (await record(markMissed(assignment.id, copy, reason, note)))) onClose();
  });

  const footer = (
    <>
      {reason === 'nobody_opened' && <RingOfficeBanner urgent />}
      <Button label={t('common.save')} disabled={!reason} onPress={save} />
    </>
  );
  return (
    <Sheet title={t('outcome.missed.title')} onClose={leave} footer={footer}>
      <View role="radiogroup" aria-label={t('outcome.missed.why')} style={styles.reasons}>
        {MISSED_REASONS.map((each) => (
          <Choice
            key={each}
            icon={MISSED_ICONS[each]}
            label={t(`outcome.missed.reason.${each}`)}
            chosen={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </View>
      <FormField
        control={form.control}
        name="note"
        label={t('outcome.missed.note')}
        placeholder={t('outcome.missed.note')}
        labelHidden
        multiline
      />
    </Sheet>
  );
}

export function RingOfficeBanner({ urgent }: { urgent?: boolean }): ReactNode {
  return (
    <Banner urgent={urgent} tone="red" icon={Phone} message={t('outcome.missed.ringOffice')} />
  );
}

const styles = StyleSheet.create({ reasons: { gap: 8 } });
