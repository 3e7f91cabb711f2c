import { CHAT_CLOSE_UNAUTHORIZED, MINUTE, SECOND } from '@social-care-shift/core';
import { FakeChat } from '../backend/chatSocket.fake';
import type { Session } from '../session/session';
import { SessionManager } from '../session/sessionManager';
import { signedInPhone } from '../testing/testPhone';
import { Chat } from './chat';
import { NO_DRAFTS, upgradeDrafts } from './drafts.slice';

const wait = (millis = 0) => jest.advanceTimersByTimeAsync(millis);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function setUp() {
  const { device, gateway, session } = await signedInPhone();
  const socket = new FakeChat(gateway.fixtures);
  const listener = { onStatus: jest.fn(), onMessage: jest.fn(), onRefusal: jest.fn() };
  const chatOf = (who: Session) => new Chat(device, who, socket.open, listener);
  const chat = chatOf(session);
  const stop = chat.start();
  await wait();
  return {
    ...{ device, session, socket, listener, chat, chatOf, stop },
    draft: () => session.store.getState().drafts.byThread.office,
    unconfirmed: () => session.store.getState().drafts.unconfirmed,
    stored: () => gateway.fixtures.messages.map(({ text }) => text),
    async send(text: string) {
      chat.type('office', 'Office', text);
      chat.send('office');
      await wait();
    },
  };
}

test('a sent message leaves the composer, and is unconfirmed until it is echoed', async () => {
  const { chat, draft, unconfirmed, stored } = await setUp();
  chat.type('office', 'Office', ' Running late ');
  chat.send('office');
  expect(draft()).toBeUndefined();
  expect(unconfirmed()).toMatchObject([{ text: 'Running late' }]);

  await wait();
  expect(unconfirmed()).toEqual([]);
  expect(stored()).toEqual(['Running late']);
});

test('a message whose echo is lost is resent under its id, and stored once', async () => {
  const { socket, send, unconfirmed, stored } = await setUp();
  socket.behaviour = 'silent';
  await send('Running late');
  socket.behaviour = 'answer';
  socket.drop();
  await wait(SECOND);

  expect(socket.received).toEqual([socket.received[0], socket.received[0]]);
  expect(stored()).toEqual(['Running late']);
  expect(unconfirmed()).toEqual([]);
});

test('a socket that falls silent without closing is replaced', async () => {
  const { socket, send, unconfirmed } = await setUp();
  socket.behaviour = 'silent';
  await send('Running late');
  socket.behaviour = 'answer';
  await wait(16 * SECOND);

  expect(socket.connections).toBe(2);
  expect(unconfirmed()).toEqual([]);
});

test('a quiet socket that still answers is kept', async () => {
  const { socket } = await setUp();
  await wait(10 * MINUTE);
  expect(socket.connections).toBe(1);
});

test('the plan is fetched when the gateway says so, and when it may have said so unheard', async () => {
  const { session, socket } = await setUp();
  const refresh = jest.spyOn(session.api, 'getTasks');
  socket.emit({ type: 'plan' });
  socket.emit({ type: 'plan' });
  await wait(SECOND);
  expect(refresh).toHaveBeenCalledTimes(1);
  socket.drop();
  await wait(SECOND);
  expect(refresh).toHaveBeenCalledTimes(2);
});

test.each([
  ['is down', (socket: FakeChat) => socket.drop()],
  ['has fallen silent unnoticed', (socket: FakeChat) => (socket.behaviour = 'silent')],
])('the plan is fetched when the carer replaces a socket that %s', async (_, cutOff) => {
  const { session, socket, chat } = await setUp();
  const refresh = jest.spyOn(session, 'refreshPlan');
  cutOff(socket);
  chat.reconnect();
  await wait();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('an unconfirmed message survives a restart and is still stored once', async () => {
  const { device, session, socket, send, stop, chatOf, stored } = await setUp();
  socket.behaviour = 'silent';
  await send('Running late');
  stop();
  session.stop();

  const restarted = new SessionManager(device);
  await restarted.start();
  socket.behaviour = 'answer';
  chatOf(restarted.session!).start();
  await wait();

  expect(socket.received).toHaveLength(2);
  expect(stored()).toEqual(['Running late']);
  expect(restarted.session!.store.getState().drafts).toEqual(NO_DRAFTS);
});

test('a message that format 1 had sent is still unconfirmed, and a draft still a draft', () => {
  const byThread = { office: { text: 'Sent', clientId: 'c-1' }, team: { text: 'Typed' } };
  expect(upgradeDrafts({ byThread })).toEqual({
    byThread: { team: { text: 'Typed' } },
    unconfirmed: [{ threadId: 'office', text: 'Sent', clientId: 'c-1' }],
  });
});

test('a draft that was never sent is not sent by a reconnect', async () => {
  const { chat, socket, stored } = await setUp();
  chat.type('office', 'Office', 'Half a thou');
  socket.drop();
  await wait(SECOND);
  expect(stored()).toEqual([]);
});

test('text changed after sending is a new message, which the old echo does not clear', async () => {
  const { chat, draft } = await setUp();
  chat.type('office', 'Office', 'Running late');
  chat.send('office');
  chat.type('office', 'Office', 'Stuck in traffic');
  await wait();
  expect(draft()).toEqual({ text: 'Stuck in traffic', title: 'Office' });
});

test('a refused message is a draft again, with what was typed since', async () => {
  const { chat, socket, send, draft, unconfirmed, listener } = await setUp();
  socket.behaviour = 'silent';
  await send('Running late');
  socket.behaviour = 'answer';
  chat.type('office', 'Office', 'Sorry');
  const error = { code: 'not_found', message: 'No such thread' };
  socket.emit({ type: 'error', error, clientId: unconfirmed()[0]!.clientId });

  expect(draft()).toEqual({ text: 'Running late\nSorry', title: 'Office' });
  expect(unconfirmed()).toEqual([]);
  expect(listener.onRefusal).toHaveBeenCalledTimes(1);
});

test('reconnecting backs off from 1 to 30 seconds', async () => {
  const { socket, listener } = await setUp();
  socket.behaviour = 'unreachable';
  socket.drop();
  expect(listener.onStatus).toHaveBeenLastCalledWith('down');

  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    const before = socket.connections;
    await wait(seconds * SECOND - 1);
    expect(socket.connections).toBe(before);
    await wait(1);
    expect(socket.connections).toBe(before + 1);
  }
});

test('an expired token is renewed at once, but a second refusal waits', async () => {
  const { session, socket, listener } = await setUp();
  const renew = jest.spyOn(session.api, 'renewTokens');
  socket.drop(CHAT_CLOSE_UNAUTHORIZED);
  await wait();
  expect([renew.mock.calls.length, socket.connections]).toEqual([1, 2]);
  expect(listener.onStatus).not.toHaveBeenCalledWith('down');

  socket.drop(CHAT_CLOSE_UNAUTHORIZED);
  await wait(SECOND);
  expect(socket.connections).toBe(2);
});

test('nothing reconnects once the chat is stopped', async () => {
  const { socket, stop } = await setUp();
  socket.drop(CHAT_CLOSE_UNAUTHORIZED);
  stop();
  await wait(MINUTE);
  expect(socket.connections).toBe(1);
});
