import { randomUUID } from 'node:crypto';
import {
  assignment,
  asStored,
  at,
  COPY,
  missedVisit,
  PLAN,
  refusal,
  service,
  signedVisit,
  startedVisit,
  startGateway,
  takeover,
  TODAY,
  TOMORROW,
  undoneVisit,
} from '../testing';

const OTTO = {
  id: 'c2',
  displayName: 'Otto Other',
  addressText: 'Am Markt 1',
  careNotes: 'Secret',
};
const LATER = '2027-01-27';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway({ ...PLAN, clients: [...PLAN.clients, OTTO] });
  anna = await gateway.signIn('anna');
});

const send = (item) => anna.send('/outbox', item);
const plan = (lists) => gateway.office.send('/office/import', lists);
const replan = (fields, id = 'a1') => plan({ assignments: [assignment(id, fields)] });
const relabel = (fields) => plan({ catalogue: [{ ...PLAN.catalogue[0], ...fields }] });
const stored = async (id = 'a1') =>
  (await gateway.office.read(`/office/assignments/${id}`)).records[0];
const row = () => gateway.db.query.selectFrom('assignmentRecords').selectAll().executeTakeFirst();
const day = (date = TODAY) => anna.read(`/tours?date=${date}`);

describe('a record with its copy', () => {
  it('stays with the client who signed while the plan got another', async () => {
    await replan({ clientId: 'c2' });
    await send(signedVisit('a1', COPY));
    expect(await gateway.feed()).toMatchObject([
      { clientId: 'c1', data: COPY, flags: ['client_changed'], billable: true },
    ]);
  });

  it('is billed under the day on which it was done, though the plan moved on', async () => {
    await replan({
      tourId: null,
      plannedStart: at('07:00', LATER),
      plannedEnd: at('07:30', LATER),
    });
    await send(signedVisit('a1', COPY));
    expect(await row()).toMatchObject({ day: TODAY, flags: '["moved"]' });
  });

  it("gets the client's id and the wording that its phone did not know", async () => {
    const planned = { ...COPY.planned, services: [{ code: 'wash', quantity: 1 }] };
    const visit = signedVisit('a1', { client: { displayName: 'Erna Müller' }, planned });
    await send(visit);
    expect(await stored()).toMatchObject({ payload: asStored(visit), flags: [] });
  });

  it('changes nothing when it follows the same state without the copy', async () => {
    const visit = signedVisit('a1');
    await send(visit);
    await send({ ...visit, id: randomUUID(), payload: { ...visit.payload, ...COPY } });
    expect(await gateway.feed()).toHaveLength(1);
  });
});

describe('a record without a copy', () => {
  it('stays as it arrived, and is flagged for as long as the plan differs', async () => {
    const visit = signedVisit('a1');
    await send(visit);
    await relabel({ label: 'Something else', unit: 'count' });
    await plan({ employees: [{ ...PLAN.employees[0], displayName: 'Renamed' }] });
    expect((await replan({ clientId: 'c2' })).warnings).toMatchObject([{ id: 'a1' }]);
    await replan({});
    expect((await stored()).payload).toEqual(asStored(visit));
    const events = await gateway.feed();
    expect(events.map(({ itemId, billable, flags }) => [itemId, billable, flags])).toEqual([
      [visit.id, true, []],
      [undefined, undefined, ['client_changed']],
      [undefined, undefined, []],
    ]);
    expect(events.map(({ data }) => data)).toEqual(Array(3).fill(asStored(visit)));
  });

  it('keeps its client from Start', async () => {
    await send(startedVisit('a1'));
    await replan({ clientId: 'c2' });
    await send(signedVisit('a1'));
    expect(await stored()).toMatchObject({ payload: COPY, flags: ['client_changed'] });
  });

  it('follows the plan until End, and names what it left out', async () => {
    await send(startedVisit('a1'));
    await replan({ plannedServices: [{ code: 'care', quantity: 10 }] });
    await send(
      startedVisit('a1', { status: 'ended', actualEnd: at('07:25'), services: [service('a1')] }),
    );
    await replan({});
    await relabel({ label: 'Too late' });
    await send(signedVisit('a1'));
    expect((await stored()).payload).toMatchObject({
      planned: { services: [{ code: 'care', label: 'Betreuung', unit: 'minutes' }] },
      services: [{ label: 'Ganzwaschung' }],
      omitted: [{ code: 'care' }],
    });
  });
});

