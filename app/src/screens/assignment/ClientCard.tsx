import { totalSeconds } from '@social-care-shift/core';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssignmentChip, Card, Icon, Text, Ticking } from '../../components';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimer } from '../../i18n/format';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { useStyles, type Theme } from '../../theme';
import { describePlan } from './assignment.view';
import { ClientNote } from './ClientNote';

/** In the large type, a longer name would push the services out of sight. */
const LONG_NAME = 24;

export function ClientCard({ assignment }: { assignment: CarerAssignment }): ReactNode {
  const styles = useStyles(stylesFor);
  const today = useAppSelector((state) => state.runtime.today);
  const { clientName, addressText, careNotes, notes, status, record } = assignment;
  const isPaused = status === 'paused';
  return (
    <Card>
      <View style={styles.facts}>
        <View style={styles.line}>
          <Text variant={clientName.length > LONG_NAME ? 'heading' : 'name'} role="heading">
            {clientName}
          </Text>
          <AssignmentChip status={status} />
        </View>
        {addressText ? <Fact icon={MapPin} text={addressText} /> : null}
        <View style={styles.line}>
          <Fact
            icon={Clock}
            text={
              assignment.copy.planned ? describePlan(assignment, today) : t('outcome.extra.title')
            }
          />
          {(status === 'in_progress' || isPaused) && (
            <Text role="timer" variant="heading" color={isPaused ? 'muted' : 'text'} tabular>
              <Ticking text={(now) => formatTimer(totalSeconds(record.timeEntries, now))} />
            </Text>
          )}
        </View>
      </View>
      {careNotes ? <ClientNote tone="amber" icon={NotebookPen} text={careNotes} /> : null}
      {notes ? <ClientNote tone="blue" icon={Info} text={notes} /> : null}
    </Card>
  );
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.fact}>
      <Icon icon={icon} color="muted" size={16} />
      <Text color="muted">{text}</Text>
    </View>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    facts: { gap: space.xs },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.sm,
      rowGap: space.xs,
    },
    fact: {
      flexShrink: 1,
      minHeight: 24,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
    },
  });
