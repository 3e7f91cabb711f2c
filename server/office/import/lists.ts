import type { Day } from '@social-care-shift/core';
import { inBatches, upsert } from '../../db/batches';
import { toBit } from '../../db/tables';
import { withFormerOwner } from '../../plan/ownership';
import { saveChanged, type Import } from './save';
import type { Item } from './schema';

export async function saveClients(job: Import, today: Day): Promise<void> {
  const { orgId } = job;
  const rows = job.plan.clients.map(({ id, displayName, addressText, careNotes = '' }) => {
    const lastSentOn = job.stored.clients.get(id)?.lastSentOn ?? today;
    return { orgId, id, displayName, addressText, careNotes, lastSentOn };
  });
  await saveChanged(job, 'clients', rows);
  // Being sent again is no change, but it keeps a purge from taking the client.
  const sentAgain = rows.filter(({ lastSentOn }) => lastSentOn < today);
  await upsert(
    job.tx,
    'clients',
    ['orgId', 'id'],
    sentAgain.map((row) => ({ ...row, lastSentOn: today })),
  );
}

export function saveCatalogue(job: Import): Promise<void> {
  const { orgId } = job;
  const rows = job.plan.catalogue.map(({ code, label, unit, maxQuantity, active = true }) => {
    return { orgId, code, label, unit, maxQuantity, active: toBit(active) };
  });
  return saveChanged(job, 'catalogue', rows);
}

export function saveTasks(job: Import): Promise<void> {
  const { orgId } = job;
  const rows = job.plan.tasks.map((task) => {
    const { id, employeeId, title, body = '', dueAt = null, priority = 'normal' } = task;
    const blank = { employeeId, formerOwnerIds: '[]', comment: null, doneAt: null };
    const before = job.stored.tasks.get(id) ?? blank;
    const formerOwnerIds =
      before.employeeId === employeeId
        ? before.formerOwnerIds
        : withFormerOwner(before, before.employeeId);
    return { ...before, orgId, id, employeeId, formerOwnerIds, title, body, dueAt, priority };
  });
  return saveChanged(job, 'tasks', rows);
}

/** Resolves to the employees whose list of threads has changed. */
export async function saveThreads(job: Import): Promise<string[]> {
  const { orgId } = job;
  const affected: string[][] = [];
  for (const thread of job.plan.threads) {
    const { id, title } = thread;
    const before = job.stored.threads.get(id);
    const after = { orgId, id, title, position: before?.position ?? 0 };
    await saveChanged(job, 'threads', [after]);
    const moving = await saveMembers(job, thread);
    if (moving.length > 0) job.changes.threads.set(id, { before, after });
    affected.push(moving, title === before?.title ? [] : thread.memberIds);
  }
  return affected.flat();
}

/** Those who stay keep their read mark. Resolves to those who joined or left. */
async function saveMembers(
  { tx, orgId }: Import,
  { id: threadId, memberIds }: Item<'threads'>,
): Promise<string[]> {
  const members = await tx
    .selectFrom('threadMembers')
    .select('employeeId')
    .where((eb) => eb.and({ orgId, threadId }))
    .execute();
  const joining = new Set(memberIds);
  const leaving = members.map(({ employeeId }) => employeeId).filter((id) => !joining.delete(id));
  await inBatches(leaving, (ids) =>
    tx
      .deleteFrom('threadMembers')
      .where((eb) => eb.and({ orgId, threadId }))
      .where('employeeId', 'in', ids)
      .execute(),
  );
  await inBatches(joining, (ids) =>
    tx
      .insertInto('threadMembers')
      .values(ids.map((employeeId) => ({ orgId, threadId, employeeId, readPosition: 0 })))
      .execute(),
  );
  return [...joining, ...leaving];
}
