import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toMillis } from '@social-care-shift/core';
import type { FeedPage } from '../../office/feed/schema';
import {
  assignment,
  at,
  COPY,
  correction,
  doneTask,
  employee,
  entry,
  entryItem,
  ON_POSTGRES,
  PLAN,
  signedVisit,
  startedVisit,
  startGateway,
  TODAY,
  TOMORROW,
  tour,
  undoneVisit,
} from '../../testing';
import { period, rows } from '../../testing/exports';
import { purgeBefore } from './purge';
import { surveyPurge } from './survey';

const SCOPE = { orgId: 'north', before: TOMORROW, now: toMillis(at('09:00', '2027-12-15')) };
const tomorrow = {
  tourId: 't2',
  clientId: 'c2',
  plannedStart: at('07:00', TOMORROW),
  plannedEnd: at('07:30', TOMORROW),
};
const TWO_DAYS = {
  ...PLAN,
  clients: [...PLAN.clients, { id: 'c2', displayName: 'Otto Stays', addressText: 'Am Markt 1' }],
  tours: [...PLAN.tours, tour('t2', { date: TOMORROW })],
  assignments: [...PLAN.assignments, assignment('b1', tomorrow)],
  tasks: [...PLAN.tasks, { id: 'k2', employeeId: 'anna', title: 'Still open' }],
};

async function afterTwoDays() {
  const gateway = await startGateway(TWO_DAYS);
  const anna = await gateway.signIn('anna');
  for (const item of [
    signedVisit('a1'),
    entryItem(entry('shift', { end: at('08:30') })),
    doneTask('k1'),
  ]) {
    await anna.send('/outbox', item);
  }
  await anna.post('/outbox', signedVisit('unknown'));
  await gateway.office.send('/office/threads/team/messages', {
    text: 'Hi',
    clientId: 'm',
    senderName: 'Office',
  });
  await (
    await gateway.signIn('ben')
  ).send('/takeovers', {
    id: randomUUID(),
    targetType: 'assignment',
    targetId: 'a2',
    fromEmployeeId: 'anna',
    version: 1,
  });
  gateway.clock.now = toMillis(at('07:30', TOMORROW));
  await (
    await gateway.signIn('anna')
  ).send(
    '/outbox',
    signedVisit('b1', { actualStart: at('07:00', TOMORROW), actualEnd: at('07:25', TOMORROW) }),
  );
  return gateway;
}

test('deletes what it counted, and keeps the named day and other organisations', async () => {
  const { db, office, feed, addOrganisation } = await afterTwoDays();
  const south = await addOrganisation('south');
  const [oldest, ...newer] = await feed();
  await office.read(`/office/feed?after=${newer.at(-1)!.cursor}`);

  expect((await surveyPurge(db.query, SCOPE)).counts).toEqual({
    'assignments, with their records': 2,
    tours: 1,
    'clients without a later assignment': 1,
    'time entries': 1,
    'done tasks': 1,
    messages: 1,
    takeovers: 1,
    corrections: 0,
    conflicts: 0,
    'refused items': 1,
    'feed events': newer.length,
  });
  await purgeBefore(db, SCOPE);

  expect(new Set(Object.values((await surveyPurge(db.query, SCOPE)).counts))).toEqual(new Set([0]));
  expect((await office.get('/office/assignments/a1')).status).toBe(404);
  expect(await office.read('/office/assignments/b1')).toMatchObject({
    records: [{ billable: true }],
  });
  expect(await south.read('/office/assignments/a1')).toMatchObject({ client: { id: 'c1' } });
  expect(
    await db.query.selectFrom('tasks').select('id').where('orgId', '=', 'north').execute(),
  ).toEqual([{ id: 'k2' }]);
  const { events } = await office.read<FeedPage>(`/office/feed?after=${oldest!.cursor}`);
  expect(events).toEqual(newer.slice(-1));
});

test('keeps a later record whose assignment was moved into the past', async () => {
  const { db, office } = await afterTwoDays();
  await office.send('/office/import', { tours: [tour('t2', { date: TODAY })] });
  await purgeBefore(db, SCOPE);
  expect(await office.read('/office/assignments/b1')).toMatchObject({
    records: [{ billable: true }],
  });
});

