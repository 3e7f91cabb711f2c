import { randomUUID } from 'node:crypto';
import {
  assignment,
  at,
  COPY,
  correction,
  entry,
  entryItem,
  missedVisit,
  PLAN,
  service,
  signedVisit,
  startedVisit,
  TODAY,
  TOMORROW,
  undoneVisit,
} from '../../../testing';
import { period, rows, withAnna } from '../../../testing/exports';

const ONE_VISIT = { ...PLAN, assignments: [assignment('a1')] };

const cells = async (office, from, to, query?) =>
  (await rows(office, 'open', query)).map((row) => row.split(';').slice(from, to).join(';'));
/** From the reason to the detail. */
const findings = (office) => cells(office, 1, 6);
const reasons = (office, query?) => cells(office, 1, 2, query);

test('lists what the office must look at, and nothing that is still to come', async () => {
  const later = { plannedStart: at('11:00'), plannedEnd: at('11:30') };
  const more = [
    assignment('a3'),
    assignment('a4', { cancelled: true }),
    assignment('a5', later),
    assignment('a6', { cancelled: true }),
    assignment('a7'),
  ];
  const { office, anna, record } = await withAnna({
    ...PLAN,
    assignments: [...PLAN.assignments, ...more],
  });
  await anna.send('/outbox', startedVisit('a1'));
  await anna.send('/outbox', signedVisit('a4'));
  await anna.send(
    '/outbox',
    signedVisit('a7', { actualStart: at('07:30'), actualEnd: at('07:55') }),
  );
  await anna.post('/outbox', signedVisit('a3', { signature: { contentHash: '0'.repeat(64) } }));
  await record(entry('shift'));

  expect(await cells(office, 0, 6)).toEqual([
    '2027-01-06;never_started;a3;Erna Müller;P-anna;planned for 2027-01-06 07:00',
    '2027-01-06;never_started;a2;Erna Müller;P-anna;planned for 2027-01-06 08:00',
    '2027-01-06;unsigned;a1;Erna Müller;P-anna;in_progress',
    '2027-01-06;flagged;a4;Erna Müller;P-anna;cancelled',
    '2027-01-06;shift_open;;;P-anna;shift from 2027-01-06 07:00',
    expect.stringContaining('2027-01-06;refused;a3;Erna Müller;P-anna;hash_mismatch: '),
  ]);
});

test('names what was left out, noted, edited or not signed in a visit', async () => {
  const plannedServices = ['wash', 'care', 'meal'].map((code) => ({ code, quantity: 1 }));
  const { office, anna } = await withAnna({
    ...PLAN,
    catalogue: [...PLAN.catalogue, { code: 'meal', label: 'Essen', unit: 'flat', maxQuantity: 1 }],
    assignments: [assignment('a1', { plannedServices })],
  });
  const stretch = {
    ...period('assignment', '07:00', '07:25'),
    edited: true,
    capturedEnd: at('07:15'),
  };
  await anna.send(
    '/outbox',
    signedVisit('a1', {
      timeEntries: [stretch],
      client: { id: 'c1', displayName: 'Erna Müller' },
      planned: {
        date: TODAY,
        start: at('07:00'),
        end: at('07:30'),
        services: plannedServices.map((each) => ({
          ...each,
          label: each.code.toUpperCase(),
          unit: 'flat',
        })),
      },
      services: [service('a1', 'meal')],
      omitted: [{ code: 'wash', reason: 'client_declined' }, { code: 'care' }],
      note: 'Needs a new key',
      signature: { status: 'refused', signerRole: 'representative', strokesSvg: undefined },
    }),
  );

  expect(await findings(office)).toEqual([
    'no_signature;a1;Erna Müller;P-anna;refused: representative',
    'omitted;a1;Erna Müller;P-anna;WASH (wash): client_declined',
    'omitted;a1;Erna Müller;P-anna;CARE (care)',
    'note;a1;Erna Müller;P-anna;Needs a new key',
    'edited;a1;Erna Müller;P-anna;assignment: end 2027-01-06 07:25 in place of 2027-01-06 07:15',
    'outside_shift;a1;Erna Müller;P-anna;assignment from 2027-01-06 07:00 to 2027-01-06 07:25',
  ]);
});

