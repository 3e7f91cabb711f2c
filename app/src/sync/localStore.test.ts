import { endShift, HOUR, SECOND, startShift, workStatus } from '@social-care-shift/core';
import { GatewayError } from '../backend/gatewayError';
import { draftActions } from '../chat/drafts.slice';
import { SessionManager } from '../session/sessionManager';
import { SIGNING } from '../testing/fixtures';
import { signedInPhone } from '../testing/testPhone';
import { endVisit, onFakeClock, pass, shown, signVisit } from '../testing/visits';

onFakeClock();

const failing =
  (kind: string, keyPart = '') =>
  (operation, key) => {
    if (operation === kind && key.includes(keyPart)) throw new Error('disk');
  };
const statusOf = (sessionManager) =>
  workStatus(sessionManager.session.store.getState().journal.work);

/** An open shift and a signed visit, both unsent, on a phone whose app has been closed. */
async function closedPhone() {
  const { session, device, gateway } = await signedInPhone();
  device.setOnline(false);
  await session.recorder.apply(startShift);
  await signVisit(session, 'a-1');
  session.stop();
  const keyOf = (part: string) =>
    [...device.storage.items.keys()].find((key) => key.includes(part))!;
  return { device, gateway, keyOf, sessionManager: new SessionManager(device) };
}

test('a tap is neither shown nor sent before it is on disk', async () => {
  const { sessionManager, session, device, gateway } = await signedInPhone();
  device.storage.before = () => new Promise((resolve) => setTimeout(resolve, SECOND));
  const tap = session.recorder.apply(startShift);
  await pass(SECOND - 1);
  expect([statusOf(sessionManager), gateway.received]).toEqual(['off', []]);
  await pass(1);
  expect([await tap, statusOf(sessionManager), gateway.received.length]).toEqual([
    'saved',
    'working',
    1,
  ]);
});

test('a failed write is reported, kept in memory, and retried without a tap', async () => {
  const { sessionManager, session, device } = await signedInPhone();
  device.setOnline(false);
  device.storage.before = failing('write');
  expect(await session.recorder.apply(startShift)).toBe('not_saved');
  expect([statusOf(sessionManager), session.store.getState().runtime.saveFailed]).toEqual([
    'working',
    true,
  ]);
  device.storage.before = () => undefined;
  await pass(5 * SECOND);
  expect(session.store.getState().runtime.saveFailed).toBe(false);
  expect(device.storage.text).toContain('shift');
});

test('three taps on Confirm before the first is stored make one signature', async () => {
  const { session, device } = await signedInPhone();
  device.setOnline(false);
  await endVisit(session, 'a-1');
  const results = await Promise.all([1, 2, 3].map(() => session.recorder.sign('a-1', SIGNING)));
  expect(results).toEqual(['saved', 'saved', 'saved']);
  expect(device.storage.text.match(/<svg/g)).toHaveLength(1);
});

test('strokes are written once, by no later tap, and leave the phone two days after they are sent', async () => {
  const { session, device } = await signedInPhone();
  const written: string[] = [];
  device.storage.before = (_operation, _key, value = '') => written.push(value);
  device.setOnline(false);
  await signVisit(session, 'a-1');
  await endVisit(session, 'a-2');
  await session.syncNow();
  expect(written.filter((value) => value.includes('<svg'))).toHaveLength(1);
  session.stop();

  const restarted = new SessionManager(device);
  await restarted.start();
  expect(shown(restarted.session!, 'a-1')).toMatchObject({
    status: 'transmitted',
    record: { signature: SIGNING },
  });
  jest.setSystemTime(Date.now() + 48 * HOUR);
  device.bringToForeground();
  await pass();
  expect(device.storage.text).not.toContain('<svg');
});

test('a refusal of a signed visit survives a restart', async () => {
  const { session, device, gateway } = await signedInPhone();
  gateway.behaviour = 'refuse';
  await signVisit(session, 'a-1');
  await pass();
  session.stop();
  device.setOnline(false);
  const restarted = new SessionManager(device);
  await restarted.start();
  expect(shown(restarted.session!, 'a-1').rejection).toMatchObject({ code: 'hash_mismatch' });
});

