import { randomUUID } from 'node:crypto';
import { toInstant, type ChatMessage } from '@social-care-shift/core';
import type { Organisation } from '../auth/organisations';
import type { Carer } from '../auth/sessions';
import type { Context } from '../context';
import { dayOf } from '../days';
import type { MessageRow, Queries } from '../db/tables';
import { notFound } from '../http/apiError';
import { appendEvents } from '../office/feed/events';
import { findMembership } from './threads';
import { toMessage, OFFICE_SENDER } from './present';

const PAGE = 100;

type Draft = Pick<MessageRow, 'threadId' | 'clientId' | 'text'>;
type SignedDraft = Draft & Pick<MessageRow, 'orgId' | 'senderId' | 'senderName'>;

interface Posted {
  message: ChatMessage;
  /** It was stored before, so nobody is told again. */
  repeated: boolean;
}

export function postAsCarer(context: Context, carer: Carer, draft: Draft): Promise<Posted> {
  const { orgId, employeeId: senderId, timeZone } = carer;
  return context.db.write(orgId, async (tx) => {
    const { displayName: senderName } = await findMembership(tx, carer, draft.threadId);
    const posted = await post(context, tx, { ...draft, orgId, senderId, senderName }, timeZone);
    if (!posted.repeated) {
      const data = JSON.stringify(posted.message);
      await appendEvents({ ...carer, tx, now: context.now() }, [
        { type: 'message', employeeId: carer.employeeId, entityId: posted.message.id, data },
      ]);
    }
    return posted;
  });
}

export function postAsOffice(
  context: Context,
  { id: orgId, timeZone }: Organisation,
  draft: Draft & Pick<MessageRow, 'senderName'>,
): Promise<Posted> {
  return context.db.write(orgId, (tx) =>
    post(context, tx, { ...draft, orgId, senderId: OFFICE_SENDER }, timeZone),
  );
}

/** The newest page, or the one before the message `before`; oldest first. */
export async function readHistory(
  db: Queries,
  carer: Carer,
  threadId: string,
  before?: string,
): Promise<ChatMessage[]> {
  await findMembership(db, carer, threadId);
  const thread = db
    .selectFrom('messages')
    .where('orgId', '=', carer.orgId)
    .where('threadId', '=', threadId);
  let page = thread.selectAll().orderBy('position', 'desc').limit(PAGE);
  if (before) {
    const edge = await thread.select('position').where('id', '=', before).executeTakeFirst();
    if (!edge) throw notFound('message');
    page = page.where('position', '<', edge.position);
  }
  return (await page.execute()).reverse().map(toMessage);
}

async function post(
  { db, now }: Context,
  tx: Queries,
  { orgId, threadId, senderId, senderName, clientId, text }: SignedDraft,
  timeZone: string,
): Promise<Posted> {
  const earlier = await tx
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and({ orgId, threadId, senderId, clientId }))
    .executeTakeFirst();
  if (earlier) return { message: toMessage(earlier), repeated: true };

  const thread = await tx
    .updateTable('threads')
    .set((eb) => ({ position: eb('position', '+', 1) }))
    .where((eb) => eb.and({ orgId, id: threadId }))
    .returning('position')
    .executeTakeFirst();
  if (!thread) throw notFound('thread');
  const sentAt = toInstant(now());
  const row = {
    orgId,
    threadId,
    position: thread.position,
    id: randomUUID(),
    day: dayOf(sentAt, timeZone),
    senderId,
    senderName,
    clientId,
    text,
    sentAt,
  };
  await tx.insertInto('messages').values(row).execute();
  await db.announce(tx, { type: 'message', orgId, threadId, messageId: row.id });
  return { message: toMessage(row), repeated: false };
}