test('refuses a day later than the first of the month at the provider', async () => {
  const { db, office } = await afterTwoDays();
  const purgeAt = (time, day) =>
    purgeBefore(db, { ...SCOPE, before: '2027-02-01', now: toMillis(at(time, day)) });
  await expect(purgeAt('23:59', '2027-01-31')).rejects.toThrow('Choose 2027-01-01 or an earlier');
  expect((await office.get('/office/assignments/a1')).status).toBe(200);
  await purgeAt('00:00', '2027-02-01');
  expect((await office.get('/office/assignments/a1')).status).toBe(404);
});

const idsIn = async (db, table, column = 'id') =>
  (await db.query.selectFrom(table).select(column).orderBy(column).execute()).map(
    (row) => row[column],
  );

const during = (start, end, day = TODAY) => ({
  actualStart: at(start, day),
  actualEnd: at(end, day),
});

async function afterSending(...items) {
  const gateway = await startGateway();
  const anna = await gateway.signIn('anna');
  for (const item of items) await anna.send('/outbox', item);
  return { ...gateway, anna };
}

describe('keeps, and names,', () => {
  test('unfinished work with all that belongs to it', async () => {
    const { db, office, feed } = await afterSending(
      startedVisit('a1'),
      startedVisit('extra', { ...COPY, actualStart: at('08:30') }),
      correction({ start: at('06:30') }),
      entryItem(entry('shift')),
      entryItem(entry('break', { start: at('08:00'), end: at('08:20') })),
    );
    const exported = () => Promise.all([rows(office, 'times'), rows(office, 'open')]);
    await office.send('/office/import', { assignments: [{ id: 'a2', cancelled: true }] });
    const [events, before] = [await feed(), await exported()];
    expect((await surveyPurge(db.query, SCOPE)).kept).toEqual({
      'unfinished visits': ['a1', 'extra'],
      'open time entries': [`shift of anna on ${TODAY}`],
    });
    await purgeBefore(db, SCOPE);
    expect(await idsIn(db, 'assignments')).toEqual(['a1']);
    expect(await idsIn(db, 'assignmentRecords', 'assignmentId')).toEqual(['a1', 'extra']);
    expect(await exported()).toEqual(before);
    expect(await feed()).toEqual(events);
  });

  test('a client that the office has sent lately, also unchanged', async () => {
    const { db, office, clock } = await startGateway({ clients: TWO_DAYS.clients });
    clock.now = toMillis(at('09:00', '2027-10-01'));
    const reply = await office.send('/office/import', { clients: PLAN.clients });
    expect(reply).toMatchObject({ clients: { changed: 0, unchanged: 1 } });
    expect((await surveyPurge(db.query, SCOPE)).kept).toEqual({
      'clients that the office still sends': ['c1'],
    });
    await purgeBefore(db, SCOPE);
    expect(await idsIn(db, 'clients')).toEqual(['c1']);
  });

  test('what the reader of the feed has not reached', async () => {
    const { db, office } = await afterSending(
      signedVisit('a1', during('07:00', '07:25', '2027-01-05')),
      signedVisit('a2', { actualStart: at('08:00'), actualEnd: at('08:25') }),
      doneTask('k1'),
    );
    const { cursor } = await office.read('/office/feed?limit=1');
    const unread = await office.read(`/office/feed?after=${cursor}`);
    expect(await surveyPurge(db.query, SCOPE)).toMatchObject({
      kept: { 'unread assignments, with their records': ['a2'], 'unread done tasks': ['k1'] },
      unreadEvents: 2,
    });
    await purgeBefore(db, SCOPE);
    expect(await office.read('/office/feed')).toEqual(unread);
    expect(await idsIn(db, 'assignmentRecords', 'assignmentId')).toEqual(['a2']);

    await office.read(`/office/feed?after=${unread.cursor}`);
    await purgeBefore(db, SCOPE);
    expect(await idsIn(db, 'assignmentRecords', 'assignmentId')).toEqual([]);
  });
});

