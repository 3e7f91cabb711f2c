import {
  FEED_CURSOR_HEADER,
  type Acknowledgement,
  type BatchReply,
  type Snapshot,
} from '@social-care-shift/core';
import type { Answer } from './gateway';
import { asGatewayError } from './gatewayError';
import { failureOf, type Call } from './httpRequest';
import type { HttpSession } from './httpSession';

type Post = <Reply>(call: Call<Reply>) => Promise<Reply>;

export function cursorHeader(cursor: string | undefined): Record<string, string> {
  return cursor ? { [FEED_CURSOR_HEADER]: cursor } : {};
}

export function sendItems(
  session: HttpSession,
  items: Snapshot[],
  cursor?: string,
  signal?: AbortSignal,
): Promise<Answer> {
  const headers = cursorHeader(cursor);
  const post: Post = (call) =>
    session.request({ ...call, method: 'post', headers, signal, urgent: true });
  const [first] = items;
  return first && items.length === 1 ? sendOne(post, first) : sendBatch(post, items);
}

async function sendOne(post: Post, item: Snapshot): Promise<Answer> {
  try {
    const { id, cursor } = await post<Acknowledgement>({
      url: '/outbox',
      data: item,
      accepts: (reply) => reply.id === item.id,
    });
    return { acknowledged: [id], failures: new Map(), cursor };
  } catch (error) {
    const failure = asGatewayError(error);
    if (failure.kind !== 'refused' && !failure.reply?.kept) throw error;
    return {
      acknowledged: [],
      failures: new Map([[item.id, failure]]),
      cursor: failure.reply?.cursor,
    };
  }
}

async function sendBatch(post: Post, items: Snapshot[]): Promise<Answer> {
  const { results, cursor } = await post<BatchReply>({
    url: '/outbox/batch',
    data: { items },
    accepts: (reply) =>
      Array.isArray(reply.results) &&
      items.every(({ id }, index) => reply.results[index]?.id === id),
  });
  const answer: Answer = { acknowledged: [], failures: new Map(), cursor };
  for (const { id, status, error } of results) {
    if (status === 200) answer.acknowledged.push(id);
    else answer.failures.set(id, failureOf(status, { error }));
  }
  return answer;
}
