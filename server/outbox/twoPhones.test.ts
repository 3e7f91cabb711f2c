import { randomUUID } from 'node:crypto';
import {
  at,
  doneTask,
  entry,
  entryItem,
  service,
  signedVisit,
  startedVisit,
  startGateway,
  TODAY,
  undoneVisit,
} from '../testing';

const [A, B] = [randomUUID(), randomUUID()];

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

async function sendAll(...items) {
  for (const item of items) await anna.send('/outbox', item);
}
const a1 = () => gateway.office.read('/office/assignments/a1');
const conflicts = async () => (await gateway.feed()).filter(({ type }) => type === 'conflict');
const openConflicts = () => gateway.db.query.selectFrom('conflicts').selectAll().execute();

const pausedOnA = () => startedVisit('a1', { status: 'paused', deviceId: A });
const endedOnB = () =>
  startedVisit('a1', {
    status: 'ended',
    actualStart: at('07:05'),
    actualEnd: at('07:30'),
    services: [service('a1')],
    deviceId: B,
  });

it.each(['first', 'last'])('lets the further visit stand when it arrives %s', async (order) => {
  const [paused, ended] = [pausedOnA(), endedOnB()];
  await sendAll(...(order === 'first' ? [ended, paused] : [paused, ended]), paused);
  expect(await a1()).toMatchObject({ status: 'ended', records: [{ payload: ended.payload }] });
  expect(await conflicts()).toMatchObject([
    {
      entityId: 'a1',
      data: { entity: 'assignment', payload: { deviceId: A, client: { id: 'c1' } } },
    },
  ]);
  const itemIds = (await gateway.feed()).flatMap(({ itemId }) => itemId ?? []);
  expect(itemIds.sort()).toEqual([paused.id, ended.id].sort());
});

it('turns the conflict round when the overruled phone goes on to sign', async () => {
  await sendAll(endedOnB(), pausedOnA(), signedVisit('a1', { deviceId: A }));
  expect((await a1()).status).toBe('transmitted');
  expect(await openConflicts()).toMatchObject([{ deviceId: B, day: TODAY }]);
});

it('keeps the conflict when the overruled phone signs what it has adopted instead', async () => {
  const ended = endedOnB();
  const { revision, actualStart, actualEnd } = ended.payload;
  const adopted = { deviceId: A, basedOn: { [B]: revision }, actualStart, actualEnd };
  await sendAll(ended, pausedOnA(), signedVisit('a1', adopted));
  expect(await openConflicts()).toMatchObject([{ deviceId: A }]);
});

it('lets a phone undo what it had adopted', async () => {
  const [paused, undone] = [pausedOnA(), undoneVisit('a1')];
  Object.assign(undone.payload, { deviceId: B, basedOn: { [A]: paused.payload.revision } });
  await sendAll(paused, undone);
  expect([(await a1()).status, await conflicts()]).toEqual(['planned', []]);
});

it("keeps a shift's first end, and tells the office of the other", async () => {
  const shift = entry('shift');
  const onB = { deviceId: B, revision: 1, basedOn: { [A]: 1 } };
  await sendAll(
    entryItem(shift, { deviceId: A, revision: 1 }),
    entryItem({ ...shift, end: at('14:32') }, onB),
    entryItem({ ...shift, end: at('18:32') }, { deviceId: A, revision: 2 }),
  );
  expect(await anna.read(`/tours?date=${TODAY}`)).toMatchObject({
    timeEntries: [{ end: at('14:32') }],
    timeEntryOrigins: { [shift.id]: onB },
  });
  expect(await conflicts()).toMatchObject([{ data: { payload: { entry: { end: at('18:32') } } } }]);
});

it("tells the office of a task's second comment", async () => {
  await sendAll(
    doneTask('k1', { comment: 'One', deviceId: A }),
    doneTask('k1', { comment: 'Two', deviceId: B }),
  );
  expect(await anna.read('/tasks')).toMatchObject([{ comment: 'One' }]);
  expect(await conflicts()).toMatchObject([
    { data: { entity: 'task', payload: { comment: 'Two' } } },
  ]);
});