describe('with an event unread,', () => {
  const JANUARY = { ...SCOPE, before: '2027-02-01' };

  async function purgeWith(read, unread) {
    const { db, office, clock, signIn } = await startGateway({ ...PLAN, assignments: [] });
    clock.now = toMillis(at('23:00', TOMORROW));
    const anna = await signIn('anna');
    const { cursor } = await anna.send('/outbox/batch', { items: read });
    await office.read(`/office/feed?after=${cursor}`);
    await anna.post('/outbox', unread);
    const exported = () => Promise.all([rows(office, 'days'), rows(office, 'open')]);
    const [before, { kept }] = [await exported(), await surveyPurge(db.query, JANUARY)];
    await purgeBefore(db, JANUARY);
    return { db, kept, before, after: await exported() };
  }

  const day = [period('shift', '07:00', '15:00'), period('break', '11:00', '11:45')];
  const night = [
    entry('shift', { start: at('21:00'), end: at('06:00', TOMORROW) }),
    period('break', '23:00', '23:15'),
    period('break', '02:00', '02:20', TOMORROW),
  ];
  const itemsOf = (entries) => entries.map((each) => entryItem(each));

  test.each([
    ['a shift', day, 0],
    ['a break', day, 1],
    ['a night shift', night, 0],
    ['a break after midnight', night, 2],
  ])('%s keeps its whole work day', async (_what, entries, unread) => {
    const { kept, before, after } = await purgeWith(
      itemsOf(entries.toSpliced(unread, 1)),
      entryItem(entries[unread]),
    );
    expect(after).toEqual(before);
    expect(kept).toEqual({ 'unread time entries': entries.map(({ id }) => id).sort() });
  });

  test('a visit keeps the shift around it', async () => {
    const times = { actualStart: at('03:00', TOMORROW), actualEnd: at('03:25', TOMORROW) };
    const visit = signedVisit('extra', { client: COPY.client, ...times });
    const { before, after } = await purgeWith(itemsOf(night), visit);
    expect(after).toEqual(before);
  });

  test('a day keeps nothing of the night before it', async () => {
    const next = period('shift', '18:00', '22:00', TOMORROW);
    const { db } = await purgeWith(itemsOf(night), entryItem(next));
    expect(await idsIn(db, 'timeEntries')).toEqual([next.id]);
  });

  test.each([
    ['correction', correction({ note: 'No wash' })],
    ['conflict', startedVisit('a1', { ...COPY, deviceId: randomUUID(), note: 'Asleep' })],
    ['refused', signedVisit('a1', COPY)],
  ])('a row of %s stays with its visit', async (reason, item) => {
    const { before, after } = await purgeWith([signedVisit('a1', COPY), ...itemsOf(day)], item);
    expect(before.join()).toContain(`;${reason};a1;`);
    expect(after).toEqual(before);
  });
});

test('keeps the shift around a visit that stays because it is now planned ahead', async () => {
  const { db, office } = await afterSending(
    signedVisit('a1'),
    entryItem(entry('shift', { end: at('08:30') })),
  );
  await office.send('/office/import', { ...TWO_DAYS, assignments: [assignment('a1', tomorrow)] });
  await purgeBefore(db, SCOPE);
  expect(await rows(office, 'days')).toEqual([expect.stringMatching(/;90;0;90;;25;0$/)]);
});

test('brings no late correction of a discarded visit back into the open list', async () => {
  const { db, office, clock, signIn } = await afterSending(startedVisit('extra', COPY));
  clock.now = toMillis(at('09:00', TOMORROW));
  const items = [correction({ targetId: 'extra', note: 'Late' }), undoneVisit('extra')];
  await (await signIn('anna')).send('/outbox/batch', { items });
  await purgeBefore(db, SCOPE);
  expect(await rows(office, 'open')).toEqual([]);
});

test('keeps a night shift that reaches into the named day, and a new entry dated 1970', async () => {
  const { db, clock, signIn } = await startGateway();
  clock.now = toMillis(at('07:00', TOMORROW));
  const anna = await signIn('anna');
  const entries = [
    entry('shift', { start: at('21:00'), end: at('06:00', TOMORROW) }),
    entry('break', { start: at('23:00'), end: at('23:30') }),
    entry('shift', { start: at('07:00', '1970-01-02'), end: at('08:00', '1970-01-02') }),
  ];
  for (const each of entries) await anna.send('/outbox', entryItem(each));
  await purgeBefore(db, SCOPE);
  expect(await idsIn(db, 'timeEntries')).toEqual(entries.map(({ id }) => id).sort());
});