test('names what was noted or edited in a shift, and a break that was too short', async () => {
  const { office, record } = await withAnna({ ...PLAN, assignments: [] });
  await record(
    {
      ...period('shift', '01:00', '08:00'),
      edited: true,
      capturedStart: at('01:10'),
      note: 'Flat tyre',
    },
    period('break', '04:00', '04:10'),
  );
  expect(await findings(office)).toEqual([
    'note;;;P-anna;shift from 2027-01-06 01:00: Flat tyre',
    'edited;;;P-anna;shift: start 2027-01-06 01:00 in place of 2027-01-06 01:10',
    'break_short;;;P-anna;shift from 2027-01-06 01:00: 10 min of break in 420 min',
  ]);
});

test('each finding goes when its cause does', async () => {
  const { office, anna } = await withAnna(ONE_VISIT);
  const shift = entry('shift', { start: at('01:00') });
  const steps = [
    [startedVisit('a1', { note: 'Wrong door?' }), ['unsigned', 'note', 'outside_shift']],
    [undoneVisit('a1'), ['never_started']],
    [
      signedVisit('a1', { signature: { contentHash: '0'.repeat(64) } }),
      ['never_started', 'refused'],
    ],
    [signedVisit('a1'), ['outside_shift']],
    [entryItem(shift), ['shift_open']],
    [entryItem({ ...shift, end: at('07:20') }), ['break_short', 'outside_shift']],
    [entryItem({ ...shift, end: at('07:25') }), ['break_short']],
    [entryItem(period('break', '04:00:50', '04:30:10')), []],
  ];
  for (const [item, expected] of steps) {
    await anna.post('/outbox', item);
    expect(await reasons(office)).toEqual(expected);
  }
});

test('shifts that would be paid twice are listed, until they no longer overlap', async () => {
  const { office, record } = await withAnna({ ...PLAN, assignments: [] });
  const first = period('shift', '05:00', '07:10');
  await record(first, period('shift', '07:00', '08:00'), period('shift', '08:00', '08:30'));
  expect(await findings(office)).toEqual([
    'flagged;;;P-anna;overlap: shift from 2027-01-06 05:00',
    'flagged;;;P-anna;overlap: shift from 2027-01-06 07:00',
  ]);
  await record({ ...first, end: at('07:00') });
  expect(await findings(office)).toEqual([]);
});

test.each(['1970-01-02', '2031-01-06'])(
  'a shift dated %s is listed once, also in the month of its arrival',
  async (day) => {
    const { office, record } = await withAnna({ ...PLAN, assignments: [] });
    await record(period('shift', '06:00', '08:00', day), period('break', '07:00', '07:10', day));
    const january = '?from=2027-01-01&to=2027-01-31';
    expect(await reasons(office, january)).toEqual(['flagged', 'flagged']);
    expect(await reasons(office)).toEqual(['flagged', 'flagged']);
    expect(await reasons(office, '?from=2027-02-01&to=2027-02-28')).toEqual([]);
  },
);

test('a missed visit is listed in place of a never started one, until it is planned anew', async () => {
  const { office, anna } = await withAnna(ONE_VISIT);
  await anna.send('/outbox', missedVisit('a1', { note: 'Rang twice' }));
  expect(await findings(office)).toEqual([
    'missed;a1;Erna Müller;P-anna;nobody_opened: Rang twice',
  ]);

  const anew = { plannedStart: at('11:00'), plannedEnd: at('11:30') };
  await office.send('/office/import', { assignments: [assignment('a1', anew)] });
  expect(await findings(office)).toEqual(['note;a1;Erna Müller;P-anna;Rang twice']);
});

test('the note on a missed visit is listed although the visit had gone to a colleague', async () => {
  const { office, anna } = await withAnna(ONE_VISIT);
  const bens = { ownerEmployeeId: 'ben', plannedStart: at('17:00'), plannedEnd: at('17:30') };
  await office.send('/office/import', { assignments: [assignment('a1', bens)] });
  await anna.send('/outbox', missedVisit('a1', { note: 'In hospital' }));
  expect(await findings(office)).toEqual(['note;a1;Erna Müller;P-anna;In hospital']);
});

