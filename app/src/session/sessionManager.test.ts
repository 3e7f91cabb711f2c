import { startShift } from '@social-care-shift/core';
import { GatewayError } from '../backend/gatewayError';
import { draftActions } from '../chat/drafts.slice';
import { CREDENTIALS } from '../testing/fixtures';
import { signedInPhone, testPhone } from '../testing/testPhone';
import { onFakeClock, pass, shown, signVisit } from '../testing/visits';
import { SessionManager } from './sessionManager';

onFakeClock();

test('signing in tells wrong credentials from no connection', async () => {
  const { sessionManager, gateway } = testPhone();
  await sessionManager.start();
  expect(await sessionManager.signIn({ ...CREDENTIALS, password: 'wrong' })).toBe(
    'wrong_credentials',
  );
  gateway.behaviour = 'fail';
  expect(await sessionManager.signIn(CREDENTIALS)).toBe('unreachable');
  expect(sessionManager.store.getState().phase).toBe('signed_out');
});

test('a restart without signal opens the cached day, in the chosen language', async () => {
  const { sessionManager, session, device } = await signedInPhone();
  await sessionManager.setLanguage('de');
  session.stop();
  device.setOnline(false);
  const restarted = new SessionManager(device);
  await restarted.start();
  expect(restarted.store.getState()).toMatchObject({ phase: 'signed_in', language: 'de' });
  expect(shown(restarted.session!, 'a-1').addressText).toBe('Gartenstraße 31');
});

test('tokens are in the secure store alone', async () => {
  const { device } = await signedInPhone();
  expect([device.secrets, device.storage].map(({ text }) => text.includes('refreshToken'))).toEqual(
    [true, false],
  );
});

test('signing out is blocked by unsent records, and then leaves nothing behind', async () => {
  const { sessionManager, session, device } = await signedInPhone();
  device.setOnline(false);
  await session.recorder.apply(startShift);
  await signVisit(session, 'a-1');
  session.store.dispatch(draftActions.draftSaved({ threadId: 't', draft: { text: 'Hello' } }));
  expect(await sessionManager.signOut()).toEqual({ blockedBy: 2 });

  await session.syncNow();
  expect(await sessionManager.signOut()).toBe('signed_out');
  await pass(60_000);
  expect([[...device.storage.items.keys()], device.secrets.text]).toEqual([['device'], '']);
  expect(device.storage.text).not.toContain('Anna');
});

test('a refused record that the office has no copy of waits for the next sign-in', async () => {
  const { sessionManager, session, device } = await signedInPhone();
  const reply = { status: 413, code: 'too_large', message: 'Too large' };
  jest.spyOn(session.api, 'send').mockRejectedValue(new GatewayError('refused', reply));
  await signVisit(session, 'a-1');
  await pass();
  expect(await sessionManager.signOut()).toBe('signed_out');
  expect(device.storage.text).not.toMatch(/Gartenstraße|Otto/);
  await sessionManager.signIn(CREDENTIALS);
  expect(shown(sessionManager.session!, 'a-1')).toMatchObject({
    status: 'signed',
    rejection: { code: 'too_large' },
  });
});

test.each([
  ['on disk', false],
  ['in memory only', true],
])('an expired session clears the plan and keeps work that is %s', async (_, isFull) => {
  const { sessionManager, session, device, gateway } = await signedInPhone();
  device.setOnline(false);
  device.storage.before = (operation, key) => {
    if (isFull && operation === 'write' && !key.endsWith('plan')) throw new Error('full');
  };
  await signVisit(session, 'a-1');
  gateway.behaviour = 'expire';
  device.setOnline(true);
  await pass();
  expect(sessionManager.store.getState()).toMatchObject({
    phase: 'signed_out',
    login: { username: 'carer1' },
    waiting: { own: 1 },
  });
  expect(device.storage.text).not.toMatch(/Gartenstraße|Otto/);

  gateway.behaviour = 'answer';
  await sessionManager.signIn(CREDENTIALS);
  await pass();
  expect(gateway.received).toMatchObject([{ entityId: 'a-1', payload: { status: 'signed' } }]);
});
