import { FakeGateway } from '../../backend/gateway.fake';
import { SessionManager } from '../../session/sessionManager';
import { SIGNING, todaysFixtures } from '../../testing/fixtures';
import { MemoryStorage } from '../../testing/memoryStorage';
import { TestDevice } from '../../testing/testDevice';
import { onFakeClock, shown } from '../../testing/visits';
import format1Shelved from './fixtures/format-1-shelved.json';
import format1 from './fixtures/format-1.json';

onFakeClock();

async function openOffline({ storage, secrets }, writesLeft = Infinity, isKilled = false) {
  jest.setSystemTime(new Date('2027-01-06T12:00'));
  const gateway = new FakeGateway(todaysFixtures());
  const restore = (items) => new MemoryStorage(new Map(items));
  const device = new TestDevice(gateway, restore(storage), restore(secrets));
  device.online = false;
  // A full disk still removes. After a kill, nothing does.
  device.storage.before = (operation) => {
    const counts = operation === 'write' || (isKilled && operation === 'remove');
    if (counts && writesLeft-- <= 0) throw new Error('No more writes');
  };
  const sessionManager = new SessionManager(device);
  await sessionManager.start();
  return { sessionManager, gateway, device };
}

/** The format 1 phone with another cached plan, or with none. */
function withStoredPlan(change: (text: string) => string | undefined) {
  const storage = format1.storage
    .map(([key, text]) => [key, key.endsWith('/plan') ? change(text) : text])
    .filter(([, text]) => text);
  return { ...format1, storage };
}

test('a phone stored in format 1 opens whole, and sends all that was unsent', async () => {
  const { sessionManager, gateway } = await openOffline(format1);
  const session = sessionManager.session!;
  expect(sessionManager.store.getState()).toMatchObject({ phase: 'signed_in', language: 'de' });
  expect(shown(session, 'a-1')).toMatchObject({ status: 'signed', addressText: 'Gartenstraße 31' });
  expect(session.store.getState().drafts.byThread.team.text).toBe('Running late');
  await session.syncNow();
  expect(gateway.received.map(({ payload }) => payload)).toMatchObject([
    { entry: { kind: 'shift' } },
    { services: [{ code: 'LK2' }, { code: '032301' }], signature: SIGNING },
    { status: 'in_progress' },
    { comment: 'In the letterbox' },
  ]);
});

test('so does one with a shelf, on which one entry is outdated', async () => {
  const { sessionManager, gateway } = await openOffline(format1Shelved);
  await sessionManager.session!.syncNow();
  expect(new Set(gateway.received.map(({ entityId }) => entityId)).size).toBe(14);
  expect(gateway.received).toHaveLength(14);
  expect(gateway.received.at(-1)!.payload).toMatchObject({ entry: { note: 'Road closed' } });
});

test('a visit gets its copy of the plan, and with it a new item id', async () => {
  const { sessionManager, gateway } = await openOffline(format1);
  await sessionManager.session!.syncNow();
  const [shift, signed] = gateway.received;
  expect(signed.payload).toMatchObject({
    client: { id: 'client-a-1', displayName: 'Gisela Muster' },
    planned: { date: '2027-01-06', start: '2027-01-06T06:20:00.000Z' },
    services: [
      { label: 'Partial wash', unit: 'flat' },
      { label: 'Insulin injection', unit: 'count' },
    ],
  });
  const wasStored = ({ id }) => JSON.stringify(format1).includes(id);
  expect([wasStored(shift), wasStored(signed)]).toEqual([true, false]);
});

test.each([
  ['another client', 'client-a-3', 'Paula Neu'],
  ['a new name', 'client-a-1', 'Gisela Meyer'],
])('the copy has %s that the screens showed after the first Start', async (_, id, displayName) => {
  const { sessionManager, gateway } = await openOffline(
    withStoredPlan((text) =>
      text.replaceAll('client-a-1', id).replace('Gisela Muster', displayName),
    ),
  );
  await sessionManager.session!.syncNow();
  expect(gateway.received[1].payload.client).toEqual({ id, displayName });
});

test('the planned services, and so the omissions, are those that the screens showed', async () => {
  const { sessionManager } = await openOffline(
    withStoredPlan((text) => text.replace('032301', 'LK31')),
  );
  expect(shown(sessionManager.session!, 'a-1').record).toMatchObject({
    planned: { services: [{ code: 'LK2' }, { code: 'LK31' }] },
    omitted: [{ code: 'LK31' }],
  });
});

test('a visit that the cached plan lacks keeps the name and window from its Start', async () => {
  const { sessionManager, gateway } = await openOffline(withStoredPlan(() => undefined));
  await sessionManager.session!.syncNow();
  const { client, planned } = gateway.received[1].payload;
  expect(client).toEqual({ displayName: 'Gisela Muster' });
  expect(planned.start).toBe('2027-01-06T06:20:00.000Z');
});

test('a signed visit that was refused stays refused', async () => {
  const error = { cause: 'refused', code: 'hash_mismatch', message: 'No', kept: true };
  const sealRefusals = JSON.stringify({ '2143e29f-d6e5-4382-86c1-dd37154eadb3': error });
  const storage = format1.storage.map(([key, text]) => [
    key,
    key.includes('journal') ? JSON.stringify({ ...JSON.parse(text), sealRefusals }) : text,
  ]);
  const { device } = await openOffline({ ...format1, storage }, 1, true);
  const { sessionManager } = await openOffline({ ...format1, storage: device.storage.items });
  expect(shown(sessionManager.session!, 'a-1').rejection).toEqual(error);
});

describe.each([
  ['format 1', format1],
  ['a shelf', format1Shelved],
])('converting %s', (_, fixture) => {
  function contentOf({ sessionManager }) {
    const { work, outbox } = sessionManager.session.store.getState().journal;
    return { work, payloads: outbox.map(({ payload }) => payload) };
  }

  test.each([
    ['a kill', true],
    ['a full disk', false],
  ])('loses nothing to %s at any write, and finishes at the next start', async (_, isKilled) => {
    const whole = contentOf(await openOffline(fixture));
    for (let writes = 0; writes <= fixture.storage.length; writes++) {
      const cutOff = await openOffline(fixture, writes, isKilled);
      const next = await openOffline({ ...fixture, storage: cutOff.device.storage.items });
      expect([contentOf(cutOff), contentOf(next)]).toEqual([whole, whole]);
      expect(next.device.storage.text).not.toMatch(/shelved|heading/);
    }
  });
});
