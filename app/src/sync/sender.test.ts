import {
  endShift,
  HOUR,
  MINUTE,
  SECOND,
  startActivity,
  startAssignment,
  startShift,
} from '@social-care-shift/core';
import { GatewayError } from '../backend/gatewayError';
import { SessionManager } from '../session/sessionManager';
import { CREDENTIALS } from '../testing/fixtures';
import { signedInPhone } from '../testing/testPhone';
import { onFakeClock, pass, shown, signVisit } from '../testing/visits';

onFakeClock();

async function setUp() {
  const parts = await signedInPhone();
  const send = jest.spyOn(parts.session.api, 'send');
  return { ...parts, send, outbox: () => parts.session.store.getState().journal.outbox };
}

test('a visit recorded offline is one item, costs no attempt, and is one request', async () => {
  const { session, device, send, outbox } = await setUp();
  device.setOnline(false);
  await signVisit(session, 'a-1');
  await pass(50 * SECOND);
  expect(outbox()).toMatchObject([{ attempts: 0, state: 'pending' }]);
  expect(shown(session, 'a-1').status).toBe('signed');

  device.setOnline(true);
  await pass();
  expect(send).toHaveBeenCalledTimes(1);
  expect([outbox(), shown(session, 'a-1').status]).toEqual([[], 'transmitted']);
});

test('items go in the order they were made, even if the clock is set back', async () => {
  const { session, device, gateway } = await setUp();
  device.setOnline(false);
  await session.recorder.apply(startShift);
  device.clockOffset = -HOUR;
  await session.recorder.apply(startAssignment('a-1', shown(session, 'a-1').copy));
  device.setOnline(true);
  await pass();
  const [shift, visit] = gateway.received;
  expect([shift.entity, visit.entity, shift.createdAt < visit.createdAt]).toEqual([
    'timeEntry',
    'assignment',
    true,
  ]);
});

test('an item waits 2, 4, 8 and 16 seconds, is then rejected, and the queue moves on', async () => {
  const { session, send, outbox, gateway } = await setUp();
  const [start, times] = [Date.now(), [] as number[]];
  const realSend = gateway.connect({} as never).send;
  send.mockImplementation(async (items) => {
    if (items[0].entity !== 'timeEntry') return realSend(items);
    if (items.length === 1) times.push((Date.now() - start) / SECOND);
    throw new GatewayError('unreachable');
  });
  await session.recorder.apply(startShift);
  await session.recorder.apply(startAssignment('a-1', shown(session, 'a-1').copy));
  await pass(29 * SECOND);
  expect(gateway.received).toEqual([]);
  await pass(SECOND);
  expect(times).toEqual([0, 2, 6, 14, 30]);
  expect(outbox()).toMatchObject([
    { state: 'rejected', attempts: 5, error: { cause: 'unreachable' } },
  ]);
  expect(gateway.received).toMatchObject([{ entityId: 'a-1' }]);
});

test.each([
  ['the next probe', () => pass(MINUTE)],
  ['foreground', ({ device }) => device.bringToForeground()],
  ['a reconnect', ({ device }) => [false, true].forEach((online) => device.setOnline(online))],
  ['Sync now', ({ session }) => session.syncNow()],
])('an item that ran out of attempts goes on %s', async (_, trigger) => {
  const parts = await setUp();
  parts.gateway.behaviour = 'fail';
  await parts.session.recorder.apply(startShift);
  await pass(31 * SECOND);
  expect(parts.outbox()).toMatchObject([{ state: 'rejected' }]);
  parts.gateway.behaviour = 'answer';
  await trigger(parts);
  await pass();
  expect(parts.outbox()).toEqual([]);
});

test.each([
  ['the probe', () => pass(MINUTE)],
  ['Sync now', ({ session }) => session.syncNow()],
])('%s finds a connection that the phone did not report', async (_, trigger) => {
  const parts = await setUp();
  parts.device.setOnline(false);
  await parts.session.recorder.apply(startShift);
  await trigger(parts);
  expect([parts.outbox(), parts.session.store.getState().runtime.online]).toEqual([[], true]);
});

test('Sync now without a connection tries once and counts nothing', async () => {
  const { session, device, gateway, send, outbox } = await setUp();
  device.setOnline(false);
  gateway.behaviour = 'fail';
  await session.recorder.apply(startShift);
  await session.recorder.apply(startActivity('travel'));
  await session.syncNow();
  expect(send).toHaveBeenCalledTimes(1);
  expect(outbox().map(({ attempts }) => attempts)).toEqual([0, 0]);
});

