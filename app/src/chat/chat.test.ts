import { CHAT_CLOSE_UNAUTHORIZED, MINUTE, SECOND } from '@social-care-shift/core';
import { FakeChat } from '../backend/chatSocket.fake';
import type { Session } from '../session/session';
import { SessionManager } from '../session/sessionManager';
import { signedInPhone } from '../testing/testPhone';
import { Chat } from './chat';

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
    stored: () => gateway.fixtures.messages.map(({ text }) => text),
    async send(text: string) {
      chat.type('office', 'Office', text);
      chat.send('office');
      await wait();
    },
  };
}

test('a message stays a draft until it is echoed', async () => {
  const { chat, draft, stored } = await setUp();
  chat.type('office', 'Office', ' Running late ');
  chat.send('office');
  expect(draft()?.text).toBe(' Running late ');

  await wait();
  expect(draft()).toBeUndefined();
  expect(stored()).toEqual(['Running late']);
});

test('a message whose echo is lost is resent under its id, and stored once', async () => {
  const { socket, send, draft, stored } = await setUp();
  socket.behaviour = 'silent';
  await send('Running late');
  socket.behaviour = 'answer';
  socket.drop();
  await wait(SECOND);

  expect(socket.received).toEqual([socket.received[0], socket.received[0]]);
  expect(stored()).toEqual(['Running late']);
  expect(draft()).toBeUndefined();
});

test('a socket that falls silent without closing is replaced', async () => {
  const { socket, send, draft } = await setUp();
  socket.behaviour = 'silent';
  await send('Running late');
  socket.behaviour = 'answer';
  await wait(16 * SECOND);

  expect(socket.connections).toBe(2);
  expect(draft()).toBeUndefined();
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
  expect(restarted.session!.store.getState().drafts.byThread).toEqual({});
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

test('a refused message is kept as a plain draft', async () => {
  const { socket, send, draft, listener } = await setUp();
  socket.behaviour = 'silent';
  await send('Running late');
  socket.behaviour = 'answer';
  const error = { code: 'not_found', message: 'No such thread' };
  socket.emit({ type: 'error', error, clientId: draft()!.clientId });

  expect(draft()).toEqual({ text: 'Running late', title: 'Office' });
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
