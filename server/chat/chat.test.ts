import { setImmediate } from 'node:timers/promises';
import { CHAT_CLOSE_UNAUTHORIZED, HOUR, LIMITS } from '@social-care-shift/core';
import { sql } from 'kysely';
import { at, employee, ON_POSTGRES, openChat, PLAN, secondProcess, startGateway } from '../testing';
import { announceChange } from './announce';

const HISTORY = '/chat/threads/team/messages';
const say = (text, fields = {}) => ({
  type: 'send',
  threadId: 'team',
  clientId: text,
  text,
  ...fields,
});
const unread = (count, threadId = 'team') => ({ type: 'unread', threadId, count });

let gateway, other, anna, ben, annas, bens;
beforeEach(async () => {
  gateway = await startGateway();
  other = await secondProcess(gateway);
  anna = await gateway.signIn('anna');
  ben = await other.signIn('ben');
  annas = await openChat(gateway, anna.token);
  bens = await openChat(other, ben.token);
});

const officeSays = (text, threadId = 'team', office = gateway.office) =>
  office.send(`/office/threads/${threadId}/messages`, {
    text,
    clientId: text,
    senderName: 'Office',
  });

describe('a message', () => {
  it('reaches the sender, a member on another process, the history and the feed', async () => {
    annas.send(say('Hello', { clientId: 'c-1' }));
    const message = {
      id: expect.any(String),
      threadId: 'team',
      clientId: 'c-1',
      from: { id: 'anna', displayName: 'ANNA' },
      text: 'Hello',
      sentAt: at('09:00'),
    };
    expect(await annas.receive(2)).toEqual([{ type: 'message', ...message }, unread(0)]);
    expect(await bens.receive(2)).toEqual([{ type: 'message', ...message }, unread(1)]);
    expect(await ben.read(HISTORY)).toEqual([message]);
    expect(await ben.read('/chat/threads')).toEqual([
      { id: 'team', title: 'Team North', unread: 1, lastMessage: message },
    ]);
    expect(await gateway.feed()).toMatchObject([
      { type: 'message', employeeId: 'anna', data: message },
    ]);
  });

  it('appears once on both sides when it is sent again after a drop', async () => {
    annas.send(say('once'));
    const [first] = await bens.receive(2);
    annas.socket.terminate();
    const again = await openChat(gateway, anna.token);
    again.send(say('once'));
    again.send(say('next'));
    expect(await again.receive(2)).toMatchObject([first, { text: 'next' }]);
    expect(await bens.receive(2)).toMatchObject([{ text: 'next' }, unread(2)]);
    expect(await gateway.feed()).toHaveLength(2);
  });

  it('keeps its place in a burst', async () => {
    const texts = Array.from({ length: 30 }, (_, n) => `m${n}`);
    for (const text of texts) annas.send(say(text));
    expect((await bens.receive(60)).flatMap((frame) => frame.text ?? [])).toEqual(texts);
  });

  it('from the office is pushed, and stored once', async () => {
    const message = await officeSays('Team meeting at 12');
    expect(await officeSays('Team meeting at 12')).toEqual(message);
    expect(message.from).toEqual({ id: 'office', displayName: 'Office' });
    expect(await bens.receive(2)).toEqual([{ type: 'message', ...message }, unread(1)]);
    expect(await ben.read(HISTORY)).toEqual([message]);
  });

  it('is marked as read for the reader alone', async () => {
    await officeSays('News');
    await bens.receive(2);
    bens.send({ type: 'read', threadId: 'team' });
    expect(await bens.receive(1)).toEqual([unread(0)]);
    await gateway.office.send('/office/import', PLAN);
    expect([await ben.read('/chat/threads'), await anna.read('/chat/threads')]).toMatchObject([
      [{ unread: 0 }],
      [{ unread: 1 }],
    ]);
  });

  it('stays unread while the reader has only got as far as an earlier one', async () => {
    const [first, second] = [await officeSays('First'), await officeSays('Second')];
    await officeSays('Third');
    await bens.receive(6);
    bens.send({ type: 'read', threadId: 'team', messageId: second.id });
    bens.send({ type: 'read', threadId: 'team', messageId: first.id });
    bens.send({ type: 'read', threadId: 'team', messageId: 'purged' });
    expect(await bens.receive(3)).toEqual([unread(1), unread(1), unread(1)]);
  });

  it('is found in pages of 100, oldest first', async () => {
    const texts = Array.from({ length: 103 }, (_, n) => `m${n}`);
    for (const text of texts) await officeSays(text);
    const newest = await anna.read(HISTORY);
    const older = await anna.read(`${HISTORY}?before=${newest[0].id}`);
    expect([older, newest].map((page) => page.map(({ text }) => text))).toEqual([
      texts.slice(0, 3),
      texts.slice(3),
    ]);
  });
});

describe('a change', () => {
  const announce = (type, employeeIds, orgId = 'north') =>
    gateway.db.write(orgId, (tx) => announceChange(gateway.db, tx, { type, orgId, employeeIds }));

  it('is told once to each carer whom it concerns, on any process, and to nobody else', async () => {
    await gateway.addOrganisation('south');
    await announce('plan', ['anna', 'ben'], 'south');
    await announce('plan', ['ben', 'ben']);
    await announce('threads', ['anna', 'ben']);
    expect(await bens.receive(2)).toEqual([{ type: 'plan' }, { type: 'threads' }]);
    expect(await annas.receive(1)).toEqual([{ type: 'threads' }]);
  });

  it('reaches the last of many carers with the longest ids', async () => {
    const others = Array.from({ length: 200 }, (_, n) => String(n).padEnd(LIMITS.idLength, '\x01'));
    await announce('plan', [...others, 'ben']);
    expect(await bens.receive(1)).toEqual([{ type: 'plan' }]);
  });
});

