import { compareText, type ChatThread } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import type { Database } from '../db/database';
import type { Queries, ThreadMemberRow } from '../db/tables';
import { notFound } from '../http/apiError';
import { toMessage } from './present';

interface Membership extends Pick<ThreadMemberRow, 'threadId' | 'employeeId'> {
  title: string;
  unread: number;
}

/** Throws the 404 for a thread that the carer is not in. */
export async function findMembership(
  db: Queries,
  { orgId, employeeId }: Carer,
  threadId: string,
): Promise<{ displayName: string }> {
  const member = await db
    .selectFrom('threadMembers as member')
    .innerJoin('employees', (join) =>
      join.onRef('employees.orgId', '=', 'member.orgId').onRef('employees.id', '=', 'employeeId'),
    )
    .select('displayName')
    .where('member.orgId', '=', orgId)
    .where((eb) => eb.and({ threadId, employeeId }))
    .executeTakeFirst();
  if (!member) throw notFound('thread');
  return member;
}

/** Those of the given employees who are members, with what others wrote after their read mark. */
export async function listMemberships(
  db: Queries,
  orgId: string,
  employeeIds: string[],
  threadId?: string,
): Promise<Membership[]> {
  const inAnyThread = db
    .selectFrom('threadMembers as member')
    .innerJoin('threads', (join) =>
      join.onRef('threads.orgId', '=', 'member.orgId').onRef('threads.id', '=', 'member.threadId'),
    )
    .select(['member.threadId', 'employeeId', 'title'])
    .select((eb) =>
      eb
        .selectFrom('messages')
        .select((messages) => messages.fn.countAll().as('count'))
        .whereRef('messages.orgId', '=', 'member.orgId')
        .whereRef('messages.threadId', '=', 'member.threadId')
        .whereRef('messages.position', '>', 'readPosition')
        .whereRef('senderId', '!=', 'employeeId')
        .as('unread'),
    )
    .where('member.orgId', '=', orgId)
    .where('employeeId', 'in', employeeIds);
  const query = threadId ? inAnyThread.where('member.threadId', '=', threadId) : inAnyThread;
  return (await query.execute()).map((row) => ({ ...row, unread: Number(row.unread) }));
}

/** The thread with the newest message comes first. */
export async function listThreads(
  db: Queries,
  { orgId, employeeId }: Carer,
): Promise<ChatThread[]> {
  const threads: ChatThread[] = [];
  for (const { threadId, title, unread } of await listMemberships(db, orgId, [employeeId])) {
    const last = await db
      .selectFrom('messages')
      .selectAll()
      .where((eb) => eb.and({ orgId, threadId }))
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirst();
    threads.push({ id: threadId, title, unread, lastMessage: last && toMessage(last) });
  }
  const lastSent = ({ lastMessage }: ChatThread): string => lastMessage?.sentAt ?? '';
  return threads.sort(
    (a, b) => compareText(lastSent(b), lastSent(a)) || compareText(a.title, b.title),
  );
}

/** Moves the carer's read mark forward to a message, or to the newest if none is named. */
export function markRead(
  db: Database,
  carer: Carer,
  { threadId, messageId }: { threadId: string; messageId?: string },
): Promise<void> {
  const { orgId, employeeId } = carer;
  return db.write(orgId, async (tx) => {
    await findMembership(tx, carer, threadId);
    const position = tx
      .selectFrom('messages')
      .select((eb) => eb.fn.max('position').as('position'))
      .where((eb) => eb.and({ orgId, threadId, id: messageId }));
    await tx
      .updateTable('threadMembers')
      .set({ readPosition: position })
      .where((eb) => eb.and({ orgId, threadId, employeeId }))
      .where('readPosition', '<', position)
      .execute();
    await db.announce(tx, { type: 'read', orgId, threadId, employeeId });
  });
}
