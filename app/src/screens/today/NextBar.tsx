import { useNavigation } from '@react-navigation/native';
import { totalSeconds } from '@social-care-shift/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text, Ticking } from '../../components';
import { useStartAssignment } from '../../components/recording/useStart';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimeOrDay, formatTimer } from '../../i18n/format';
import { PINNED_TEXT_SCALE, useStyles, type Theme } from '../../theme';
import type { NextAssignment } from './today.view';

const ICONS = { planned: Play, paused: Play, ended: Signature, in_progress: undefined };

/** The next step of the tour, in one tap. */
export function NextBar({ assignment }: { assignment: NextAssignment }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  const start = useStartAssignment();
  const today = useAppSelector((state) => state.runtime.today);
  const { id: assignmentId, date, status, record, withdrawal } = assignment;
  // One that has left the plan only opens, like a running one, so that the carer reads why.
  const step = withdrawal ? 'in_progress' : status;

  async function proceed() {
    const needsStart = step === 'planned' || step === 'paused';
    if (needsStart && !(await start(assignment))) return;
    navigation.navigate('Assignment', { assignmentId, date });
    // On top of its assignment, so that a client who confirms never sees the tour.
    if (step === 'ended') navigation.navigate('Signature', { assignmentId, date });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Text variant="secondary" color="muted" tabular maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {`${t(`today.bar.state.${status}`)} · `}
          {status === 'in_progress' ? (
            <Ticking text={(now) => formatTimer(totalSeconds(record.timeEntries, now))} />
          ) : (
            formatTimeOrDay(assignment.plannedStart, today)
          )}
        </Text>
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {assignment.clientName}
        </Text>
      </View>
      <Button
        icon={ICONS[step]}
        trailingIcon={step === 'in_progress' ? ChevronRight : undefined}
        label={t(`today.bar.action.${step}`)}
        onPress={proceed}
        style={styles.button}
      />
    </View>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    texts: { flexGrow: 100, flexBasis: 110 },
    button: { flexGrow: 1, minWidth: '39%' },
  });