describe('a visit that the plan lacks', () => {
  const id = randomUUID();
  const extra = { client: { id: 'c2', displayName: 'As typed' } };

  it("is billable and flagged, and opens nothing of the client's", async () => {
    await send(signedVisit(id, extra));
    expect(await stored(id)).toMatchObject({ billable: true, flags: ['not_in_plan'] });
    const seen = [await day(), await anna.read(`/assignments/${id}`)];
    expect(seen[0].assignments).toContainEqual(seen[1]);
    expect(seen[1]).toMatchObject({ date: TODAY, status: 'transmitted', client: extra.client });
    expect(JSON.stringify(seen)).not.toMatch(/Otto|Markt|Secret/);
  });

  it('leaves nothing once it is discarded, also if its start comes last', async () => {
    const [late, start, discard] = [
      startedVisit(id, extra),
      startedVisit(id, extra),
      undoneVisit(id),
    ];
    for (const item of [start, discard, late]) await send(item);
    expect((await gateway.feed()).at(-1)).toMatchObject({ data: { status: 'planned' }, flags: [] });
    expect((await gateway.office.get(`/office/assignments/${id}`)).status).toBe(404);
    expect((await gateway.office.get('/office/export/open.csv')).text).not.toContain(id);
    expect(await day()).toMatchObject({
      assignments: [{ id: 'a1' }, { id: 'a2' }],
      unlistedRecords: [{ id, record: discard.payload }],
    });
  });

  it('is not mentioned if it was discarded before it was sent', async () => {
    await send(undoneVisit(id));
    expect(await gateway.feed()).toEqual([]);
  });

  it('loses its flag when the office plans it after all, and is not billed again', async () => {
    await send(signedVisit('a3', COPY));
    await replan({}, 'a3');
    expect(await gateway.office.read('/office/assignments/a3')).toMatchObject({
      status: 'transmitted',
      records: [{ flags: [] }],
    });
    expect((await gateway.feed()).map(({ billable }) => billable)).toEqual([true, undefined]);
  });

  it("is no way to record a colleague's assignment", async () => {
    const ben = await gateway.signIn('ben');
    expect(
      await ben.post('/outbox', signedVisit('a1', { ...COPY, employeeId: 'ben' })),
    ).toMatchObject(refusal(404, 'not_found'));
  });
});

describe('a visit that did not take place', () => {
  const isMissed = async () => {
    const planned = await gateway.db.query
      .selectFrom('assignments')
      .selectAll()
      .where('id', '=', 'a1')
      .executeTakeFirst();
    expect(planned.missed).toBe((await row()).missed);
    return planned.missed === 1;
  };
  beforeEach(() => send(missedVisit('a1')));

  it('is never billable, and does not move with its tour', async () => {
    await (await gateway.signIn('ben')).send('/takeovers', takeover('tour', 't1'));
    expect(await stored()).toMatchObject({ billable: false, flags: [] });
    expect((await day()).assignments).toMatchObject([{ id: 'a1', record: { missed: {} } }]);
    expect(await isMissed()).toBe(true);
  });

  it.each([
    ['a start', () => send(startedVisit('a1')), []],
    ['a new time', () => replan({ plannedStart: at('07:10') }), ['moved']],
    ['a new carer', () => replan({ ownerEmployeeId: 'ben' }), ['reassigned']],
  ])('is taken back by %s', async (_, change, flags) => {
    await change();
    expect([await isMissed(), (await gateway.feed()).at(1).flags]).toEqual([false, flags]);
  });

  it('cannot have services', async () => {
    expect(
      await anna.post('/outbox', missedVisit('a1', { services: [service('a1')] })),
    ).toMatchObject(refusal(422, 'missed_mismatch'));
  });
});

it('lets an ended visit be resumed and undone', async () => {
  const ended = { status: 'ended', actualEnd: at('07:25'), services: [service('a1', 'care')] };
  const progress = [];
  for (const item of [
    startedVisit('a1', ended),
    startedVisit('a1'),
    startedVisit('a1', ended),
    undoneVisit('a1'),
  ]) {
    await send(item);
    const { status, actualEnd, records } = await gateway.office.read('/office/assignments/a1');
    progress.push([status, actualEnd, records[0].payload.omitted]);
  }
  expect(progress.slice(1)).toEqual([
    ['in_progress', undefined, undefined],
    ['ended', at('07:25'), [{ code: 'wash' }]],
    ['planned', undefined, undefined],
  ]);
});

it("bills a night tour's visit under the day after, and lists it with its tour", async () => {
  const [start, end] = [at('02:00', TOMORROW), at('02:20', TOMORROW)];
  await replan({ plannedStart: start, plannedEnd: end });
  await send(signedVisit('a1', { actualStart: start, actualEnd: end }));
  expect(await row()).toMatchObject({ day: TOMORROW, tourDay: TODAY, flags: '[]' });
  expect((await day(TOMORROW)).assignments).toEqual([]);
});
