import { FakeGateway } from '../../backend/gateway.fake';
import { SessionManager } from '../../session/sessionManager';
import { SIGNING, todaysFixtures } from '../../testing/fixtures';
import { MemoryStorage } from '../../testing/memoryStorage';
import { TestDevice } from '../../testing/testDevice';
import { onFakeClock, shown } from '../../testing/visits';
import format1Shelved from './fixtures/format-1-shelved.json';
import format1 from './fixtures/format-1.json';

onFakeClock();

async function openOffline({ storage, secrets }) {
  jest.setSystemTime(new Date('2027-01-06T12:00'));
  const gateway = new FakeGateway(todaysFixtures());
  const restore = (items) => new MemoryStorage(new Map(items));
  const device = new TestDevice(gateway, restore(storage), restore(secrets));
  device.online = false;
  const sessionManager = new SessionManager(device);
  await sessionManager.start();
  return { sessionManager, gateway };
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
