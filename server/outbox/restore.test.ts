import { FEED_CURSOR_HEADER } from '@social-care-shift/core';
import {
  doneTask,
  entry,
  entryItem,
  PLAN,
  refusal,
  signedVisit,
  startGateway,
  TODAY,
} from '../testing';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const showing = (cursor) =>
  Promise.all(
    [
      { method: 'POST', url: '/outbox', payload: signedVisit('a1') },
      { method: 'POST', url: '/outbox/batch', payload: { items: [doneTask('k1'), {}] } },
      { url: `/tours?date=${TODAY}` },
    ].map((request) => anna.request({ ...request, headers: { [FEED_CURSOR_HEADER]: cursor } })),
  );

it('does nothing for a phone whose cursor another database issued, while others go on', async () => {
  const lost = await (await startGateway()).signIn('anna');
  const { cursor } = await lost.send('/outbox', entryItem(entry('shift')));

  const [before, other] = await Promise.all([
    showing(cursor),
    anna.send('/outbox', entryItem(entry('shift'))),
  ]);
  // By now its position has been given out again.
  for (const reply of [...before, ...(await showing(cursor))]) {
    expect(reply.body).toEqual({ error: { code: 'unknown_cursor', message: expect.any(String) } });
    expect(reply.status).toBe(409);
  }
  expect(await gateway.feed()).toHaveLength(1);
  expect((await showing(other.cursor)).map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('gives a cursor that it knows when the last event has been purged', async () => {
  const item = entryItem(entry('shift'));
  await anna.send('/outbox', item);
  await gateway.db.write('north', (tx) => tx.deleteFrom('feedEvents').execute());
  const { cursor } = await anna.send('/outbox', item);
  expect((await showing(cursor)).map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('accepts a done task that it does not know, and keeps it done when the plan brings it', async () => {
  const task = { ...PLAN.tasks[0], id: 'k2' };
  await anna.send('/outbox', doneTask('k2', { title: task.title, comment: 'Fetched' }));
  expect(await gateway.feed()).toMatchObject([{ type: 'task', flags: ['not_in_plan'] }]);
  await gateway.office.send('/office/import', { tasks: [task] });
  expect((await anna.read('/tasks'))[1]).toMatchObject({ status: 'done', comment: 'Fetched' });

  const ben = await gateway.signIn('ben');
  expect(await ben.post('/outbox', doneTask('k1', { title: task.title }))).toMatchObject(
    refusal(404, 'not_found'),
  );
});
