import { assignment, at, employee, PLAN, refusal, startGateway, TODAY, tour } from '../../testing';

let gateway;
beforeEach(async () => {
  gateway = await startGateway();
});

const post = (plan) => gateway.office.post('/office/import', plan);
const pathsOf = ({ body }) => body.error.details.map(({ path }) => path);

describe('a plan as back offices really write it', () => {
  it('means the same as a clean one', async () => {
    const clean = {
      employees: [employee('7', { username: 'eva', team: 'south' })],
      catalogue: [{ code: '31', label: 'Hilfe', unit: 'minutes', maxQuantity: 90 }],
      tours: [tour('t2', { ownerEmployeeId: '7' })],
      assignments: [
        assignment('1001', {
          tourId: null,
          notes: null,
          plannedServices: [{ code: '31', quantity: 12.5 }],
        }),
      ],
      tasks: [{ id: '5', employeeId: '7', title: 'Call', priority: 'high' }],
    };
    const untidy = {
      employees: [
        employee('7', { id: 7, username: ' Eva ', email: '', team: 'South ', active: 'TRUE' }),
      ],
      catalogue: [
        null,
        { code: 31, label: ' Hilfe', unit: 'Minutes', maxQuantity: '90', active: 1 },
      ],
      tours: [
        tour('t2', { id: 't2 ', date: '06.01.2027', ownerEmployeeId: 7 }),
        { id: '', name: null },
      ],
      assignments: Array(2).fill(
        assignment(1001, {
          tourId: ' ',
          notes: '',
          cancelled: 0,
          plannedStart: '2027-01-06 07:00+0100',
          plannedEnd: '2027-01-06t06:30:00.0000000z',
          plannedServices: [{ code: ' 31', quantity: '12,5' }],
          ledger: 4711,
        }),
      ),
      tasks: [{ id: 5, employeeId: 7, title: 'Call', dueAt: '', priority: 'HIGH' }],
      threads: null,
    };
    await gateway.office.send('/office/import', clean);
    const reply = await gateway.office.send(
      '/office/import',
      `\ufeff${JSON.stringify(untidy)}\r\n`,
    );
    for (const list of Object.keys(clean))
      expect(reply[list]).toEqual({ created: 0, changed: 0, unchanged: 1 });
  });

  it('has local times where it names no offset, and is told of an unknown field', async () => {
    const local = { plannedStart: '03.07.2027 7:15', plannedEnd: '2027-07-03T07:40', note: 'Key' };
    const { body } = await post({
      assignments: ['b', 'c'].map((id) => assignment(id, { ...local, tourId: null })),
    });
    expect(body.warnings).toEqual([
      {
        path: 'assignments.0.note',
        message: '"note" is no field, and was ignored. Did you mean "notes"?',
      },
    ]);
    expect(await gateway.office.read('/office/assignments/b')).toMatchObject({
      plannedStart: '2027-07-03T05:15:00.000Z',
      plannedEnd: '2027-07-03T05:40:00.000Z',
    });
  });

  it('may swap two usernames, and reuse that of a leaver', async () => {
    const employees = [
      employee('anna', { username: 'ben' }),
      employee('ben', { username: 'anna' }),
      employee('cem', { active: false }),
      employee('cem2', { username: 'cem' }),
    ];
    await gateway.office.send('/office/import', { employees });
    expect(await (await gateway.signIn('ben')).read('/tasks')).toMatchObject([
      { employeeId: 'anna' },
    ]);
    expect(await (await gateway.signIn('cem')).read('/tasks')).toEqual([]);
  });

  it('may resend an old assignment after the maximum of its service fell', async () => {
    const assignments = [assignment('a1', { plannedServices: [{ code: 'care', quantity: 120 }] })];
    await gateway.office.send('/office/import', { assignments });
    expect(
      (await post({ assignments, catalogue: [{ ...PLAN.catalogue[1], maxQuantity: 60 }] })).status,
    ).toBe(200);
  });

  it('may be larger than one statement can hold', async () => {
    const assignments = Array.from({ length: 2500 }, (_, n) => assignment(`bulk${n}`));
    expect((await post({ assignments })).body.assignments.created).toBe(2500);
    expect((await post({ assignments })).body.assignments.unchanged).toBe(2500);
  });
});

