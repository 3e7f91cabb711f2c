import { MINUTE, type TimeEntry } from '@social-care-shift/core';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Banner, Button, Card, CardRow, Sheet, StatusNotices, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { selectUnfinishedAssignments } from '../../store/assignments.selectors';
import { shiftSummaryView } from './workTime.view';

interface Props {
  shift: TimeEntry;
  progress?: string;
  onClose: () => void;
}

/** Shown once the shift has ended, so none of its warnings can block that. */
export function ShiftSummary({ shift, progress, onClose }: Props): ReactNode {
  const entries = useAppSelector((state) => state.journal.work.entries);
  const view = shiftSummaryView(shift, Object.values(entries), useNow(MINUTE));

  return (
    <Sheet
      title={t('workTime.summary.title')}
      onClose={onClose}
      footer={<Button label={t('workTime.summary.done')} onPress={onClose} />}
    >
      <View accessible style={styles.worked}>
        <Text variant="display" centered maxFontSizeMultiplier={1.2}>
          {view.worked}
        </Text>
        <Text variant="secondary" color="muted" centered>
          {t('workTime.summary.worked')}
        </Text>
      </View>
      {view.warnings.map((warning) => (
        <Banner
          key={warning}
          urgent
          tone="amber"
          icon={TriangleAlert}
          message={t(`workTime.summary.${warning}`)}
        />
      ))}
      <Card rows>
        <CardRow first label={t('workTime.kind.shift')} value={view.period} />
        <CardRow label={t('workTime.summary.breaks')} value={view.breaks} />
        {view.workedThatDay && (
          <CardRow label={t('workTime.summary.workedThatDay')} value={view.workedThatDay} />
        )}
        {progress && <CardRow label={t('today.assignments')} value={progress} />}
      </Card>
      <LooseEnds />
    </Sheet>
  );
}

function LooseEnds(): ReactNode {
  const unsigned = useAppSelector(selectUnfinishedAssignments, shallowEqual);
  const clients = unsigned.map(({ clientName }) => clientName).join(', ');
  return (
    <>
      {unsigned.length > 0 && (
        <Banner
          tone="amber"
          icon={Signature}
          message={t('workTime.summary.unsigned', { count: unsigned.length, clients })}
        />
      )}
      <StatusNotices />
    </>
  );
}

const styles = StyleSheet.create({ worked: { marginBottom: 6 } });
