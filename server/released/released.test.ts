// Phones update weeks after the gateway. The fixture is a working day as version 0.1.0 of the app
// and of the gateway spoke it, less repeated refreshes, with each item's receipt. Never edit it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createOrganisation } from '../auth/organisations';
import { emptyStore, openChat, startInstance } from '../testing';

const LINES = readFileSync(join(__dirname, 'app-0.1.0.jsonl'), 'utf8').trim().split('\n');
const ITEMS = LINES.map((line) => JSON.parse(line)).filter(({ url }) => url === '/outbox');

/** What a gateway draws at random: tokens, and the ids of chat messages. */
const randomValuesIn = (reply) =>
  [reply].flat().flatMap((part) => [part.accessToken, part.refreshToken, part.sentAt && part.id]);

async function perform(gateway, { at, method, url, headers, body, frames, reply }) {
  gateway.clock.now = Date.parse(at);
  if (frames) {
    const chat = await openChat(gateway, url.replace('/chat?token=', ''));
    const received = [];
    for (const frame of frames) {
      chat.send(frame);
      received.push(...(await chat.receive(1)));
    }
    return { reply: [...received, ...(await chat.receive(reply.length - received.length))] };
  }
  const response = await gateway.app.inject({ method, url, headers, payload: body });
  return { status: response.statusCode, reply: response.json() };
}

async function replayTheDay() {
  const gateway = await startInstance(await emptyStore());
  const officeKey = JSON.parse(LINES[0]).headers.authorization.replace('Bearer ', '');
  await createOrganisation(gateway.db, { code: 'simulation', name: 'Care', officeKey });
  const redrawn = new Map();
  const read = (line) =>
    JSON.parse(line.replace(/[\da-f-]{36,}/g, (old) => redrawn.get(old) ?? old));
  const exchanges = [];
  for (const line of LINES) {
    const answer = await perform(gateway, read(line));
    const drawn = randomValuesIn(answer.reply);
    randomValuesIn(read(line).reply).forEach((old, index) => redrawn.set(old, drawn[index]));
    exchanges.push({ recorded: read(line), answer });
  }
  return { ...gateway, office: gateway.as(officeKey), exchanges };
}

/** Of a visit that has gone to a colleague, Anna now reads her own record and no more. */
function withoutOthersClients(reply) {
  const asRead = (visit) =>
    visit.record && visit.ownerEmployeeId !== 'anna'
      ? { ...visit, client: { ...visit.client, addressText: '', careNotes: '' } }
      : visit;
  return reply.timeEntries ? { ...reply, assignments: reply.assignments.map(asRead) } : reply;
}

it('answers each request of the released app with all that its own gateway did', async () => {
  for (const { recorded, answer } of (await replayTheDay()).exchanges) {
    const { at, url, status, reply } = recorded;
    expect({ at, url, status: answer.status, reply: answer.reply }).toMatchObject({
      at,
      url,
      status,
      reply: withoutOthersClients(reply),
    });
  }
});

it('bills each visit that the released app signed, once', async () => {
  const { events } = await (await replayTheDay()).office.read('/office/feed?limit=1000');
  expect(events.filter(({ type }) => type === 'conflict' || type === 'refused')).toEqual([]);
  expect(events.filter(({ billable }) => billable)).toMatchObject([
    { entityId: 'visit-1', clientId: 'client-1', flags: [] },
    { entityId: 'visit-2', clientId: 'client-2', flags: [] },
    { entityId: 'visit-3', clientId: 'client-3', flags: ['cancelled'] },
    { entityId: 'visit-4', clientId: 'client-4', flags: ['reassigned'] },
    { entityId: 'visit-5', clientId: 'client-5', flags: [] },
  ]);
});

it('gives each item the fingerprint that its receipt has in a database of format 1', async () => {
  const receipts = await (
    await replayTheDay()
  ).db.query
    .selectFrom('receipts')
    .selectAll()
    .execute();
  expect(new Map(receipts.map(({ itemId, fingerprint }) => [itemId, fingerprint]))).toEqual(
    new Map(ITEMS.map(({ body, fingerprint }) => [body.id, fingerprint])),
  );
});
