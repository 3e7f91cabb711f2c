import type { OpenTakeovers } from '@social-care-shift/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { asGatewayError } from '../../backend/gatewayError';
import { useAsk, useNotify } from '../../components';
import { useSession, useSessionManager } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { TakeoverLine } from './takeover.view';

interface Takeovers {
  list: UseQueryResult<OpenTakeovers>;
  /** The line whose result is awaited. */
  busyKey?: string;
  takeOver(line: TakeoverLine): Promise<void>;
}

export function useTakeovers(): Takeovers {
  const ask = useAsk();
  const notify = useNotify();
  const { device } = useSessionManager();
  const { api, refreshPlan } = useSession();
  const list = useQuery({ queryKey: ['takeovers'], queryFn: () => api.getOpenTakeovers() });
  const [busyKey, setBusyKey] = useState<string>();
  // A request whose reply was lost is repeated under its id, which gives the true result.
  const [requestIds] = useState(() => new Map<string, string>());

  /** A plain call, because a mutation would be paused offline and fired later. */
  function request({ key, target }: TakeoverLine): Promise<'accepted' | 'conflict' | 'unanswered'> {
    const id = requestIds.get(key) ?? device.newId();
    requestIds.set(key, id);
    return api.takeOver({ id, ...target }).then(
      ({ status }) => (status === 'accepted' ? 'accepted' : 'conflict'),
      (error) => (asGatewayError(error).kind === 'refused' ? 'conflict' : 'unanswered'),
    );
  }

  async function takeOver(line: TakeoverLine): Promise<void> {
    const { key, name, ownerName } = line;
    const confirmed = await ask({
      title: t('takeover.question', { name }),
      message: t('takeover.reminder', { owner: ownerName }),
      confirm: t('takeover.action'),
    });
    if (!confirmed) return;

    setBusyKey(key);
    const outcome = await request(line);
    if (outcome === 'accepted') await refreshPlan();
    notify(t(`takeover.${outcome}`, { name }), outcome === 'accepted' ? 'success' : 'error');
    if (outcome !== 'unanswered') await list.refetch();
    setBusyKey(undefined);
  }

  return { list, busyKey, takeOver };
}