test('keeps the shift around an unfinished visit, which would otherwise look unpaid', async () => {
  const { db, office } = await afterSending(
    startedVisit('a1', { status: 'paused', actualEnd: at('07:20') }),
    entryItem(entry('shift', { end: at('08:30') })),
  );
  await purgeBefore(db, SCOPE);
  expect(await rows(office, 'days')).toEqual([expect.stringMatching(/;90;0;90;;20;0$/)]);
});

describe('a work day stays whole', () => {
  const YESTERDAY = '2027-01-05';
  const extra = (id, fields) => signedVisit(id, { client: COPY.client, ...fields });

  test.each([
    ['a night', entryItem(entry('shift', { end: at('06:00', TOMORROW) }))],
    ['an unsigned visit', startedVisit('extra', { ...COPY, actualStart: at('08:00') })],
  ])('for %s, with the tour and client of its visits', async (_cause, item) => {
    const { db, office } = await afterSending(signedVisit('a1'), item);
    const before = await rows(office, 'days');
    expect(await surveyPurge(db.query, SCOPE)).toMatchObject({
      counts: {
        'assignments, with their records': 1,
        tours: 0,
        'clients without a later assignment': 0,
      },
      kept: { 'visits of a work day that stays': ['a1'] },
    });
    await purgeBefore(db, SCOPE);
    expect(await rows(office, 'days')).toEqual(before);
    expect(await idsIn(db, 'assignments')).toEqual(['a1']);
  });

  test('with the corrections, conflicts and refused items of what stays', async () => {
    const pause = entry('break', { start: at('08:00'), end: at('08:20') });
    const { db, office, anna } = await afterSending(
      signedVisit('a1'),
      entryItem(entry('shift')),
      entryItem(pause),
      correction({ note: 'No wash' }),
      correction({ kind: 'break', targetId: pause.id, note: 'Shorter' }),
      startedVisit('a1', { deviceId: randomUUID(), note: 'Asleep' }),
      correction({ targetId: 'a2', note: 'Goes with its visit' }),
    );
    await anna.post('/outbox', signedVisit('a1'));
    const staying = (await rows(office, 'open')).filter((row) => !row.includes(';a2;'));
    for (const reason of ['correction', 'conflict', 'refused']) {
      expect(staying.join()).toContain(`;${reason};a1;`);
    }
    const { counts } = await surveyPurge(db.query, SCOPE);
    expect(counts).toMatchObject({ corrections: 1, conflicts: 0, 'refused items': 0 });
    await purgeBefore(db, SCOPE);
    expect(await rows(office, 'open')).toEqual(staying);
  });

  test('for an unread visit', async () => {
    const { db, office } = await afterSending(
      signedVisit('a1'),
      signedVisit('a2', during('08:00', '08:25')),
    );
    const { cursor } = await office.read('/office/feed?limit=1');
    await office.read(`/office/feed?after=${cursor}`);
    await purgeBefore(db, SCOPE);
    expect(await rows(office, 'days')).toEqual([expect.stringMatching(/;50;0$/)]);
  });

  test('and so does every other on which one of its visits was worked on', async () => {
    const days = ['2027-01-02', '2027-01-04', TODAY];
    const timeEntries = days.map((day) => period('assignment', '06:00', '06:10', day));
    const { db } = await afterSending(
      startedVisit('a1'),
      extra('resumed', { timeEntries, actualStart: at('06:00', days[0]), actualEnd: at('06:10') }),
      extra('beside', during('07:00', '07:25', days[1])),
      extra('between', during('07:00', '07:25', YESTERDAY)),
    );
    await purgeBefore(db, SCOPE);
    expect(await idsIn(db, 'assignmentRecords', 'assignmentId')).toEqual([
      'a1',
      'beside',
      'resumed',
    ]);
  });

  test('without the day before, whose last visit only ended after midnight', async () => {
    const { db } = await afterSending(
      startedVisit('a1'),
      extra('late', { actualStart: at('23:50', YESTERDAY), actualEnd: at('00:15') }),
    );
    await purgeBefore(db, SCOPE);
    expect(await idsIn(db, 'assignmentRecords', 'assignmentId')).toEqual(['a1']);
  });
});

