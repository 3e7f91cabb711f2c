import { FakeGateway } from '../backend/gateway.fake';
import { Phone } from '../services/phone';
import { SIGNING, todaysFixtures } from '../services/testing/fixtures';
import { MemoryStorage } from '../services/testing/memoryStorage';
import { TestDevice } from '../services/testing/testDevice';
import { onFakeClock, shown } from '../services/testing/visits';
import format1 from './fixtures/format-1.json';

onFakeClock();

test('a phone stored in format 1 opens whole, and sends all that was unsent', async () => {
  jest.setSystemTime(new Date('2027-01-06T12:00'));
  const gateway = new FakeGateway(todaysFixtures());
  const restore = (items) => new MemoryStorage(new Map(items));
  const device = new TestDevice(gateway, restore(format1.storage), restore(format1.secrets));
  device.online = false;
  const phone = new Phone(device);
  await phone.start();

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
