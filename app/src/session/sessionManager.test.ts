import { DAY, HOUR, startShift } from '@social-care-shift/core';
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

describe('a refused record that the office has no copy of waits for the next sign-in', () => {
  const tooLarge = new GatewayError('refused', { status: 413, code: 'too_large', message: '' });

  /** Signs in again, with these failures ahead. */
  async function nextSession(...failures: GatewayError[]) {
    const { sessionManager, session, device, gateway } = await signedInPhone();
    const send = jest.spyOn(session.api, 'send').mockRejectedValue(tooLarge);
    await signVisit(session, 'a-1');
    await pass();
    expect(await sessionManager.signOut()).toBe('signed_out');
    expect(device.storage.text).not.toMatch(/Gartenstraße|Otto/);

    send.mockReset().mockImplementation(gateway.connect({} as never).send);
    for (const failure of failures) send.mockRejectedValueOnce(failure);
    jest.spyOn(gateway, 'connect').mockReturnValue(session.api);
    await sessionManager.signIn(CREDENTIALS);
    await pass();
    return { send, visit: () => shown(sessionManager.session!, 'a-1') };
  }

  test('and is then sent', async () => {
    const { visit } = await nextSession();
    expect(visit().status).toBe('transmitted');
  });

  test('and is then tried until there is an answer, and no longer', async () => {
    const { send, visit } = await nextSession(new GatewayError('unreachable'), tooLarge);
    await pass(HOUR);
    expect(send).toHaveBeenCalledTimes(2);
    expect(visit()).toMatchObject({ status: 'signed', rejection: { code: 'too_large' } });
  });
});

describe('four days on, a background run leaves no client data', () => {
  async function afterVisit() {
    const phone = await signedInPhone();
    await signVisit(phone.session, 'a-1');
    await pass();
    return phone;
  }

  async function afterExpiry() {
    const phone = await afterVisit();
    phone.gateway.behaviour = 'expire';
    await phone.session.refreshPlan();
    await pass();
    phone.gateway.behaviour = 'answer';
    return phone;
  }

  async function expectNoneAfterRun(sessionManager: SessionManager, { storage }) {
    expect(storage.text).toContain('<svg');
    jest.setSystemTime(Date.now() + 4 * DAY);
    await sessionManager.sendInBackground();
    expect(storage.text).not.toMatch(/Gartenstraße|Gisela|<svg/);
  }

  test.each([
    ['a session', afterVisit],
    ['an expired session', afterExpiry],
  ])('with %s in memory', async (_, setUp) => {
    const { sessionManager, device } = await setUp();
    await expectNoneAfterRun(sessionManager, device);
  });

  test("of a colleague's, if the app was closed", async () => {
    const { sessionManager, device, gateway } = await afterExpiry();
    gateway.fixtures.employee = { ...gateway.fixtures.employee, id: 'colleague' };
    await sessionManager.signIn(CREDENTIALS);
    await pass();
    sessionManager.session!.stop();
    await expectNoneAfterRun(new SessionManager(device), device);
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