test('keeps the visits of a night tour that lie in the named day', async () => {
  const window = { plannedStart: at('02:00', TOMORROW), plannedEnd: at('02:30', TOMORROW) };
  const { db } = await startGateway({
    ...PLAN,
    assignments: [assignment('a1'), assignment('night', window)],
  });
  await purgeBefore(db, SCOPE);
  expect(await idsIn(db, 'assignments')).toEqual(['night']);
});

test("takes a leaver's unfinished work only when told to, and nobody else's", async () => {
  const { db, office, signIn } = await afterSending(
    startedVisit('a1'),
    entryItem(entry('shift')),
    entryItem(entry('break', { start: at('08:00'), end: at('08:20') })),
  );
  const ben = await signIn('ben');
  const shift = entry('shift', { employeeId: 'ben' });
  await ben.send('/outbox', entryItem(shift));
  await ben.send('/outbox', startedVisit('extra', { ...COPY, employeeId: 'ben' }));
  await office.send('/office/import', { employees: [employee('anna', { active: false })] });
  await purgeBefore(db, SCOPE);
  expect(await idsIn(db, 'assignmentRecords', 'assignmentId')).toEqual(['a1', 'extra']);

  const scope = { ...SCOPE, includeLeavers: true };
  expect((await surveyPurge(db.query, scope)).kept).toEqual({
    'unfinished visits': ['extra'],
    'open time entries': [`shift of ben on ${TODAY}`],
  });
  await purgeBefore(db, scope);
  for (const table of ['assignmentRecords', 'timeEntries', 'feedEvents']) {
    expect(new Set(await idsIn(db, table, 'employeeId'))).toEqual(new Set(['ben']));
  }
});

test('takes a correction by the day on which it arrived', async () => {
  const { db, clock, signIn } = await afterSending(correction({ note: 'In time' }));
  const late = correction({ note: 'A day later' });
  clock.now = toMillis(at('09:00', TOMORROW));
  await (await signIn('anna')).send('/outbox', late);
  expect((await surveyPurge(db.query, SCOPE)).counts).toMatchObject({ corrections: 1 });
  await purgeBefore(db, SCOPE);
  expect(await idsIn(db, 'corrections')).toEqual([late.entityId]);
});

test('spares a visit that is signed or planned anew while it runs', async () => {
  const { db, anna, office } = await afterSending();
  const write = jest.fn(db.write).mockImplementationOnce(async (orgId, work) => {
    await anna.send('/outbox', signedVisit('a1'));
    await office.send('/office/import', { ...TWO_DAYS, assignments: [assignment('a2', tomorrow)] });
    return db.write(orgId, work);
  });
  await purgeBefore({ ...db, write }, SCOPE);
  expect(await idsIn(db, 'assignments')).toEqual(['a1', 'a2']);
});