describe('at start-up', () => {
  test('a read that takes half a minute is waited for', async () => {
    const { sessionManager, device } = await closedPhone();
    device.storage.before = (operation, key) =>
      operation === 'read' &&
      key.includes('journal') &&
      new Promise((resolve) => setTimeout(resolve, 30 * SECOND));
    void sessionManager.start();
    await pass(29 * SECOND);
    expect(sessionManager.store.getState().phase).toBe('starting');
    await pass(SECOND);
    expect(sessionManager.session!.store.getState().journal.outbox).toHaveLength(2);
  });

  test.each([
    ['half a text', (text: string) => text.slice(0, text.length / 2)],
    ['an empty text', () => ''],
    [
      'a newer format',
      (text: string) => text.replace('"formatVersion":"2"', '"formatVersion":"3"'),
    ],
  ])('%s is reported and not overwritten, even after going on without it', async (_, damage) => {
    const { sessionManager, device, keyOf } = await closedPhone();
    const { items } = device.storage;
    const key = keyOf('journal');
    items.set(key, damage(items.get(key)!));
    const before = new Map(items);
    await sessionManager.start();
    device.bringToForeground();
    await pass(10 * SECOND);
    expect([sessionManager.store.getState().phase, items]).toEqual(['unreadable', before]);

    await sessionManager.setAsideUnreadable();
    await sessionManager.session!.recorder.apply(startShift);
    expect([shown(sessionManager.session!, 'a-1').status, items.get(key)]).toEqual([
      'signed',
      before.get(key),
    ]);
  });

  test.each(['journal', 'sealed', 'plan', 'device'])(
    'a failed read of %s can be retried',
    async (part) => {
      const { sessionManager, device } = await closedPhone();
      device.storage.before = failing('read', part);
      await sessionManager.start();
      expect(sessionManager.store.getState().phase).toBe('unreadable');
      device.storage.before = () => undefined;
      await sessionManager.start();
      expect([statusOf(sessionManager), shown(sessionManager.session!, 'a-1').status]).toEqual([
        'working',
        'signed',
      ]);
    },
  );

  test('a damaged plan is fetched again without a word, and a damaged record is counted', async () => {
    const { sessionManager, device, keyOf } = await closedPhone();
    device.storage.items.set(keyOf('plan'), '{"days');
    await sessionManager.start();
    expect(sessionManager.session!.store.getState().runtime.setAside).toBe(0);
    sessionManager.session!.stop();

    device.storage.items.set(keyOf('sealed'), '{"item');
    const restarted = new SessionManager(device);
    await restarted.start();
    await restarted.setAsideUnreadable();
    await restarted.session!.refreshPlan();
    expect(restarted.session!.store.getState().runtime.setAside).toBe(1);
    expect(shown(restarted.session!, 'a-2').addressText).toBe('Gartenstraße 31');
  });

  test('damaged chat messages are set aside with a notice, and new ones are stored beside them', async () => {
    const { sessionManager, device, keyOf } = await closedPhone();
    const [key, damaged] = [keyOf('drafts'), '{"unconfirmed":"She has had a fall'];
    device.storage.items.set(key, damaged);
    await sessionManager.start();
    await sessionManager.setAsideUnreadable();
    const draft = { text: 'Hello' };
    sessionManager.session!.store.dispatch(draftActions.draftSaved({ threadId: 't', draft }));
    await pass();
    sessionManager.session!.stop();

    const restarted = new SessionManager(device);
    await restarted.start();
    expect(restarted.session!.store.getState()).toMatchObject({
      runtime: { setAside: 1 },
      drafts: { byThread: { t: draft } },
    });
    expect(device.storage.items.get(key)).toBe(damaged);
  });

  test('missing tokens ask for a sign-in and wipe nothing', async () => {
    const { sessionManager, device } = await closedPhone();
    device.secrets.items.clear();
    await sessionManager.start();
    expect(sessionManager.store.getState()).toMatchObject({
      phase: 'signed_out',
      waiting: { own: 2 },
    });
  });
});

test('the time of a refresh without news is still the last sync after a restart', async () => {
  const { session, device } = await signedInPhone();
  await pass(HOUR);
  device.sendToBackground();
  await pass();
  session.stop();
  device.setOnline(false);

  const restarted = new SessionManager(device);
  await restarted.start();
  expect(restarted.session.store.getState().journal.lastSyncAt).toBe(new Date().toISOString());
});

test('after a long weekend, a shift that a restore has reopened is closed again', async () => {
  const { sessionManager, session, device, gateway } = await signedInPhone();
  await session.recorder.apply(startShift);
  await pass(HOUR);
  await session.recorder.apply(endShift);
  await pass();
  const [opened, closed] = gateway.received.splice(0);
  device.setOnline(false);
  jest.setSystemTime(Date.now() + 72 * HOUR);
  device.bringToForeground();
  await pass();

  const { entry, ...origin } = opened.payload;
  const reopened = { timeEntries: [entry], timeEntryOrigins: { [entry.id]: origin } };
  const { getDay } = session.api;
  jest
    .spyOn(session.api, 'getDay')
    .mockImplementation(async (date) => ({ ...(await getDay(date)), ...reopened }))
    .mockRejectedValueOnce(new GatewayError('restored'));
  device.setOnline(true);
  await pass(SECOND);
  expect([statusOf(sessionManager), gateway.received]).toEqual(['off', [closed]]);
});
