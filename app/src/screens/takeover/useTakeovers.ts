import { SECOND, type OpenTakeovers, type Takeover } from '@social-care-shift/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { asGatewayError } from '../../backend/gatewayError';
import { useAsk, useNotify } from '../../components';
import { useSession, useSessionManager } from '../../hooks/useSession';
import { t } from '../../i18n';
import { planActions } from '../../store/plan.slice';
import { acceptedText, takeoverQuestion, type Offer } from './takeover.view';

const ASK_AGAIN_AFTER = 5 * SECOND;

interface Attempt {
  offer: Offer;
  stage: 'sent' | 'unanswered' | 'accepted';
}

interface Takeovers {
  list: UseQueryResult<OpenTakeovers>;
  /** The latest one, unless it has failed. */
  attempt?: Attempt;
  takeOver: (offer: Offer) => Promise<void>;
}

export function useTakeovers(): Takeovers {
  const ask = useAsk();
  const notify = useNotify();
  const { device } = useSessionManager();
  const { api, store, queryClient, refreshPlan } = useSession();
  const list = useQuery({ queryKey: ['takeovers'], queryFn: () => api.getOpenTakeovers() });
  const [attempt, setAttempt] = useState<Attempt>();
  // A request that seemed lost may yet arrive. Under the same id, a second try is no rival to it.
  const [requestIds] = useState(() => new Map<string, string>());

  /** A plain call, because a mutation would be paused offline and fired later. */
  async function request(offer: Offer): Promise<'accepted' | 'conflict' | 'unconfirmed'> {
    const id = requestIds.get(offer.key) ?? device.newId();
    requestIds.set(offer.key, id);
    setAttempt({ offer, stage: 'sent' });
    const answer = await answerTo(api.takeOver({ id, ...offer.target }));
    if (answer) return answer === 'yes' ? 'accepted' : 'conflict';
    setAttempt({ offer, stage: 'unanswered' });
    // A no is not final. If the request still arrives, the socket tells of the changed plan.
    return (await answerTo(lookUp(id))) === 'yes' ? 'accepted' : 'unconfirmed';
  }

  /** Asks until the gateway answers, also once this screen is closed. Asking takes nothing over. */
  function lookUp(id: string): Promise<Takeover> {
    return queryClient.fetchQuery({
      queryKey: ['takeover', id],
      queryFn: () => api.getTakeover(id),
      retry: (_failures, error) => asGatewayError(error).kind === 'unreachable',
      retryDelay: ASK_AGAIN_AFTER,
    });
  }

  async function takeOver(offer: Offer): Promise<void> {
    if (!(await ask(takeoverQuestion(offer)))) return;
    const outcome = await request(offer);
    if (outcome === 'accepted') {
      await refreshPlan();
      // What the carer has chosen herself is no news to her.
      for (const id of offer.assignmentIds) store.dispatch(planActions.changesSeen(id));
      notify(acceptedText(offer, store.getState().runtime.today));
    } else {
      notify(t(`takeover.${outcome}`, { name: offer.name }), 'error');
    }
    await list.refetch();
    setAttempt(outcome === 'accepted' ? { offer, stage: outcome } : undefined);
  }

  return { list, attempt, takeOver };
}

function answerTo(request: Promise<Takeover>): Promise<'yes' | 'no' | undefined> {
  return request.then(
    ({ status }) => (status === 'accepted' ? 'yes' : 'no'),
    (error) => (asGatewayError(error).kind === 'refused' ? 'no' : undefined),
  );
}