test('a reconnect does not wait for a request that hangs from before', async () => {
  const { session, device, send, outbox } = await setUp();
  send.mockImplementationOnce(
    (_items, _cursor, signal) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await session.recorder.apply(startShift);
  await pass();
  device.setOnline(false);
  device.setOnline(true);
  await pass();
  expect(outbox()).toEqual([]);
});

test('the acknowledgement of a replaced snapshot does not settle its successor', async () => {
  const { session, device, send, outbox } = await setUp();
  let acknowledge = () => {};
  send.mockImplementationOnce(
    ([{ id }]) =>
      new Promise((resolve) => {
        acknowledge = () => resolve({ acknowledged: [id], failures: new Map() });
      }),
  );
  await session.recorder.apply(startShift);
  await pass(10 * SECOND);
  device.setOnline(false);
  await session.recorder.apply(endShift);
  acknowledge();
  await pass();
  const [[first]] = send.mock.calls[0];
  const [second] = outbox();
  expect(second.id).not.toBe(first.id);
  expect(second.payload).toMatchObject({
    revision: first.payload.revision + 1,
    entry: { end: expect.any(String) },
  });
});

test('a refused item shows its reason and is only sent again on request', async () => {
  const { session, gateway, outbox } = await setUp();
  gateway.behaviour = 'refuse';
  await signVisit(session, 'a-1');
  await pass();
  gateway.behaviour = 'answer';
  await session.syncNow();
  await pass(5 * MINUTE);
  expect(shown(session, 'a-1').rejection).toMatchObject({
    cause: 'refused',
    code: 'hash_mismatch',
  });
  await session.sendAgain(outbox()[0].id);
  expect(shown(session, 'a-1').status).toBe('transmitted');
});

test('only an item that the office has a copy of can be dismissed, and is not transmitted', async () => {
  const { session, device, gateway, outbox } = await setUp();
  device.setOnline(false);
  await signVisit(session, 'a-1');
  await session.dismiss(outbox()[0].id);
  expect(outbox()).toHaveLength(1);
  gateway.behaviour = 'refuse';
  await session.syncNow();
  await session.dismiss(outbox()[0].id);
  expect([outbox(), shown(session, 'a-1').status]).toEqual([[], 'signed']);
});

test('a dismissed visit of which the gateway has nothing is planned again, and is resent after a restore', async () => {
  const { session, device, gateway, outbox } = await setUp();
  gateway.behaviour = 'refuse';
  await signVisit(session, 'a-1');
  await pass();
  const [{ id, payload }] = outbox();
  await session.dismiss(id);
  await pass();
  expect(shown(session, 'a-1').status).toBe('planned');

  session.stop();
  gateway.behaviour = 'answer';
  const restarted = new SessionManager(device);
  await restarted.start();
  await pass();
  jest.spyOn(restarted.session!.api, 'getDay').mockRejectedValueOnce(new GatewayError('restored'));
  await restarted.session!.refreshPlan();
  await pass();
  expect(gateway.received).toMatchObject([{ id, payload: { signature: payload.signature } }]);
});

test('a dismissed visit that is still under way stays, to be finished', async () => {
  const { session, gateway, outbox } = await setUp();
  gateway.behaviour = 'refuse';
  await session.recorder.apply(startAssignment('a-1', shown(session, 'a-1').copy));
  await pass();
  await session.dismiss(outbox()[0].id);
  await pass();
  expect([outbox(), shown(session, 'a-1').status]).toEqual([[], 'in_progress']);
});

test('an exception while sending costs a wait, and stops nothing for good', async () => {
  const { session, send, outbox } = await setUp();
  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  send.mockImplementationOnce(() => {
    throw new Error('A fault');
  });
  await session.recorder.apply(startShift);
  await pass(15 * SECOND);
  expect([send.mock.calls.length, session.store.getState().runtime.sending]).toEqual([1, false]);
  await pass(SECOND);
  expect([outbox(), logged.mock.calls.length]).toEqual([[], 1]);
});

test('Sync now fails, and the last sync stays, if items get 500 while reading works', async () => {
  const { session, send } = await setUp();
  const lastSync = () => session.store.getState().journal.lastSyncAt;
  const before = lastSync();
  send.mockRejectedValue(
    new GatewayError('unreachable', { status: 500, code: 'internal', message: '' }),
  );
  await session.recorder.apply(startShift);
  await pass(6 * MINUTE);
  expect([await session.syncNow(), lastSync()]).toEqual([false, before]);
  send.mockRestore();
  expect([await session.syncNow(), lastSync()]).toEqual([true, new Date().toISOString()]);
});

test.each([
  ['pending', 0],
  ['rejected', 10 * MINUTE],
])(
  'Sync now ends after one timeout if the gateway hangs with three %s items',
  async (state, wait) => {
    const { session, gateway, outbox } = await setUp();
    gateway.behaviour = 'fail';
    for (const rule of [startShift, startActivity('travel'), startActivity('other')])
      await session.recorder.apply(rule);
    await pass(wait);
    expect(outbox()).toMatchObject([{ state }, { state }, { state }]);
    gateway.behaviour = 'time_out';
    const ended = jest.fn();
    void session.syncNow().then(ended);
    await pass(15 * SECOND);
    expect(ended).toHaveBeenCalledWith(false);
  },
);

test('an item that never gets an answer keeps no later rejected item back', async () => {
  const { session, gateway, send, outbox } = await setUp();
  gateway.behaviour = 'fail';
  await session.recorder.apply(startShift);
  await signVisit(session, 'a-1');
  await pass(5 * MINUTE);
  gateway.behaviour = 'answer';
  const realSend = gateway.connect({} as never).send;
  send.mockImplementation((items) =>
    items[0].entity === 'timeEntry' ? Promise.reject(new Error('Reset')) : realSend(items),
  );
  await pass(MINUTE);
  expect(outbox()).toMatchObject([{ entity: 'timeEntry' }]);
});

test('an item that the gateway cannot process, but has kept, allows signing out and is tried on', async () => {
  const { sessionManager, session, send, outbox, gateway } = await setUp();
  const failure = new GatewayError('unreachable', {
    status: 500,
    code: 'internal',
    message: '',
    kept: true,
  });
  send.mockImplementation(async ([{ id }]) => ({
    acknowledged: [],
    failures: new Map([[id, failure]]),
  }));
  await session.recorder.apply(startShift);
  await pass(MINUTE);
  await session.dismiss(outbox()[0].id);
  expect([send.mock.calls.length, outbox().length]).toEqual([6, 1]);
  expect(await sessionManager.signOut()).toBe('signed_out');
  await sessionManager.signIn(CREDENTIALS);
  await pass();
  expect(gateway.received).toMatchObject([{ entity: 'timeEntry' }]);
});