describe('a faulty plan', () => {
  it('has every faulty path named at once, and changes nothing', async () => {
    const reply = await post({
      clients: [{ id: 'c2', displayName: 'No address' }],
      tours: [tour('t1', { name: 'Renamed' })],
      assignments: [
        assignment('b0', { clientId: 'c2' }),
        assignment('b1', {
          clientId: 'c9',
          tourId: 't9',
          ownerEmployeeId: 'e9',
          plannedServices: [{ code: 's9', quantity: 1 }],
        }),
        assignment('b2', { plannedStart: 'tomorrow' }),
        'b3',
      ],
      tasks: [{ id: 'k2', employeeId: 'e9', title: 'Call' }],
      threads: [{ id: 'x', title: 'X', memberIds: ['anna', 'e9'] }],
    });
    expect(reply.status).toBe(400);
    expect(pathsOf(reply).sort()).toEqual([
      'assignments.1.clientId',
      'assignments.1.ownerEmployeeId',
      'assignments.1.plannedServices.0.code',
      'assignments.1.tourId',
      'assignments.2.plannedStart',
      'assignments.3',
      'clients.0.addressText',
      'tasks.0.employeeId',
      'threads.0.memberIds.1',
    ]);
    const anna = await gateway.signIn('anna');
    expect((await anna.read(`/tours?date=${TODAY}`)).tours).toMatchObject([
      { name: 'Tour t1', assignmentIds: ['a1', 'a2'] },
    ]);
  });

  const services = (...quantities) => ({
    plannedServices: quantities.map((quantity) => ({ code: 'care', quantity })),
  });
  it.each([
    [
      'assignments.0.plannedStart',
      'does not exist in Europe/Berlin',
      [assignment('b', { plannedStart: '2027-03-28T02:30:00' })],
    ],
    [
      'assignments.0.plannedStart',
      'Add +02:00 for the first, or +01:00',
      [assignment('b', { plannedStart: '2027-10-31 02:30' })],
    ],
    ['assignments.0.plannedEnd', 'after the start', [assignment('b', { plannedEnd: at('07:00') })]],
    [
      'assignments.0.plannedServices.0.quantity',
      'expected number',
      [assignment('b', services('1,000'))],
    ],
    ['assignments.0.plannedServices.0.quantity', 'at most 120', [assignment('b', services(121))]],
    ['assignments.0.plannedServices.1.code', 'planned twice', [assignment('b', services(5, 5))]],
    ['assignments.0.notes', '4000', [assignment('b', { notes: 'x'.repeat(4001) })]],
    ['assignments.0.id', 'expected string', [assignment(2 ** 60)]],
    [
      'assignments.1.id',
      'An earlier item has this id',
      [assignment('b'), assignment('b', { notes: 'Other' })],
    ],
    ['assignments', 'expected array', assignment('b')],
    ['tours.0.date', 'date that exists', [tour('t', { date: '30.02.2027' })]],
    ['employees.0.password', '10 characters', [employee('eva', { password: 'short' })]],
    [
      'employees.0.username',
      '"anna" signs in',
      [employee('eva', { username: 'ANNA@example.org' })],
    ],
    ['employees.0.displayName', 'required', [employee('eva', { displayName: ' ' })]],
  ])('is told at %s: %s', async (path, cause, items) => {
    const { body } = await post({ [path.split('.')[0]]: items });
    expect(body.error.details).toMatchObject([{ path, message: expect.stringContaining(cause) }]);
    expect(body.error.message).toContain(path);
  });

  it.each([
    [120_001, '120,000 items'],
    [6_000_000, '2,500,000 values'],
  ])('is refused at once with %d items', async (count, limit) => {
    expect(await post(`{"clients":[${'{},'.repeat(count - 1)}{}]}`)).toMatchObject(
      refusal(413, 'too_large', { message: expect.stringContaining(limit) }),
    );
  });

  it('is refused at once above 20 MB', async () => {
    expect(await post(' '.repeat(20 * 1024 * 1024 + 1))).toMatchObject(
      refusal(413, 'too_large', { message: expect.stringContaining('20 MB') }),
    );
  });
});
