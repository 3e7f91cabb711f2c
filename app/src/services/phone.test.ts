import { startShift } from '@social-care-shift/core';
import { GatewayError } from '../backend/gatewayError';
import { draftActions } from '../store/drafts.slice';
import { Phone } from './phone';
import { CREDENTIALS } from './testing/fixtures';
import { signedInPhone, testPhone } from './testing/testPhone';
import { onFakeClock, pass, shown, signVisit } from './testing/visits';

onFakeClock();

test('signing in tells wrong credentials from no connection', async () => {
  const { phone, gateway } = testPhone();
  await phone.start();
  expect(await phone.signIn({ ...CREDENTIALS, password: 'wrong' })).toBe('wrong_credentials');
  gateway.behaviour = 'fail';
  expect(await phone.signIn(CREDENTIALS)).toBe('unreachable');
  expect(phone.session.getState().phase).toBe('signed_out');
});

test('a restart without signal opens the cached day, in the chosen language', async () => {
  const { phone, account, device } = await signedInPhone();
  await phone.setLanguage('de');
  account.stop();
  device.setOnline(false);
  const restarted = new Phone(device);
  await restarted.start();
  expect(restarted.session.getState()).toMatchObject({ phase: 'signed_in', language: 'de' });
  expect(shown(restarted.account!, 'a-1').addressText).toBe('Gartenstraße 31');
});

test('tokens are in the secure store alone', async () => {
  const { device } = await signedInPhone();
  expect([device.secrets, device.storage].map(({ text }) => text.includes('refreshToken'))).toEqual(
    [true, false],
  );
});

test('signing out is blocked by unsent records, and then leaves nothing behind', async () => {
  const { phone, account, device } = await signedInPhone();
  device.setOnline(false);
  await account.recorder.apply(startShift);
  await signVisit(account, 'a-1');
  account.store.dispatch(draftActions.draftSaved({ threadId: 't', draft: { text: 'Hello' } }));
  expect(await phone.signOut()).toEqual({ blockedBy: 2 });

  await account.syncNow();
  expect(await phone.signOut()).toBe('signed_out');
  await pass(60_000);
  expect([[...device.storage.items.keys()], device.secrets.text]).toEqual([['device'], '']);
  expect(device.storage.text).not.toContain('Anna');
});

test('a refused record that the office has no copy of waits for the next sign-in', async () => {
  const { phone, account, device } = await signedInPhone();
  const reply = { status: 413, code: 'too_large', message: 'Too large' };
  jest.spyOn(account.api, 'send').mockRejectedValue(new GatewayError('refused', reply));
  await signVisit(account, 'a-1');
  await pass();
  expect(await phone.signOut()).toBe('signed_out');
  expect(device.storage.text).not.toMatch(/Gartenstraße|Otto/);
  await phone.signIn(CREDENTIALS);
  expect(shown(phone.account!, 'a-1')).toMatchObject({
    status: 'signed',
    rejection: { code: 'too_large' },
  });
});

test.each([
  ['on disk', false],
  ['in memory only', true],
])('an expired session clears the plan and keeps work that is %s', async (_, isFull) => {
  const { phone, account, device, gateway } = await signedInPhone();
  device.setOnline(false);
  device.storage.before = (operation, key) => {
    if (isFull && operation === 'write' && !key.endsWith('plan')) throw new Error('full');
  };
  await signVisit(account, 'a-1');
  gateway.behaviour = 'expire';
  device.setOnline(true);
  await pass();
  expect(phone.session.getState()).toMatchObject({
    phase: 'signed_out',
    login: { username: 'carer1' },
    waiting: { own: 1 },
  });
  expect(device.storage.text).not.toMatch(/Gartenstraße|Otto/);

  gateway.behaviour = 'answer';
  await phone.signIn(CREDENTIALS);
  await pass();
  expect(gateway.received).toMatchObject([{ entityId: 'a-1', payload: { status: 'signed' } }]);
});
