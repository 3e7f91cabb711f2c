import { sql } from 'kysely';
import { cleanUp, emptyStore, ON_POSTGRES } from '../testing';
import { sqliteFile } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import { Writes } from './writes';

const onSqlite = ON_POSTGRES ? it.skip : it;

let engine, writes, transactions;
beforeEach(async () => {
  const { DATA_DIR, DATABASE_URL } = await emptyStore();
  engine = DATABASE_URL ? openPostgres(DATABASE_URL, 0) : openSqlite(sqliteFile(DATA_DIR));
  cleanUp(engine.close);
  await sql`create table notes (
    id integer primary key, text text, parent integer references notes deferrable initially deferred
  )`.execute(engine.query);
  transactions = jest.spyOn(engine, 'transact');
  writes = new Writes(engine);
});

const insert = (tx, id, fields = {}) =>
  tx
    .insertInto('notes')
    .values({ id, ...fields })
    .execute();
const add = (id, fields?) => writes.add('north', (tx) => insert(tx, id, fields));
const stored = async () =>
  (await engine.query.selectFrom('notes').select('id').orderBy('id').execute()).map(({ id }) => id);
const outcomes = (all) =>
  Promise.all(
    all.map((write) =>
      write.then(
        () => 'done',
        ({ message }) => message,
      ),
    ),
  );

it('commits waiting writes together and in order, before it answers any', async () => {
  const all = [
    add(1),
    add(2, { parent: 1 }),
    add(3),
    writes.add('north', (tx) => tx.deleteFrom('notes').where('id', '=', 3).execute()),
  ];
  expect(await Promise.race(all).then(stored)).toEqual([1, 2]);
  expect(transactions).toHaveBeenCalledTimes(1);
});

it('takes back the changes and notices of a write that fails, and of no other', async () => {
  const heard = [];
  const announcing = (id, then = async (_tx) => {}) =>
    writes.add('north', async (tx) => {
      await insert(tx, id);
      writes.announce(tx, { type: 'sessionsEnded', orgId: String(id) });
      await then(tx);
    });
  const refuse = () => Promise.reject(new Error('Refused'));
  let hearLast;
  const lastHeard = new Promise((resolve) => (hearLast = resolve));
  cleanUp(
    await engine.listen({
      onNotice: ({ orgId }) => (orgId === '5' ? hearLast(stored()) : heard.push(orgId)),
    }),
  );

  expect(await outcomes([announcing(1, refuse)])).toEqual(['Refused']);
  const group = [
    announcing(2),
    announcing(3, refuse),
    announcing(4, (tx) => insert(tx, 2)),
    announcing(5),
  ];
  expect(await outcomes(group)).toEqual([
    'done',
    'Refused',
    expect.stringMatching(/unique/i),
    'done',
  ]);
  expect(await lastHeard).toEqual([2, 5]);
  expect(heard).toEqual(['2']);
});

it('acknowledges none of a group whose commit fails, and goes on', async () => {
  const failure = expect.stringMatching(/foreign key/i);
  expect(await outcomes([add(1), add(2, { parent: 9 })])).toEqual([failure, failure]);
  await add(3);
  expect(await stored()).toEqual([3]);
});

onSqlite('commits the others when one fills the disk and so ends the transaction', async () => {
  await writes.add('north', (tx) => sql`pragma max_page_count = 10`.execute(tx));
  const group = [add(1), add(2, { text: 'x'.repeat(100_000) }), add(3)];
  expect(await outcomes(group)).toEqual(['done', expect.stringContaining('disk is full'), 'done']);
  expect(await stored()).toEqual([1, 3]);
});

it('answers readers, with what is committed, for as long as a write runs', async () => {
  await add(0);
  let seen;
  await writes.add('north', async (tx) => {
    setTimeout(() => void stored().then((ids) => (seen = ids)));
    for (let id = 1; !seen && id < 100_000; id++) await insert(tx, id);
    expect(seen).toEqual([0]);
  });
});
