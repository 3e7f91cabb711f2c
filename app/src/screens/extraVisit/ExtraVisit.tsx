import { useNavigation } from '@react-navigation/native';
import { isSameClient, LIMITS, type Day, type RecordedClient } from '@social-care-shift/core';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Banner, Button, Choice, SearchField, Sheet, Text } from '../../components';
import { useStartAssignment } from '../../components/recording/useStart';
import { useAppSelector, useSessionManager } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';
import { isSettled, selectClients, type CarerAssignment } from '../../store/assignments.selectors';
import { clientChoice } from './extraVisit.view';

interface Props {
  /** The working day, and the visits that Today lists for it. */
  date: Day;
  assignments: CarerAssignment[];
}

export function ExtraVisitButton(props: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        icon={Plus}
        label={t('outcome.extra.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExtraVisitSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function ExtraVisitSheet({
  date,
  assignments,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const { device } = useSessionManager();
  const startAssignment = useStartAssignment();
  const clients = useAppSelector(selectClients);
  // One id for the sheet, so that two taps on Start make one visit.
  const [id] = useState(device.newId);
  const [typed, setTyped] = useState('');
  const [pickedKey, setPickedKey] = useState<string>();
  const { candidates, chosen } = clientChoice(clients, typed, pickedKey);
  const max = LIMITS.nameLength;
  const error = typed.trim().length > max ? t('outcome.extra.tooLong', { max }) : undefined;
  const planned =
    chosen &&
    assignments.find((one) => !isSettled(one) && isSameClient(one.copy.client, chosen.client));

  function open(visit: Pick<CarerAssignment, 'id' | 'date'>) {
    onClose();
    navigation.navigate('Assignment', { assignmentId: visit.id, date: visit.date });
  }

  async function start(client: RecordedClient) {
    if (await startAssignment({ id, date, copy: { client } })) open({ id, date });
  }

  const footer = (
    <>
      {planned && (
        <>
          <Banner
            urgent
            tone="blue"
            icon={Info}
            message={t('outcome.extra.hasOpenVisit', {
              client: planned.clientName,
              time: formatTimeOfDay(planned.plannedStart),
            })}
          />
          <Button label={t('outcome.extra.openIt')} onPress={() => open(planned)} />
        </>
      )}
      <Button
        kind={planned ? 'plain' : 'filled'}
        label={t('outcome.extra.start')}
        disabled={!chosen || !!error}
        onPress={() => chosen && start(chosen.client)}
      />
    </>
  );

  return (
    <Sheet tall title={t('outcome.extra.title')} onClose={onClose} footer={footer}>
      <SearchField
        label={t('outcome.extra.search')}
        value={typed}
        error={error}
        onChangeText={setTyped}
        autoCapitalize="words"
      />
      {candidates.length === 0 && <Text color="muted">{t('outcome.extra.noClients')}</Text>}
      <ScrollView
        role="radiogroup"
        aria-label={t('signature.role.client')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {candidates.map(({ key, client, detail }) => (
          <Choice
            key={key}
            icon={client.id ? User : UserPlus}
            label={client.displayName}
            detail={detail}
            chosen={key === chosen?.key}
            onPress={() => {
              Keyboard.dismiss();
              setPickedKey(key);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
