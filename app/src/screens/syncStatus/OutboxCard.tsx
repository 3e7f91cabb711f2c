import { SECOND } from '@social-care-shift/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Signature from 'lucide-react-native/icons/signature';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner, Button, ButtonRow, Card, ENTRY_ICONS, Ticking, TileLine } from '../../components';
import { useAppSelector, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { selectAssignment } from '../../store/assignments.selectors';
import { selectSyncStatus } from '../../store/status.selectors';
import { isDismissible, type OutboxItem } from '../../sync/state/outbox';
import { itemView, troubleText } from './syncStatus.view';

const ICONS = { ...ENTRY_ICONS, signature: Signature, task: ListChecks };

interface Props {
  item: OutboxItem;
  /** Set on the item that the queue is waiting to send again. */
  nextAttemptAt?: number;
}

export const OutboxCard = memo(function OutboxCard({ item, nextAttemptAt }: Props): ReactNode {
  const { sendAgain, dismiss } = useSession();
  const visitId = (item.entity === 'correction' && item.payload.targetId) || item.entityId;
  const { symbol, title, detail } = useAppSelector(
    (state) => itemView(item, state.runtime.today, selectAssignment(state, visitId)?.clientName),
    shallowEqual,
  );
  const trouble = useAppSelector((state) => troubleText(item, selectSyncStatus(state).saveFailed));

  if (item.state === 'pending') {
    const withWait = (now: number): string => {
      const seconds = Math.ceil(((nextAttemptAt ?? now) - now) / SECOND);
      return seconds > 0 ? `${detail} · ${t('sync.nextTry', { seconds })}` : detail;
    };
    return (
      <Card>
        <TileLine
          icon={ICONS[symbol]}
          tone="amber"
          title={title}
          detail={nextAttemptAt ? <Ticking text={withWait} /> : detail}
        />
        {trouble && <Banner tone="amber" message={trouble} />}
      </Card>
    );
  }
  return (
    <Card>
      <TileLine icon={CloudOff} tone="red" title={title} detail={detail} />
      <Banner tone="red" message={trouble} />
      <ButtonRow>
        <Button kind="outlined" label={t('sync.sendAgain')} onPress={() => sendAgain(item.id)} />
        {isDismissible(item) && (
          <Button kind="outlined" label={t('sync.dismiss')} onPress={() => dismiss(item.id)} />
        )}
      </ButtonRow>
    </Card>
  );
});