describe('afterwards', () => {
  test('nothing that a phone sends again is billed or counted again', async () => {
    const extra = signedVisit('extra', {
      ...COPY,
      actualStart: at('08:00'),
      actualEnd: at('08:25'),
    });
    const items = [
      signedVisit('a1'),
      extra,
      entryItem(entry('shift', { end: at('08:30') })),
      doneTask('k1'),
    ];
    const { db, anna, feed } = await afterSending(...items);
    for (let round = 0; round < 2; round++) {
      await db.write('north', (tx) =>
        tx.updateTable('organisations').set({ feedReadPosition: null }).execute(),
      );
      await purgeBefore(db, SCOPE);
      for (const item of items) await anna.send('/outbox', item);
      expect(await feed()).toEqual([]);

      for (const item of items) await anna.send('/outbox', { ...item, id: randomUUID() });
      expect((await feed()).filter(({ billable }) => billable)).toEqual([]);
      expect(await idsIn(db, 'timeEntries')).toEqual([]);
    }
  });

  test('a later change to an entry or task reaches the office, and counts nowhere', async () => {
    const shift = entry('shift', { end: at('08:30') });
    const { db, anna, office, feed } = await afterSending(entryItem(shift), doneTask('k1'));
    await purgeBefore(db, SCOPE);
    const items = [entryItem({ ...shift, note: 'Flat tyre' }), doneTask('k1', { comment: 'Late' })];
    await anna.send('/outbox/batch', { items });
    expect(await feed()).toMatchObject(
      items.map(({ entity, payload }) => ({ type: 'conflict', data: { entity, payload } })),
    );
    expect((await rows(office, 'open')).join()).toContain('Flat tyre');
    expect(await rows(office, 'days')).toEqual([]);
  });

  test('a resent plan brings back no tour, no visit and no task, and says so', async () => {
    const { db, anna, office } = await afterSending(signedVisit('a1'), doneTask('k1'));
    await purgeBefore(db, SCOPE);
    expect((await office.send('/office/import', PLAN)).warnings).toMatchObject([
      { path: 'assignments', message: expect.stringMatching(/purged.*: 2/) },
      { id: 'k1', message: expect.stringContaining('purged') },
    ]);
    expect(await anna.read('/tasks')).toEqual([]);
    expect(await idsIn(db, 'tours')).toEqual([]);
    expect((await office.get('/office/export/open.csv')).text).not.toContain('never_started');
  });

  test('a late signed visit that was never billed is billed', async () => {
    const { db, anna, feed } = await afterSending();
    await purgeBefore(db, SCOPE);
    await anna.send('/outbox', signedVisit('a1', COPY));
    expect(await feed()).toMatchObject([{ entityId: 'a1', clientId: 'c1', billable: true }]);
  });

  test('so is one without its copy, with the wording of the catalogue', async () => {
    const { db, anna, office } = await afterSending();
    await purgeBefore(db, SCOPE);
    await anna.send('/outbox', signedVisit('a1'));
    expect(await rows(office, 'services')).toEqual([
      expect.stringContaining(';wash;Ganzwaschung;1;flat;'),
    ]);
  });

  test('a visit can be planned for a time ahead, unless it was billed', async () => {
    const { db, office } = await afterSending(signedVisit('a1'));
    await purgeBefore(db, SCOPE);
    const assignments = [assignment('a1', tomorrow), assignment('a2', tomorrow)];
    const { warnings } = await office.send('/office/import', { ...TWO_DAYS, assignments });
    expect(warnings).toMatchObject([{ id: 'a1', message: expect.stringContaining('new id') }]);
    expect(await idsIn(db, 'assignments')).toEqual(['a2']);
  });

  test('no table holds a name, a note or a signature', async () => {
    const { db } = await afterSending(
      signedVisit('a1'),
      startedVisit('a1', { deviceId: randomUUID(), note: 'Erna sleeps' }),
      signedVisit('extra', COPY),
      doneTask('k1', { comment: 'For Erna' }),
      correction({ note: 'Erna had no wash' }),
    );
    expect((await surveyPurge(db.query, SCOPE)).counts).toMatchObject({
      conflicts: 1,
    });
    await purgeBefore(db, SCOPE);
    for (const { name } of await db.query.introspection.getTables()) {
      const rows = await db.query.selectFrom(name).selectAll().execute();
      expect(JSON.stringify({ [name]: rows })).not.toMatch(
        /Erna|Lindenweg|Diabetic|neighbour|<svg/,
      );
    }
  });
});

test('goes on past one batch', async () => {
  const assignments = Array.from({ length: 2001 }, (_, index) => assignment(`x${index}`));
  const { db } = await startGateway({ ...PLAN, assignments });
  await purgeBefore(db, SCOPE);
  expect(await db.query.selectFrom('assignments').select('id').execute()).toEqual([]);
});

(ON_POSTGRES ? test.skip : test)("leaves no deleted text in SQLite's files", async () => {
  const { db, environment, office, clock } = await afterTwoDays();
  clock.now = toMillis(at('09:00'));
  // Rows that moved or changed before the purge must not have left copies behind.
  const more = Array.from({ length: 500 }, (_, index) => ({ ...PLAN.clients[0], id: `x${index}` }));
  await office.send('/office/import', { clients: more });
  await purgeBefore(db, SCOPE);
  const files = readdirSync(environment.DATA_DIR).map((name) => join(environment.DATA_DIR, name));
  const bytes = Buffer.concat(files.map((file) => readFileSync(file)));
  expect([bytes.includes('Am Markt 1'), bytes.includes('Lindenweg 3')]).toEqual([true, false]);
});

test('names an unknown organisation', async () => {
  const { db } = await startGateway();
  await expect(surveyPurge(db.query, { ...SCOPE, orgId: 'west' })).rejects.toThrow(
    'no organisation "west"',
  );
});