test('a correction stands beside what is recorded', async () => {
  const { office, anna, record, clock } = await withAnna(ONE_VISIT);
  const shift = period('shift', '06:00', '08:30');
  await record(shift);
  await anna.send('/outbox', signedVisit('a1'));
  for (const asked of [
    { kind: 'shift', targetId: shift.id, end: at('07:45'), note: 'Forgot' },
    { kind: 'break', start: at('06:30'), end: at('06:45') },
    { kind: 'assignment', targetId: 'a1', note: 'No wash after all' },
  ]) {
    clock.now += 1;
    await anna.send('/outbox', correction({ targetId: undefined, ...asked }));
  }

  expect(await findings(office)).toEqual([
    'correction;;;P-anna;shift from 2027-01-06 06:00 to 2027-01-06 08:30: really to 2027-01-06 07:45: Forgot',
    'correction;;;P-anna;break not recorded: really from 2027-01-06 06:30 to 2027-01-06 06:45',
    'correction;a1;Erna Müller;P-anna;assignment from 2027-01-06 07:00 to 2027-01-06 07:25: No wash after all',
  ]);
});

test.each(['1970-01-02', '2031-01-06'])(
  "a correction dated %s is filed under its visit's day, or else under its arrival",
  async (date) => {
    const { office, signIn, clock } = await withAnna(ONE_VISIT);
    clock.now = Date.parse(at('09:00', TOMORROW));
    const items = [
      signedVisit('a1', { actualStart: at('07:00', date), actualEnd: at('07:25', date) }),
      correction({ date, note: 'No insulin' }),
      correction({ date, kind: 'shift', targetId: randomUUID(), note: 'Until nine' }),
    ];
    await (await signIn('anna')).send('/outbox/batch', { items });
    const january = await cells(office, 0, 2, '?from=2027-01-01&to=2027-01-31');
    expect(january.filter((row) => row.endsWith('correction'))).toEqual([
      `${TODAY};correction`,
      `${TOMORROW};correction`,
    ]);
  },
);

test('a correction is listed before its extra visit arrives, but not while that is discarded', async () => {
  const { office, anna, record } = await withAnna({ ...PLAN, assignments: [] });
  await record(period('shift', '06:00', '09:00'));
  const steps = [
    [correction({ targetId: 'extra', start: at('06:30') }), ['correction']],
    [undoneVisit('extra'), []],
    [signedVisit('extra', COPY), ['flagged', 'correction']],
  ];
  for (const [item, expected] of steps) {
    await anna.send('/outbox', item);
    expect(await reasons(office)).toEqual(expected);
  }
});

test('a correction stays when the start of a planned visit is undone', async () => {
  const { office, anna } = await withAnna(ONE_VISIT);
  await anna.send('/outbox/batch', { items: [correction({ note: 'Late' }), undoneVisit('a1')] });
  expect(await reasons(office)).toEqual(['never_started', 'correction']);
});

test("a conflict says what the carer's other phone has", async () => {
  const { office, anna, record, clock } = await withAnna(ONE_VISIT);
  const shift = period('shift', '06:00', '08:00');
  await record(shift);
  await anna.send('/outbox', signedVisit('a1'));
  const deviceId = randomUUID();
  const services = [service('a1', 'care', 15)];
  await anna.send('/outbox', startedVisit('a1', { deviceId, actualStart: at('06:50'), services }));
  clock.now += 1;
  await anna.send('/outbox', entryItem({ ...shift, end: at('08:45') }, { deviceId }));

  expect(await findings(office)).toEqual([
    'conflict;a1;Erna Müller;P-anna;another phone has in_progress, from 2027-01-06 06:50, Betreuung = 15',
    'conflict;;;P-anna;another phone has shift from 2027-01-06 06:00 to 2027-01-06 08:45',
  ]);
});

test.each([
  ['2027-01-06', ['never_started', 'outside_shift']],
  ['2027-01-06 08:30', ['never_started', 'outside_shift']],
  ['6.1.2027, 8:31', ['outside_shift']],
  ['2027-01-06T08:00:00Z', ['outside_shift']],
  ['2027-01-06T09:01+01:00', []],
  [TOMORROW, []],
])(
  'since %s goes by when the gateway learnt of it, not by when it happened',
  async (since, expected) => {
    const { office, anna } = await withAnna();
    await anna.send('/outbox', signedVisit('a1'));
    expect(await cells(office, 6, 7)).toEqual(['2027-01-06 08:30', '2027-01-06 09:00']);
    expect(await reasons(office, `?since=${encodeURIComponent(since)}`)).toEqual(expected);
  },
);

