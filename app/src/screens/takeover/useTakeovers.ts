import type { OpenTakeovers } from '@social-care-shift/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { asGatewayError } from '../../backend/gatewayError';
import { useAsk, useNotify } from '../../components';
import { useAccount } from '../../hooks/account/useAccount';
import { usePhone } from '../../hooks/account/usePhone';
import type { TakeoverLine } from './takeover.view';

interface Takeovers {
  list: UseQueryResult<OpenTakeovers>;
  /** The line whose result is awaited. */
  busyKey?: string;
  takeOver(line: TakeoverLine): Promise<void>;
}

export function useTakeovers(): Takeovers {
  const { t } = useTranslation();
  const ask = useAsk();
  const notify = useNotify();
  const { device } = usePhone();
  const { api, refreshPlan } = useAccount();
  const list = useQuery({ queryKey: ['takeovers'], queryFn: () => api.getOpenTakeovers() });
  const [busyKey, setBusyKey] = useState<string>();
  // A request whose reply was lost is repeated under its id, which gives the true result.
  const [requestIds] = useState(() => new Map<string, string>());

  /** A plain call, because a mutation would be paused offline and fired later. */
  async function request({ key, target }: TakeoverLine) {
    const id = requestIds.get(key) ?? device.newId();
    requestIds.set(key, id);
    try {
      const { status } = await api.takeOver({ id, ...target });
      return status === 'accepted' ? 'accepted' : 'conflict';
    } catch (error) {
      return asGatewayError(error).kind === 'refused' ? 'conflict' : 'unanswered';
    }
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
