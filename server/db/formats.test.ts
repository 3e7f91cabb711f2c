import { sql } from 'kysely';
import {
  asStored,
  at,
  COPY,
  emptyStore,
  ON_POSTGRES,
  PLAN,
  startInstance,
  TODAY,
} from '../testing';
import { openFormat1 } from '../testing/format1';
import saved from './fixtures/format-1.json';
import { migrate } from './migrate';

let environment, engine;
beforeEach(async () => {
  environment = await emptyStore();
  engine = await openFormat1(environment);
});

const rowsOf = (table) => engine.query.selectFrom(table).selectAll().execute();
const alter = (...statements) =>
  engine.transact('test', async (tx) => {
    for (const statement of statements) await sql.raw(statement).execute(tx);
  });
async function everything() {
  const tables = (await engine.query.introspection.getTables()).map(({ name }) => name);
  return Promise.all(tables.map(async (name) => [name, await rowsOf(name)]));
}
const migrateThrough = (prepare) =>
  migrate({
    ...engine,
    transact: (name, work) => engine.transact(name, async (tx) => work(await prepare(tx))),
  });

async function expectWhole() {
  const { as, signIn } = await startInstance(environment);
  const { accessToken } = await as().send('/auth/refresh', { refreshToken: saved.refreshToken });
  const callers = { office: as(saved.officeKey), anna: as(accessToken) };
  // Its passwords, receipts and last imported values still count: none of this changes anything.
  await signIn('ben');
  await callers.anna.send('/outbox', saved.visit);
  await callers.office.send('/office/import', PLAN);

  for (const [caller, replies] of Object.entries(saved.replies)) {
    for (const [url, reply] of Object.entries(replies)) {
      expect(await callers[caller].read(url)).toMatchObject(reply);
    }
  }
}

it('opens a database of format 1 whole', async () => {
  await expectWhole();
  const [record] = await rowsOf('assignmentRecords');
  expect(JSON.parse(record.payload)).toEqual(asStored(saved.visit));
  expect(await rowsOf('feedEvents')).toContainEqual(
    expect.objectContaining({ data: record.payload }),
  );
  for (const table of ['assignmentRecords', 'timeEntries', 'taskRecords', 'refusals']) {
    expect(await rowsOf(table)).toMatchObject([{ receivedAt: at('09:00') }]);
  }
});

it('gives a record the client that it arrived for, and the day on which it was done', async () => {
  await alter(
    `insert into clients values ('north', 'c2', 'Otto Other', '', '')`,
    `update assignments set "clientId" = 'c2', day = '2027-01-27' where id = 'a1'`,
    `update "assignmentRecords" set day = '2027-01-27'`,
  );
  await migrate(engine);
  const [record] = await rowsOf('assignmentRecords');
  expect(record).toMatchObject({ day: TODAY, billable: 1, flags: '["client_changed","moved"]' });
  expect(JSON.parse(record.payload).client).toEqual(COPY.client);
  expect(await rowsOf('feedEvents')).toHaveLength(6);
});

it('flags a stored time entry with a wrong date', async () => {
  await alter(
    `update "timeEntries" set day = '1970-01-06', start = replace(start, '2027-', '1970-'),
      entry = replace(entry, '"start":"2027-', '"start":"1970-')`,
  );
  await migrate(engine);
  expect(await rowsOf('timeEntries')).toMatchObject([
    { flags: expect.stringContaining('wrong_date') },
  ]);
});

const REFUSED = `from "feedEvents" where type = 'refused'`;
const RECEIPT = `insert into receipts select "orgId", "employeeId", "itemId", '', day ${REFUSED}`;
const stateAt = (time, employeeId = 'anna') =>
  `insert into "feedEvents" select "orgId", 7, nonce, day, 'task', '${at(time)}', 'another',
    '${employeeId}', "entityId", "clientId", billable, flags, '{}' ${REFUSED}`;

it.each([
  ['drops a refusal whose item was accepted later', [RECEIPT], 0],
  ['drops a refusal whose thing got a later state', [stateAt('10:00')], 0],
  ['keeps a refusal whose thing has only an earlier state', [stateAt('08:00')], 1],
  ['keeps a refusal whose thing a colleague has recorded', [stateAt('10:00', 'ben')], 1],
  ['keeps the refusal of a reused id', [RECEIPT, `update refusals set code = 'id_reused'`], 1],
])('%s', async (_what, statements, left) => {
  await alter(...statements);
  await migrate(engine);
  expect(await rowsOf('refusals')).toHaveLength(left);
});

it('brings over many pages of records, also those whose events were purged', async () => {
  await alter(
    `with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < 449)
      insert into assignments select "orgId", 'copy-' || n, day, "tourId", "importedTourId",
        "clientId", "ownerEmployeeId", "importedOwnerId", "formerOwnerIds", "plannedStart",
        "plannedEnd", "plannedServices", notes, cancelled, status, "actualStart", "actualEnd", version
      from assignments, numbers where id = 'a1'`,
    `insert into "assignmentRecords" select record."orgId", id, "employeeId", record.day,
        record.status, billable, "deviceId", revision, flags, payload
      from "assignmentRecords" record, assignments where id like 'copy-%'`,
    'delete from "feedEvents"',
  );
  await migrate(engine);
  const payloads = (await rowsOf('assignmentRecords')).map(({ payload }) => JSON.parse(payload));
  expect(payloads).toEqual(Array(450).fill(asStored(saved.visit)));
  expect(await rowsOf('timeEntries')).toMatchObject([{ receivedAt: at('07:00') }]);
  expect(JSON.parse((await rowsOf('taskRecords'))[0].payload)).toMatchObject({ revision: 3 });
});

it('loses nothing when the migration is cut off after any statement', async () => {
  const before = await everything();
  const cutOffAfter = (statements) =>
    migrateThrough((tx) =>
      tx.withPlugin({
        transformQuery: ({ node }) => node,
        transformResult: async ({ result }) => {
          if (--statements === 0) throw new Error('Cut off');
          return result;
        },
      }),
    ).catch(({ message }) => message);
  let statements = 1;
  for (; (await cutOffAfter(statements)) === 'Cut off'; statements++) {
    expect(await everything()).toEqual(before);
  }
  expect(statements).toBeGreaterThan(40);
  await expectWhole();
}, 120_000);

(ON_POSTGRES ? it.skip : it)('loses nothing when the disk fills up at any point', async () => {
  const before = await everything();
  const withRoomFor = (pages) =>
    migrateThrough(async (tx) => {
      await sql.raw(`pragma max_page_count = ${pages}`).execute(tx);
      return tx;
    }).catch(({ message }) => message);
  const used = (await sql`pragma page_count`.execute(engine.query)).rows[0].page_count;
  let pages = used;
  for (; /full/.test(await withRoomFor(pages)); pages++) expect(await everything()).toEqual(before);
  expect(pages).toBeGreaterThan(used + 10);
  await expectWhole();
});