test("last_contact is the last request of that carer's phone, also one that only read", async () => {
  const assignments = [assignment('a1'), assignment('a2', { ownerEmployeeId: 'ben' })];
  const { office, anna, as, clock, db } = await withAnna({ ...PLAN, assignments });
  await anna.read('/tasks');
  clock.now = Date.parse(at('09:07'));
  await anna.read('/tasks');
  clock.now = Date.parse(at('09:09'));
  await as('unknown').get('/tasks');
  // Contacts are written behind the reply, and writes keep their order.
  await db.write('north', async () => {});

  expect(await cells(office, 7, 8)).toEqual(['2027-01-06 09:07', '']);
});

test('a shift is raised again once it is forgotten, but not before it arrived', async () => {
  const { office, record, clock } = await withAnna({ ...PLAN, assignments: [] });
  await record(
    entry('shift', { start: at('07:00', '2027-01-04') }),
    entry('shift', { start: at('07:00:40') }),
  );
  clock.now = Date.parse(at('19:00:59'));
  expect(await cells(office, 6, 7)).toEqual(['2027-01-06 09:00', '2027-01-06 09:00']);
  clock.now = Date.parse(at('09:00', TOMORROW));
  expect(await cells(office, 6, 7)).toEqual(['2027-01-06 09:00', '2027-01-06 19:01']);
  expect(await reasons(office, '?since=2027-01-06T10:00')).toEqual(['shift_open']);
});

const OTTO_FOR_BEN = {
  clients: [{ id: 'c2', displayName: 'Otto', addressText: 'Am Markt 1' }],
  assignments: [assignment('a1', { ownerEmployeeId: 'ben', clientId: 'c2' })],
};

test('a signed visit that is not billable says that it is not in services', async () => {
  const { office, anna, signIn } = await withAnna(ONE_VISIT);
  await office.send('/office/import', OTTO_FOR_BEN);
  await anna.send('/outbox', signedVisit('a1', COPY));
  expect(await reasons(office)).toContain('never_started');

  await (await signIn('ben')).send('/outbox', signedVisit('a1', { employeeId: 'ben' }));
  expect((await findings(office)).filter((row) => row.includes('services'))).toEqual([
    'flagged;a1;Otto;P-ben;duplicate: signed, but NOT in services, because an assignment is billed only once',
  ]);
  expect(await rows(office, 'services')).toEqual([expect.stringContaining(';P-anna;')]);
});

test("a refusal names the item's client, or else the record's, or else the plan's", async () => {
  const { office, anna, signIn, clock } = await withAnna(ONE_VISIT);
  await anna.send('/outbox', startedVisit('a1'));
  await office.send('/office/import', OTTO_FOR_BEN);
  const signature = { contentHash: '0'.repeat(64) };
  for (const item of [
    signedVisit('a1', { signature, client: { displayName: 'As sent' } }),
    signedVisit('a1', { signature }),
    signedVisit('extra', { signature, client: { displayName: 7 } }),
    correction({ start: 'soon' }),
  ]) {
    clock.now += 1;
    await anna.post('/outbox', item);
  }
  await (await signIn('ben')).post('/outbox', signedVisit('a1', { signature, employeeId: 'ben' }));
  expect((await cells(office, 1, 4)).filter((row) => row.startsWith('refused'))).toEqual([
    'refused;a1;As sent',
    'refused;a1;Erna Müller',
    'refused;extra;',
    'refused;a1;Erna Müller',
    'refused;a1;Otto',
  ]);
});

test('a refusal is kept although no database could store the name in it', async () => {
  const { office, anna } = await withAnna({ ...PLAN, assignments: [] });
  const signature = { contentHash: '0'.repeat(64) };
  await anna.post('/outbox', signedVisit('extra', { signature, client: { displayName: 'A\0' } }));
  expect(await reasons(office)).toEqual(['refused']);
});