describe('who is not a member', () => {
  it('can neither read, write nor listen', async () => {
    const threads = [
      { ...PLAN.threads[0], memberIds: ['anna'] },
      { id: 'own', title: 'Own', memberIds: ['ben'] },
    ];
    await gateway.office.send('/office/import', { threads });
    expect(await bens.receive(1)).toEqual([{ type: 'threads' }]);
    bens.send(say('Let me in'));
    bens.send({ type: 'read', threadId: 'team' });
    const refused = { type: 'error', error: { code: 'not_found' } };
    expect(await bens.receive(2)).toMatchObject([{ ...refused, clientId: 'Let me in' }, refused]);
    expect((await ben.get(HISTORY)).status).toBe(404);

    await officeSays('Secret');
    await officeSays('For Ben', 'own');
    expect(await bens.receive(2)).toMatchObject([{ text: 'For Ben' }, unread(1, 'own')]);
  });

  it('includes the namesake in another organisation', async () => {
    await officeSays('Secret', 'team', await gateway.addOrganisation('south'));
    await officeSays('Ours');
    expect(await bens.receive(2)).toMatchObject([{ text: 'Ours' }, unread(1)]);
  });
});

describe('a socket', () => {
  it('answers each bad frame with an error, and goes on', async () => {
    const bad = [
      '{',
      'null',
      '[]',
      { type: 'shout' },
      say(' ', { clientId: 'blank' }),
      say('x'.repeat(4001), { clientId: 'long' }),
    ];
    for (const frame of [...bad, say('a\0b')]) annas.send(frame);
    const frames = await annas.receive(7);
    expect(frames.map(({ type }) => type)).toEqual([...bad.map(() => 'error'), 'message']);
    expect(frames.slice(4).map(({ clientId }) => clientId)).toEqual(['blank', 'long', 'a\ufffdb']);
  });

  it("is closed by a huge frame, and nobody else's is", async () => {
    annas.send('x'.repeat(100_000));
    expect(await annas.closeCode).toBe(1009);
    bens.send(say('Still here'));
    expect(await bens.receive(1)).toMatchObject([{ text: 'Still here' }]);
  });

  it('answers a ping', async () => {
    annas.send({ type: 'ping' });
    expect(await annas.receive(1)).toEqual([{ type: 'pong' }]);
  });

  it.each([
    ['messages', () => annas.send(say('€'.repeat(LIMITS.textLength), { clientId: 'same' }))],
    ['pings', () => Array.from({ length: 100 }, () => annas.socket.ping('x'.repeat(125)))],
  ])('is closed when it sends %s but has stopped reading', async (_name, sendMore) => {
    const { socket } = annas;
    socket.pause();
    while (socket.readyState === socket.OPEN) {
      if (socket.bufferedAmount === 0) sendMore();
      await setImmediate();
    }
    socket.resume();
    expect(await annas.closeCode).toBe(1006);
    expect(bens.socket.readyState).toBe(socket.OPEN);
  });

  it('is accepted and closed for an unknown token, an office key or an expired token', async () => {
    gateway.clock.now += HOUR;
    for (const token of ['', 'unknown', gateway.office.token, anna.token]) {
      expect(await (await openChat(gateway, token)).closeCode).toBe(CHAT_CLOSE_UNAUTHORIZED);
    }
  });

  it('outlives its access token, but not its session', async () => {
    gateway.clock.now += HOUR;
    annas.send(say('Later'));
    expect(await annas.receive(2)).toMatchObject([{ text: 'Later' }, unread(0)]);
    gateway.clock.now += 14 * 24 * HOUR;
    annas.send(say('Too late'));
    expect(await annas.closeCode).toBe(CHAT_CLOSE_UNAUTHORIZED);
    expect(await gateway.feed()).toHaveLength(1);
  });

  it.each([
    ['sign-out', () => gateway.as(ben.token).send('/auth/logout')],
    [
      'leaving',
      () =>
        gateway.office.send('/office/import', { employees: [employee('ben', { active: false })] }),
    ],
  ])('is closed by %s through another process', async (_name, endSession) => {
    await endSession();
    expect(await bens.closeCode).toBe(CHAT_CLOSE_UNAUTHORIZED);
    annas.send(say('Still here'));
    expect(await annas.receive(1)).toMatchObject([{ text: 'Still here' }]);
  });

  it('does not hold up a shutdown when its phone has gone silent', async () => {
    annas.socket.pause();
    await gateway.app.close();
    expect(gateway.app.server.listening).toBe(false);
  });

  it('leaves its token out of the log, also on a wrong route', async () => {
    await (
      await openChat(gateway, anna.token, '/time')
    ).closeCode;
    await expect(openChat(gateway, anna.token, '/nowhere')).rejects.toThrow('404');
    expect((await anna.get(`/chat?token=${anna.token}`)).status).toBe(426);
    expect(gateway.logs.join()).toContain('/chat');
    expect(gateway.logs.join()).not.toContain(anna.token);
  });

  (ON_POSTGRES ? it : it.skip)(
    'is told to reconnect after the database dropped its connections',
    async () => {
      await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid != pg_backend_pid()`.execute(gateway.db.query);
      expect([await annas.closeCode, await bens.closeCode]).toEqual([1012, 1012]);
      const again = await openChat(other, ben.token);
      await officeSays('Back');
      expect(await again.receive(1)).toMatchObject([{ text: 'Back' }]);
    },
  );
});
