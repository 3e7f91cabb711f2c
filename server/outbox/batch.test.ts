import { sql } from 'kysely';
import {
  at,
  doneTask,
  entry,
  entryItem,
  ON_POSTGRES,
  refusal,
  signedVisit,
  startedVisit,
  startGateway,
} from '../testing';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const batch = (...items) => anna.send('/outbox/batch', { items });
const statuses = ({ results }) => results.map(({ status }) => status);
const shifts = (count, fields = {}) =>
  Array.from({ length: count }, () => entryItem(entry('shift', fields)));

it('applies its items by createdAt, answers in their order, and has no second effect', async () => {
  const [start, task, signed] = [startedVisit('a1'), doneTask('k1'), signedVisit('a1')].map(
    (item, index) => ({ ...item, createdAt: at(`07:0${index}`) }),
  );
  const replies = [
    await batch(signed, start, task, signed),
    await batch(signed, start, task, signed),
  ];
  const events = await gateway.feed();
  expect(events.map(({ itemId }) => itemId)).toEqual([start.id, task.id, signed.id]);
  const results = [signed, start, task, signed].map(({ id }) => ({ id, status: 200 }));
  expect(replies).toEqual(Array(2).fill({ results, cursor: events[2].cursor }));
});

it('keeps each refused item for the office, and lets it stop no other', async () => {
  const reply = await batch(
    null,
    signedVisit('a1', { services: [] }),
    signedVisit('nowhere'),
    signedVisit('a2'),
  );
  expect(reply.results).toMatchObject([
    { id: '', status: 400, error: { code: 'invalid_request', kept: true } },
    { status: 422, error: { code: 'no_service', kept: true } },
    { status: 404, error: { code: 'not_found', kept: true } },
    { status: 200 },
  ]);
  expect((await gateway.feed()).map(({ type }) => type)).toEqual([
    'refused',
    'refused',
    'refused',
    'assignment',
  ]);
});

it('takes 200 items, and refuses more, or over 1 MB, without taking any', async () => {
  expect(await anna.post('/outbox/batch', { items: shifts(201) })).toMatchObject(
    refusal(400, 'invalid_request', { message: expect.stringContaining('200') }),
  );
  expect(
    await anna.post('/outbox/batch', { items: shifts(150, { note: 'ü'.repeat(4000) }) }),
  ).toMatchObject(refusal(413, 'too_large', { message: expect.stringContaining('1 MB') }));
  expect(statuses(await batch(...shifts(200)))).toEqual(Array(200).fill(200));
  expect(await gateway.feed()).toHaveLength(200);
});

it('keeps apart the items of two carers that come at once with the same ids', async () => {
  const ben = await gateway.signIn('ben');
  const [hers] = shifts(1);
  const his = { ...entryItem({ ...hers.payload.entry, employeeId: 'ben' }), id: hers.id };
  await Promise.all([anna.read('/tasks'), ben.read('/tasks')]);
  await Promise.all([anna.send('/outbox', hers), ben.send('/outbox', his)]);
  expect(await gateway.feed()).toMatchObject([{ type: 'timeEntry' }, { type: 'timeEntry' }]);
});

describe('an item that the gateway cannot process', () => {
  const run = (statement) => gateway.db.write('north', (tx) => sql.raw(statement).execute(tx));
  const [BREAK, MEND] = ON_POSTGRES
    ? [
        `alter table "assignmentRecords" add constraint fault check ("assignmentId" <> 'a1')`,
        'alter table "assignmentRecords" drop constraint fault',
      ]
    : [
        `create trigger fault before insert on "assignmentRecords" when new."assignmentId" = 'a1'
        begin select raise(abort, 'fault'); end`,
        'drop trigger fault',
      ];
  beforeEach(() => run(BREAK));

  it('takes no item with it, of its own request or another', async () => {
    const [reply] = await Promise.all([
      batch(doneTask('k1'), signedVisit('a1'), signedVisit('a2')),
      anna.send('/outbox', ...shifts(1)),
    ]);
    expect(statuses(reply)).toEqual([200, 500, 200]);
    expect((await gateway.feed()).map(({ type }) => type).sort()).toEqual([
      'assignment',
      'refused',
      'task',
      'timeEntry',
    ]);
  });

  it('is kept once, and is no longer open when it has got through', async () => {
    const visit = signedVisit('a1');
    const open = async () => (await gateway.office.get('/office/export/open.csv')).text;
    await anna.post('/outbox', visit);
    const reply = await anna.post('/outbox', visit);
    const [copy, ...others] = await gateway.feed();
    expect(reply).toMatchObject(refusal(500, 'internal_error', { kept: true }));
    expect([copy.data.item, copy.cursor, others]).toEqual([visit, reply.body.cursor, []]);
    expect(await open()).toContain('internal_error');

    await run(MEND);
    await anna.send('/outbox', visit);
    expect((await gateway.feed())[1]).toMatchObject({ billable: true });
    expect(await open()).not.toContain('internal_error');
  });
});

it('refuses an item that is too large to be sent alone, and no other', async () => {
  const reply = await batch(
    { ...signedVisit('a1'), filler: 'ü'.repeat(128 * 1024) },
    doneTask('k1'),
  );
  expect(reply.results).toMatchObject([
    { status: 413, error: { code: 'too_large', message: expect.stringContaining('256 KB') } },
    { status: 200 },
  ]);
  expect((await gateway.feed()).map(({ type }) => type)).toEqual(['refused', 'task']);
});
