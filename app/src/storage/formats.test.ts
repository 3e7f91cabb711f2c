import { FakeGateway } from '../backend/gateway.fake';
import { Phone } from '../services/phone';
import { SIGNING, todaysFixtures } from '../services/testing/fixtures';
import { MemoryStorage } from '../services/testing/memoryStorage';
import { TestDevice } from '../services/testing/testDevice';
import { onFakeClock, shown } from '../services/testing/visits';
import format1Shelved from './fixtures/format-1-shelved.json';
import format1 from './fixtures/format-1.json';

onFakeClock();

async function openOffline({ storage, secrets }) {
  jest.setSystemTime(new Date('2027-01-06T12:00'));
  const gateway = new FakeGateway(todaysFixtures());
  const restore = (items) => new MemoryStorage(new Map(items));
  const device = new TestDevice(gateway, restore(storage), restore(secrets));
  device.online = false;
  const phone = new Phone(device);
  await phone.start();
  return { phone, gateway };
}

test('a phone stored in format 1 opens whole, and sends all that was unsent', async () => {
  const { phone, gateway } = await openOffline(format1);
  const account = phone.account!;
  expect(phone.session.getState()).toMatchObject({ phase: 'signed_in', language: 'de' });
  expect(shown(account, 'a-1')).toMatchObject({ status: 'signed', addressText: 'Gartenstraße 31' });
  expect(account.store.getState().drafts.byThread.team.text).toBe('Running late');
  await account.syncNow();
  expect(gateway.received.map(({ payload }) => payload)).toMatchObject([
    { entry: { kind: 'shift' } },
    { services: [{ code: 'LK2' }, { code: '032301' }], signature: SIGNING },
    { status: 'in_progress' },
    { comment: 'In the letterbox' },
  ]);
});

test('so does one with a shelf, on which one entry is outdated', async () => {
  const { phone, gateway } = await openOffline(format1Shelved);
  await phone.account!.syncNow();
  expect(new Set(gateway.received.map(({ entityId }) => entityId)).size).toBe(14);
  expect(gateway.received).toHaveLength(14);
  expect(gateway.received.at(-1)!.payload).toMatchObject({ entry: { note: 'Road closed' } });
});
