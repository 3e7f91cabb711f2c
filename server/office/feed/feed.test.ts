import { setImmediate } from 'node:timers/promises';
import { doneTask, entry, entryItem, refusal, secondProcess, startGateway } from '../../testing';

const UNKNOWN = refusal(409, 'unknown_cursor');

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const page = (after, limit = 100) =>
  gateway.office.get(`/office/feed?after=${after}&limit=${limit}`);
const idsOf = ({ body }) => body.events.map(({ itemId }) => itemId);
async function write(count, carer = anna) {
  const items = Array.from({ length: count }, () => entryItem(entry('shift')));
  for (const item of items) await carer.send('/outbox', item);
  return items.map(({ id }) => id);
}

it('is read in pages from the cursor of an empty feed, and again', async () => {
  const start = (await page('')).body.cursor;
  const ids = await write(3);
  const first = await page(start, 2);
  const second = await page(first.body.cursor, 2);
  expect([idsOf(first), idsOf(second)]).toEqual([ids.slice(0, 2), ids.slice(2)]);
  expect((await page(second.body.cursor)).body).toEqual({ events: [], cursor: second.body.cursor });
  expect(idsOf(await page(first.body.events[0].cursor))).toEqual(ids.slice(1));
});

it('skips nothing for a reader who follows while two processes commit', async () => {
  const elsewhere = await (await secondProcess(gateway)).signIn('anna');
  let writing = true;
  const writers = Array.from({ length: 12 }, (_, n) => write(15, n % 2 ? anna : elsewhere));
  const written = Promise.all(writers).finally(() => (writing = false));

  const seen = [];
  for (let cursor = '', done = false; !done;) {
    // An injected GET on SQLite never yields, so without this the writers would not get a turn.
    await setImmediate();
    const finished = !writing;
    const reply = await page(cursor, 7);
    seen.push(...idsOf(reply));
    cursor = reply.body.cursor;
    done = finished && reply.body.events.length === 0;
  }
  expect(seen.sort()).toEqual((await written).flat().sort());
});

it('refuses a cursor from before a restore, also once new events have passed it', async () => {
  await write(3);
  const [kept, , lost] = await gateway.feed();
  await gateway.db.write('north', (tx) =>
    tx.deleteFrom('feedEvents').where('position', '>', 1).execute(),
  );
  await gateway.db.write('north', (tx) =>
    tx.updateTable('organisations').set({ feedPosition: 1 }).execute(),
  );
  expect(await page(lost.cursor)).toMatchObject(UNKNOWN);

  const ids = await write(5);
  expect(await page(lost.cursor)).toMatchObject(UNKNOWN);
  expect(idsOf(await page(kept.cursor))).toEqual(ids);
});

it('goes on from the cursor of an event that was purged', async () => {
  await write(2);
  const { cursor } = (await page('')).body;
  await gateway.db.write('north', (tx) => tx.deleteFrom('feedEvents').execute());
  const ids = await write(1);
  expect(idsOf(await page(cursor))).toEqual(ids);
});

it("refuses a made-up cursor, and another organisation's", async () => {
  const south = await gateway.addOrganisation('south');
  await (await gateway.signIn('anna', 'south')).send('/outbox', doneTask('k1'));
  await write(1);
  for (const cursor of [
    '1',
    'abc',
    '%00',
    `${'9'.repeat(30)}-0123456789ab`,
    (await south.read('/office/feed')).cursor,
  ]) {
    expect(await page(cursor)).toMatchObject(UNKNOWN);
  }
});

it.each([0, 1001, 'many'])('names the limit when asked for %s events', async (limit) => {
  expect(await page('', limit)).toMatchObject(
    refusal(400, 'invalid_request', { message: expect.stringContaining('1000') }),
  );
});
