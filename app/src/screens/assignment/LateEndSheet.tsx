import {
  canEndNow,
  endAssignment,
  endAssignmentNow,
  lastEnd,
  SECOND,
  type Rule,
} from '@social-care-shift/core';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { Button, Sheet, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimeOfDay, formatTimeOrDay } from '../../i18n/format';
import type { CarerAssignment } from '../../store/assignments.selectors';

interface Props {
  assignment: CarerAssignment;
  onEnd: (rule: Rule) => unknown;
  onClose: () => void;
}

/** A sheet and not a yes-or-no question, so that backing out ends nothing. */
export function LateEndSheet({ assignment: { id, record }, onEnd, onClose }: Props): ReactNode {
  const now = useNow(SECOND);
  const offersNow = useAppSelector(({ journal }) => canEndNow(journal.work, id, now));
  const pausedAt = lastEnd(record.timeEntries) ?? now;
  const time = formatTimeOrDay(pausedAt, now);
  const endAtPause = () => onEnd(endAssignment(id));
  if (!offersNow) {
    return (
      <Sheet title={t('outcome.endAtPause.title')} onClose={onClose}>
        <Text color="muted">{t('outcome.endAtPause.message', { time })}</Text>
        <Button
          large
          icon={Square}
          label={t('outcome.endAtPause.confirm', { time: formatTimeOfDay(pausedAt) })}
          onPress={endAtPause}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('outcome.lateEnd.title')} onClose={onClose}>
      <Text color="muted">{t('outcome.lateEnd.message', { time })}</Text>
      <Button
        large
        kind="outlined"
        icon={Pause}
        label={t('outcome.lateEnd.atPause', { time })}
        onPress={endAtPause}
      />
      <Button
        large
        kind="outlined"
        icon={Square}
        label={t('outcome.lateEnd.now', { time: formatTimeOfDay(now) })}
        onPress={() => onEnd(endAssignmentNow(id))}
      />
    </Sheet>
  );
}
