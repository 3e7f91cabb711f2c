import {
  isUnfinished,
  recordAllAsPlanned,
  removeService,
  setService,
  tickedQuantity,
  type ServiceCatalogItem,
} from '@social-care-shift/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button, Card, CardHeading, CardRow } from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { CatalogueSheet } from './CatalogueSheet';
import { ChecklistRow } from './ChecklistRow';
import { MinutesSheet } from './MinutesSheet';
import type { ChecklistLine } from './services.view';

interface Props {
  assignment: CarerAssignment;
  lines: ChecklistLine[];
  /** Below long notes, the ticks may lie out of sight. */
  onAllTicked: () => void;
}

export function ServicesCard({ assignment, lines, onAllTicked }: Props): ReactNode {
  const { record } = useRecording();
  const catalogue = useAppSelector((state) => state.plan.catalogue);
  const [isAdding, setAdding] = useState(false);
  const [typing, setTyping] = useState<ChecklistLine>();
  const { actualEnd, services, omitted } = assignment.record;
  const listed = lines.filter(
    ({ item }) => !actualEnd || !omitted?.some(({ code }) => code === item.code),
  );
  const editable = isUnfinished(assignment.record);

  const set = (item: ServiceCatalogItem, quantity: number) =>
    record(setService(assignment.id, item, quantity));

  async function add(item: ServiceCatalogItem) {
    const planned = lines.find((line) => line.item.code === item.code);
    const tick = planned ? set(planned.item, planned.whenTicked) : set(item, tickedQuantity(item));
    if (await tick) setAdding(false);
  }

  return (
    <Card rows>
      <CardHeading icon={ClipboardCheck} title={t('assignment.services.title')}>
        {editable && listed.some(({ quantity }) => quantity === undefined) && (
          <Button
            kind="plain"
            icon={CheckCheck}
            label={t('assignment.services.all')}
            onPress={() => record(recordAllAsPlanned(assignment.id, catalogue)).then(onAllTicked)}
            style={styles.flush}
          />
        )}
      </CardHeading>
      {lines.length === 0 && <CardRow label={t('assignment.services.none')} />}
      {listed.map((line) => (
        <Fragment key={line.item.code}>
          <Divider bold />
          <ChecklistRow
            line={line}
            editable={editable}
            onSet={(quantity) => set(line.item, quantity)}
            onRemove={() => record(removeService(assignment.id, line.item.code))}
            onType={() => setTyping(line)}
          />
        </Fragment>
      ))}
      {editable && (
        <>
          <Divider bold />
          <Button
            kind="plain"
            icon={Plus}
            label={t('assignment.services.add')}
            onPress={() => setAdding(true)}
          />
        </>
      )}
      {isAdding && (
        <CatalogueSheet
          catalogue={catalogue}
          recordedCodes={services.map(({ code }) => code)}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
      {typing && (
        <MinutesSheet
          item={typing.item}
          minutes={typing.quantity ?? typing.whenTicked}
          onSave={(minutes) => set(typing.item, minutes)}
          onClose={() => setTyping(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });
