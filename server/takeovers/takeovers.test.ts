import {
  assignment,
  at,
  employee,
  missedVisit,
  openChat,
  PLAN,
  refusal,
  signedVisit,
  startedVisit,
  startGateway,
  secondProcess,
  takeover,
  TODAY,
  TOMORROW,
  tour,
} from '../testing';

const CONFLICT = refusal(409, 'takeover_conflict', { message: 'Already taken over or changed' });

let gateway, anna, ben;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
  ben = await gateway.signIn('ben');
});

const dayOf = (carer) => carer.read(`/tours?date=${TODAY}`);
const replan = (plan) => gateway.office.send('/office/import', plan);
const on = (date) =>
  assignment(date, {
    tourId: null,
    plannedStart: at('07:00', date),
    plannedEnd: at('08:00', date),
  });
async function offered(carer = ben) {
  const { tours, assignments } = await carer.read('/takeovers/open');
  return [...tours, ...assignments].map(({ id }) => id);
}

describe('the list', () => {
  it("names owner, client and address, and nobody's notes", async () => {
    const { body, text } = await ben.get('/takeovers/open');
    expect(body.tours).toEqual([
      { ...tour('t1'), version: 1, ownerName: 'ANNA', begun: false, assignmentIds: ['a1', 'a2'] },
    ]);
    expect(body.assignments[0]).toMatchObject({
      id: 'a1',
      ownerName: 'ANNA',
      tourName: 'Tour t1',
      clientName: 'Erna Müller',
      addressText: 'Lindenweg 3',
    });
    expect(text).not.toMatch(/Diabetic|neighbour/);
  });

  it("has the team's planned items of today and tomorrow, also a leaver's", async () => {
    await replan({
      employees: [employee('anna', { active: false })],
      assignments: [
        on('2027-01-05'),
        on(TOMORROW),
        on('2027-01-08'),
        assignment('a2', { cancelled: true }),
      ],
    });
    expect(await offered()).toEqual(['t1', 'a1', TOMORROW]);
  });

  it('is empty for the owner and for another team', async () => {
    expect([await offered(anna), await offered(await gateway.signIn('dora'))]).toEqual([[], []]);
  });

  it('leaves a tour out while one of its assignments is in progress', async () => {
    await anna.send('/outbox', startedVisit('a1'));
    expect(await offered()).toEqual(['a2']);
  });

  it("says that a tour was begun, and counts neither done work nor a third carer's", async () => {
    await replan({ assignments: [assignment('cems', { ownerEmployeeId: 'cem' })] });
    await anna.send('/outbox', signedVisit('a1'));
    expect(await ben.read('/takeovers/open')).toMatchObject({
      tours: [{ begun: true, assignmentIds: ['a2'] }],
      assignments: [
        { id: 'cems', ownerName: 'CEM' },
        { id: 'a2', ownerName: 'ANNA' },
      ],
    });
  });
});

it.each([
  ['running', startedVisit('cems', { employeeId: 'cem' })],
  ['signed', signedVisit('cems', { employeeId: 'cem' })],
  ['missed', missedVisit('cems')],
])("a third carer's %s visit neither begins a tour nor holds it back", async (_, visit) => {
  await replan({ assignments: [assignment('cems', { ownerEmployeeId: 'cem' })] });
  await (await gateway.signIn('cem')).send('/outbox', visit);
  const { tours } = await ben.read('/takeovers/open');
  expect(tours).toMatchObject([{ begun: false, assignmentIds: ['a1', 'a2'] }]);
  await ben.send('/takeovers', takeover('tour', 't1', { version: tours[0].version }));
  expect((await dayOf(ben)).tours).toMatchObject([{ assignmentIds: ['a1', 'a2'] }]);
});

describe("last evening's tour", () => {
  const benAt = (time) => {
    gateway.clock.now = Date.parse(at(time, TOMORROW));
    return gateway.signIn('ben');
  };
  beforeEach(() => {
    const night = { plannedStart: at('02:00', TOMORROW), plannedEnd: at('02:30', TOMORROW) };
    return replan({ assignments: [assignment('a2', night)] });
  });

  it('can be taken after midnight, with the visits that are still due', async () => {
    ben = await benAt('00:30');
    expect(await offered()).toEqual(['t1', 'a2']);
    await ben.send('/takeovers', takeover('tour', 't1'));
    expect(await gateway.feed()).toMatchObject([{ data: { assignmentIds: ['a2'] } }]);
  });

  it('is neither listed nor given once the night is over', async () => {
    ben = await benAt('09:00');
    expect(await offered()).toEqual([]);
    expect(await ben.post('/takeovers', takeover('tour', 't1'))).toMatchObject(CONFLICT);
  });
});

describe('taking over', () => {
  it('an assignment takes it out of its tour, and tells the office', async () => {
    const { version, ...request } = takeover('assignment', 'a1');
    const accepted = {
      ...request,
      toEmployeeId: 'ben',
      requestedAt: at('09:00'),
      status: 'accepted',
    };
    expect(await ben.send('/takeovers', { ...request, version })).toEqual(accepted);
    expect(await dayOf(ben)).toMatchObject({
      tours: [],
      assignments: [{ id: 'a1', ownerEmployeeId: 'ben', version: 2 }],
    });
    expect((await dayOf(anna)).tours).toMatchObject([{ assignmentIds: ['a2'], version: 2 }]);
    expect(await gateway.feed()).toMatchObject([
      { type: 'takeover', employeeId: 'ben', data: { ...accepted, assignmentIds: ['a1'] } },
    ]);
  });

  it('a tour moves its planned assignments and leaves the others with their carer', async () => {
    await replan({
      assignments: [assignment('a3'), assignment('doras', { ownerEmployeeId: 'dora' })],
    });
    await anna.send('/outbox', signedVisit('a1'));
    await anna.send('/outbox', startedVisit('a3', { status: 'paused' }));
    await ben.send('/takeovers', takeover('tour', 't1', { version: 2 }));
    expect((await dayOf(ben)).tours).toMatchObject([
      { ownerEmployeeId: 'ben', assignmentIds: ['a2'] },
    ]);
    expect((await dayOf(anna)).tours).toMatchObject([
      { ownerEmployeeId: 'ben', assignmentIds: ['a1', 'a3'] },
    ]);
  });

  it('is refused for started work and its tour, but not for the rest of that tour', async () => {
    await anna.send('/outbox', startedVisit('a1'));
    expect(
      await ben.post('/takeovers', takeover('assignment', 'a1', { version: 2 })),
    ).toMatchObject(CONFLICT);
    expect(await ben.post('/takeovers', takeover('tour', 't1'))).toMatchObject(CONFLICT);
    expect((await ben.post('/takeovers', takeover('assignment', 'a2'))).status).toBe(200);
  });

  it('is refused for a version that the office has changed since, and for oneself', async () => {
    await replan({ assignments: [assignment('a1', { plannedEnd: at('07:45') })] });
    expect(await ben.post('/takeovers', takeover('assignment', 'a1'))).toMatchObject(CONFLICT);
    expect(await anna.post('/takeovers', takeover('assignment', 'a2'))).toMatchObject(CONFLICT);
    expect(await gateway.feed()).toEqual([]);
  });

  it.each(['2027-01-04', '2027-01-08', '2027-02-06'])(
    'is refused for %s, which the list does not show',
    async (date) => {
      await replan({ assignments: [on(date)] });
      expect(await ben.post('/takeovers', takeover('assignment', date))).toMatchObject(CONFLICT);
      expect((await ben.get(`/assignments/${date}`)).status).toBe(404);
    },
  );

  it('is told at once to the former owner and the new one, and to nobody else', async () => {
    const other = await secondProcess(gateway);
    const annas = await openChat(other, anna.token);
    const bens = await openChat(other, ben.token);
    const cems = await openChat(other, (await other.signIn('cem')).token);
    await ben.send('/takeovers', takeover('assignment', 'a1'));
    expect(await annas.receive(1)).toEqual([{ type: 'plan' }]);
    expect(await bens.receive(1)).toEqual([{ type: 'plan' }]);
    cems.send('{');
    expect(await cems.receive(1)).toMatchObject([{ type: 'error' }]);
  });

  it('leaves a visit that did not take place with its carer', async () => {
    await anna.send('/outbox', missedVisit('a1'));
    expect(await offered()).toEqual(['t1', 'a2']);
    const { version } = await anna.read('/assignments/a1');
    expect(await ben.post('/takeovers', takeover('assignment', 'a1', { version }))).toMatchObject(
      CONFLICT,
    );
    await ben.send('/takeovers', takeover('tour', 't1'));
    expect((await dayOf(ben)).tours).toMatchObject([{ assignmentIds: ['a2'] }]);
  });

  it('is refused across teams, whoever is named as the owner', async () => {
    const dora = await gateway.signIn('dora');
    expect((await dora.post('/takeovers', takeover('tour', 't1'))).status).toBe(404);
    expect(
      (await dora.post('/takeovers', takeover('tour', 't1', { fromEmployeeId: 'dora' }))).status,
    ).toBe(409);
    expect((await dayOf(dora)).assignments).toEqual([]);
  });

  it('gives the true result again when the reply was lost', async () => {
    const request = takeover('tour', 't1');
    const first = await ben.send('/takeovers', request);
    gateway.clock.now += 1000;
    expect(await ben.send('/takeovers', request)).toEqual(first);
    expect(await (await gateway.signIn('cem')).post('/takeovers', request)).toMatchObject(
      refusal(409, 'id_reused'),
    );
    expect(await gateway.feed()).toHaveLength(1);
  });

  it('can be looked up by its taker alone, which takes nothing over', async () => {
    const request = takeover('tour', 't1');
    const url = `/takeovers/${request.id}`;
    expect((await ben.get(url)).status).toBe(404);
    const accepted = await ben.send('/takeovers', request);
    expect(await ben.read(url)).toEqual(accepted);
    expect((await anna.get(url)).status).toBe(404);
  });

  it('still accepts what the former owner recorded without signal', async () => {
    await ben.send('/takeovers', takeover('tour', 't1'));
    await anna.send('/outbox', signedVisit('a1'));
    expect((await gateway.feed())[1]).toMatchObject({ flags: ['reassigned'], billable: true });
  });
});

describe('of 20 carers who ask two processes at once, exactly one wins', () => {
  it.each([
    ['an assignment', () => takeover('assignment', 'a1')],
    ['a tour', () => takeover('tour', 't1')],
    [
      'a tour against its assignment',
      (n) => (n % 2 ? takeover('tour', 't1') : takeover('assignment', 'a1')),
    ],
    [
      'an assignment against its tour',
      (n) => (n % 2 ? takeover('assignment', 'a1') : takeover('tour', 't1')),
    ],
  ])('%s', async (_name, requestOf) => {
    const names = Array.from({ length: 20 }, (_, n) => `rival${n}`);
    await replan({ ...PLAN, employees: names.map((name) => employee(name)) });
    const second = await secondProcess(gateway);
    const rivals = [];
    for (const [n, name] of names.entries())
      rivals.push(await (n % 4 < 2 ? gateway : second).signIn(name));

    const replies = await Promise.all(
      rivals.map((rival, n) => rival.post('/takeovers', requestOf(n))),
    );
    const [winner, ...losers] = replies.sort((a, b) => a.status - b.status);
    expect(losers).toMatchObject(Array(19).fill(CONFLICT));
    expect((await gateway.office.read('/office/assignments/a1')).ownerEmployeeId).toBe(
      winner.body.toEmployeeId,
    );
    expect(await gateway.feed()).toHaveLength(1);
  });
});
