import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toMillis } from '@social-care-shift/core';
import type { FeedPage } from '../office/feed/schema';
import {
  assignment,
  at,
  doneTask,
  entry,
  entryItem,
  ON_POSTGRES,
  PLAN,
  signedVisit,
  startGateway,
  TODAY,
  TOMORROW,
  tour,
} from '../testing';
import { countPurgeable, purgeBefore } from './purge';

const SCOPE = { orgId: 'north', before: TOMORROW };
const tomorrow = {
  tourId: 't2',
  clientId: 'c2',
  plannedStart: at('07:00', TOMORROW),
  plannedEnd: at('07:30', TOMORROW),
};
const TWO_DAYS = {
  ...PLAN,
  clients: [...PLAN.clients, { id: 'c2', displayName: 'Otto Stays', addressText: 'Am Markt 1' }],
  tours: [...PLAN.tours, tour('t2', { date: TOMORROW })],
  assignments: [...PLAN.assignments, assignment('b1', tomorrow)],
  tasks: [...PLAN.tasks, { id: 'k2', employeeId: 'anna', title: 'Still open' }],
};

async function afterTwoDays() {
  const gateway = await startGateway(TWO_DAYS);
  const anna = await gateway.signIn('anna');
  for (const item of [signedVisit('a1'), entryItem(entry('shift')), doneTask('k1')]) {
    await anna.send('/outbox', item);
  }
  await anna.post('/outbox', signedVisit('unknown'));
  await gateway.office.send('/office/threads/team/messages', {
    text: 'Hi',
    clientId: 'm',
    senderName: 'Office',
  });
  await (
    await gateway.signIn('ben')
  ).send('/takeovers', {
    id: randomUUID(),
    targetType: 'assignment',
    targetId: 'a2',
    fromEmployeeId: 'anna',
    version: 1,
  });
  gateway.clock.now = toMillis(at('00:05', TOMORROW));
  await (await gateway.signIn('anna')).send('/outbox', signedVisit('b1'));
  return gateway;
}

test('deletes what it counted, and keeps the named day and other organisations', async () => {
  const { db, office, feed, addOrganisation } = await afterTwoDays();
  const south = await addOrganisation('south');
  const [oldest, ...newer] = await feed();

  expect(await countPurgeable(db, SCOPE)).toEqual({
    'assignments, with their records': 2,
    tours: 1,
    'clients without a later assignment': 1,
    'time entries': 1,
    'done tasks': 1,
    messages: 1,
    takeovers: 1,
    'outbox receipts': 3,
    'refused items': 1,
    'feed events': newer.length,
  });
  await purgeBefore(db, SCOPE);

  expect(new Set(Object.values(await countPurgeable(db, SCOPE)))).toEqual(new Set([0]));
  expect((await office.get('/office/assignments/a1')).status).toBe(404);
  expect(await office.read('/office/assignments/b1')).toMatchObject({
    records: [{ billable: true }],
  });
  expect(await south.read('/office/assignments/a1')).toMatchObject({ client: { id: 'c1' } });
  expect(
    await db.query.selectFrom('tasks').select('id').where('orgId', '=', 'north').execute(),
  ).toEqual([{ id: 'k2' }]);
  const { events } = await office.read<FeedPage>(`/office/feed?after=${oldest!.cursor}`);
  expect(events).toEqual(newer.slice(-1));
});

test('keeps a later record whose assignment was moved into the past', async () => {
  const { db, office } = await afterTwoDays();
  await office.send('/office/import', { tours: [tour('t2', { date: TODAY })] });
  await purgeBefore(db, SCOPE);
  expect(await office.read('/office/assignments/b1')).toMatchObject({
    records: [{ billable: true }],
  });
});

test('goes on past one batch', async () => {
  const assignments = Array.from({ length: 2001 }, (_, index) => assignment(`x${index}`));
  const { db } = await startGateway({ ...PLAN, assignments });
  await purgeBefore(db, SCOPE);
  expect(await db.query.selectFrom('assignments').select('id').execute()).toEqual([]);
});

(ON_POSTGRES ? test.skip : test)("leaves no deleted text in SQLite's files", async () => {
  const { db, environment, office } = await afterTwoDays();
  // Rows that moved or changed before the purge must not have left copies behind.
  const more = Array.from({ length: 500 }, (_, index) => ({ ...PLAN.clients[0], id: `x${index}` }));
  await office.send('/office/import', { clients: more });
  await purgeBefore(db, SCOPE);
  const files = readdirSync(environment.DATA_DIR).map((name) => join(environment.DATA_DIR, name));
  const bytes = Buffer.concat(files.map((file) => readFileSync(file)));
  expect([bytes.includes('Am Markt 1'), bytes.includes('Lindenweg 3')]).toEqual([true, false]);
});

test('names an unknown organisation', async () => {
  const { db } = await startGateway();
  await expect(countPurgeable(db, { ...SCOPE, orgId: 'west' })).rejects.toThrow(
    'no organisation "west"',
  );
});
