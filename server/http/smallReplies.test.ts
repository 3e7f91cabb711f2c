import { gunzipSync } from 'node:zlib';
import { assignment, PLAN, startGateway, TODAY, TOMORROW } from '../testing';

const REFRESH = [
  `/tours?date=${TODAY}`,
  `/tours?date=${TOMORROW}`,
  '/catalogue',
  '/tasks',
  '/time',
];

let gateway, anna;
beforeEach(async () => {
  const assignments = Array.from({ length: 30 }, (_, index) => assignment(`a${index}`));
  gateway = await startGateway({ ...PLAN, assignments });
  anna = await gateway.signIn('anna');
});

const getToday = (headers = {}, token = anna.token) =>
  gateway.app.inject({
    url: REFRESH[0],
    headers: { authorization: `Bearer ${token}`, ...headers },
  });

it('compresses for a caller who asks for it', async () => {
  const [plain, packed] = [await getToday(), await getToday({ 'accept-encoding': 'gzip, br' })];
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', etag: plain.headers.etag });
  expect(gunzipSync(packed.rawPayload).toString()).toBe(plain.body);
  expect(packed.rawPayload.length).toBeLessThan(plain.rawPayload.length / 5);
});

it('says "not modified" only while that is true, and only to somebody signed in', async () => {
  const known = { 'if-none-match': (await getToday()).headers.etag };
  expect(await getToday(known)).toMatchObject({ statusCode: 304, body: '' });
  expect((await getToday(known, 'expired')).statusCode).toBe(401);

  await gateway.office.send('/office/import', {
    clients: [{ ...PLAN.clients[0], careNotes: 'Allergic' }],
  });
  expect(await getToday(known)).toMatchObject({
    statusCode: 200,
    body: expect.stringContaining('Allergic'),
  });
});

it('answers an unchanged refresh in under 2 KB on the wire, and lets no cache keep a reply', async () => {
  const sockets = [];
  gateway.app.server.on('connection', (socket) => sockets.push(socket));
  const sent = () => sockets.reduce((sum, { bytesWritten }) => sum + bytesWritten, 0);
  const address = await gateway.app.listen({ host: '127.0.0.1', port: 0 });
  const refresh = (earlier = []) =>
    Promise.all(
      REFRESH.map(async (path, index) => {
        const headers = {
          authorization: `Bearer ${anna.token}`,
          'if-none-match': earlier[index]?.etag ?? '',
        };
        const reply = await fetch(address + path, { headers });
        await reply.arrayBuffer();
        return { status: reply.status, ...Object.fromEntries(reply.headers) };
      }),
    );

  const first = await refresh();
  const before = sent();
  const second = await refresh(first);
  expect(second.map(({ status }) => status)).toEqual([304, 304, 304, 304, 200]);
  expect(sent() - before).toBeLessThan(2000);
  for (const reply of [...first, ...second]) expect(reply['cache-control']).toBe('no-store');
});
