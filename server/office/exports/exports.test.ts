import {
  assignment,
  at,
  employee,
  entry,
  entryItem,
  refusal,
  service,
  signedVisit,
  startedVisit,
  startGateway,
  TODAY,
  TOMORROW,
} from '../../testing';
import { period, rows, withAnna } from '../../testing/exports';

const visitOf = (id, ...timeEntries) =>
  signedVisit(id, {
    timeEntries,
    actualStart: timeEntries[0].start,
    actualEnd: timeEntries.at(-1).end,
  });

describe('services', () => {
  test('has a row per service of a billable record, as German Excel reads it', async () => {
    const { office, anna } = await withAnna();
    const visit = signedVisit('a1', {
      services: [service('a1'), { ...service('a1', 'care', 12.5), planned: false }],
    });
    await anna.send('/outbox', visit);
    await anna.send('/outbox', startedVisit('a2', { services: [service('a2')] }));

    const { text, headers } = await office.get('/office/export/services.csv');
    const before = '2027-01-06;a1;c1;Erna Müller;P-anna;2027-01-06 07:00;2027-01-06 07:25';
    const after = `signed;Erna Müller;no;;;${visit.payload.signature!.contentHash};25;client`;
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(text.split('\r\n')).toEqual([
      '\uFEFFdate;assignment;client_id;client_name;personnel_no;start;end;code;label;quantity;unit;planned;signature_status;signer;edited;flags;note;hash;minutes;signer_role',
      `${before};wash;Ganzwaschung;1;flat;yes;${after}`,
      `${before};care;Betreuung;12,5;minutes;no;${after}`,
      '',
    ]);
  });

  test('stays as it was signed, whatever the office changes afterwards', async () => {
    const { office, anna } = await withAnna();
    await anna.send('/outbox', signedVisit('a1', { services: [service('a1', 'care', 15)] }));
    const later = '2027-01-27';
    const moved = {
      tourId: null,
      plannedStart: at('07:00', later),
      plannedEnd: at('07:30', later),
    };
    await office.send('/office/import', {
      employees: [employee('anna', { personnelNo: 'new' })],
      clients: ['c1', 'c2'].map((id) => ({ id, displayName: 'Other', addressText: 'Elsewhere' })),
      catalogue: [{ code: 'care', label: 'Injection', unit: 'count', maxQuantity: 20 }],
      assignments: [assignment('a1', { clientId: 'c2', ...moved })],
    });

    expect(await rows(office, 'services')).toEqual([
      expect.stringContaining(
        '2027-01-06;a1;c1;Erna Müller;P-anna;2027-01-06 07:00;2027-01-06 07:25;care;Betreuung;15;minutes;',
      ),
    ]);
  });

  test('bills a visit on the day on which it began, with the minutes shown less its pauses', async () => {
    const { office, anna } = await withAnna();
    const timeEntries = [
      period('assignment', '02:00:50', '02:10:10', TOMORROW),
      period('assignment', '02:20:50', '02:30:10', TOMORROW),
    ];
    await anna.send('/outbox', visitOf('a1', ...timeEntries));

    expect(await rows(office, 'services', `?to=${TODAY}`)).toEqual([]);
    expect(await rows(office, 'services')).toEqual([
      expect.stringMatching(/^2027-01-07;.*;2027-01-07 02:00;2027-01-07 02:30;.*;20;client$/),
    ]);
  });

  test.each(['refused', 'unable'] as const)(
    'names no signer for %s, but the role',
    async (status) => {
      const { office, anna } = await withAnna();
      const signature = { status, signerRole: 'representative' as const, strokesSvg: undefined };
      await anna.send('/outbox', signedVisit('a1', { signature }));
      expect(await rows(office, 'services')).toEqual([
        expect.stringMatching(`;${status};;no;.*;representative$`),
      ]);
    },
  );

  test('bills a visit that two carers signed once', async () => {
    const { office, anna, signIn } = await withAnna();
    await office.send('/office/import', {
      assignments: [assignment('a1', { ownerEmployeeId: 'ben' })],
    });
    await (await signIn('ben')).send('/outbox', signedVisit('a1', { employeeId: 'ben' }));
    await anna.send('/outbox', signedVisit('a1'));

    expect(await rows(office, 'services')).toEqual([expect.stringContaining(';P-ben;')]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+49 170', "'+49 170"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['\t=1', "'\t=1"],
    ['a;=1', '"a;=1"'],
    ['a\n=1', '"a\n=1"'],
    ['a\r=1', '"a\r=1"'],
    ['say "hi"', '"say ""hi"""'],
  ])('the note %j stays one cell of text', async (note, cell) => {
    const { office, anna } = await withAnna();
    await anna.send('/outbox', signedVisit('a1', { note }));
    expect(await rows(office, 'services')).toEqual([expect.stringContaining(`;no;;${cell};`)]);
  });
});

test('times lists closed entries and stretches in the order of the day', async () => {
  const { office, anna, record } = await withAnna();
  await anna.send('/outbox', signedVisit('a1'));
  await record(
    { ...period('activity', '07:25', '07:35:30'), activityType: 'travel', note: 'Jam' },
    { ...period('shift', '06:50', '12:00'), edited: true, capturedStart: at('07:00') },
    entry('shift', { start: at('16:00') }),
  );

  expect(await rows(office, 'times')).toEqual([
    '2027-01-06;P-anna;shift;;;2027-01-06 06:50;2027-01-06 12:00;310;yes;;;18600',
    '2027-01-06;P-anna;assignment;;a1;2027-01-06 07:00;2027-01-06 07:25;25;no;;;1500',
    '2027-01-06;P-anna;activity;travel;;2027-01-06 07:25;2027-01-06 07:35;10;no;;Jam;630',
  ]);
});

describe('days', () => {
  test.each([
    [
      'two breaks',
      [
        period('shift', '08:00', '14:30'),
        period('break', '10:00', '10:20'),
        period('break', '12:00', '12:15'),
      ],
      '390;35;355;',
    ],
    [
      'a gap is no break',
      [period('shift', '06:00', '10:00'), period('shift', '16:00', '20:00')],
      '480;0;480;',
    ],
    [
      'minutes are those that the times show',
      [period('shift', '06:00', '07:00:40'), period('shift', '08:00', '09:00:40')],
      '120;0;120;',
    ],
    [
      'an open shift is not paid yet',
      [period('shift', '05:00', '06:00'), entry('shift')],
      '60;0;60;shift_open',
    ],
    [
      'shifts from two phones overlap',
      [period('shift', '06:00', '08:00'), period('shift', '07:00', '09:00')],
      '240;0;240;overlap',
    ],
  ])('%s', async (_name, entries, sums) => {
    const { office, record } = await withAnna();
    await record(...entries);
    expect((await rows(office, 'days')).map((row) => row.split(';').slice(5, 9).join(';'))).toEqual(
      [sums],
    );
  });

  test.each([
    ['2027-10-30', '2027-10-30T22:00:00+02:00', '2027-10-31T06:00:00+01:00', '540;30;510'],
    ['2027-03-27', '2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00', '420;30;390'],
  ])('the night of %s counts on that day, with its break', async (day, start, end, sums) => {
    const { office, clock, signIn } = await startGateway();
    clock.now = Date.parse(end);
    const anna = await signIn('anna');
    const rest = { start: end.replace('T06:00', 'T04:00'), end: end.replace('T06:00', 'T04:30') };
    await anna.send('/outbox', entryItem(entry('shift', { start, end })));
    await anna.send('/outbox', entryItem(entry('break', rest)));

    const expected = [`${day};P-anna;ANNA;${day} 22:00;${end.slice(0, 10)} 06:00;${sums};;0;0`];
    expect(await rows(office, 'days', `?from=${day}&to=${day}`)).toEqual(expected);
    expect(await rows(office, 'days')).toEqual(expected);
  });
});

describe('the work day', () => {
  const NEXT = '2027-01-08';
  const dayKindMinutes = async (office, query?) =>
    (await rows(office, 'times', query)).map((row) =>
      [0, 2, 7].map((cell) => row.split(';')[cell]).join(' '),
    );

  test('holds all of a night shift, even if the shift arrives last', async () => {
    const { office, anna, record } = await withAnna();
    await anna.send('/outbox', visitOf('a1', period('assignment', '02:00', '02:25', TOMORROW)));
    await anna.send('/outbox', visitOf('a2', period('assignment', '08:00', '08:20', TOMORROW)));
    await record(
      { ...period('activity', '01:45:50', '02:00', TOMORROW), activityType: 'travel' },
      period('break', '03:00', '03:30', TOMORROW),
      entry('shift', { start: at('22:00'), end: at('06:00', TOMORROW) }),
    );

    const night = ['shift 480', 'activity 15', 'assignment 25', 'break 30'].map(
      (row) => `${TODAY} ${row}`,
    );
    const morning = [`${TOMORROW} assignment 20`];
    expect(await dayKindMinutes(office)).toEqual([...night, ...morning]);
    expect(await dayKindMinutes(office, `?to=${TODAY}`)).toEqual(night);
    expect(await dayKindMinutes(office, `?from=${TOMORROW}`)).toEqual(morning);
    expect(await rows(office, 'days')).toEqual([
      '2027-01-06;P-anna;ANNA;2027-01-06 22:00;2027-01-07 06:00;480;30;450;;25;15',
      '2027-01-07;P-anna;ANNA;2027-01-07 08:00;2027-01-07 08:20;0;0;0;outside_shift;20;0',
    ]);
  });

  test('of a stretch is its own, if its visit was resumed days later', async () => {
    const { office, clock, signIn } = await withAnna();
    clock.now = Date.parse(at('12:00', NEXT));
    const stretches = [
      period('assignment', '07:00', '07:10'),
      period('assignment', '09:00', '09:05', NEXT),
    ];
    await (await signIn('anna')).send('/outbox', visitOf('a1', ...stretches));

    const [first, second] = [`${TODAY} assignment 10`, `${NEXT} assignment 5`];
    expect(await dayKindMinutes(office)).toEqual([first, second]);
    expect(await dayKindMinutes(office, `?to=${TOMORROW}`)).toEqual([first]);
    expect(await dayKindMinutes(office, `?from=${TOMORROW}`)).toEqual([second]);
  });

  test('of a night keeps its break on a phone with a wrong date', async () => {
    const { office, record } = await withAnna();
    const night = { start: at('22:00', '2031-01-06'), end: at('06:00', '2031-01-07') };
    await record(entry('shift', night), period('break', '03:00', '03:30', '2031-01-07'));
    expect(await rows(office, 'days')).toEqual([
      expect.stringContaining(';480;30;450;wrong_date;'),
    ]);
  });

  test('of a visit is never 1970, and a shift of 1970 takes in nothing', async () => {
    const { office, anna, record } = await withAnna();
    await record(entry('shift', { start: at('06:00', '1970-01-02') }));
    await anna.send('/outbox', visitOf('a1', period('assignment', '07:00', '07:25', '1970-01-02')));
    await anna.send('/outbox', visitOf('a2', period('assignment', '08:00', '08:20')));

    expect(await dayKindMinutes(office)).toEqual([
      `${TODAY} assignment 25`,
      `${TODAY} assignment 20`,
    ]);
    expect(await rows(office, 'days')).toEqual([
      expect.stringMatching(/^1970-01-02;.*wrong_date/),
      expect.stringMatching(/^2027-01-06;.*wrong_date outside_shift;45;0$/),
    ]);
  });
});

test.each(['csv', 'xlsx'])(
  'a database that drops out cuts the %s off, and is logged',
  async (format) => {
    const { app, db, office, anna, logs } = await withAnna();
    await anna.send('/outbox', signedVisit('a1'));
    // The first pages are found by the index alone, so this fails only once the reply has begun.
    await db.write('north', (tx) =>
      tx.schema.alterTable('assignmentRecords').renameColumn('payload', 'gone').execute(),
    );

    const address = await app.listen({ host: '127.0.0.1', port: 0 });
    const headers = { authorization: `Bearer ${office.token}`, 'accept-encoding': 'identity' };
    const body = fetch(`${address}/office/export/services.${format}`, { headers }).then((reply) =>
      reply.text(),
    );
    await expect(body).rejects.toMatchObject({ name: 'TypeError' });
    expect(logs.map((line) => JSON.parse(line)).find(({ level }) => level === 50)).toMatchObject({
      msg: 'download failed',
      err: { message: expect.stringContaining('payload') },
    });
  },
);

test("pages cover every carer and both end days once, and no other organisation's", async () => {
  const ids = Array.from({ length: 45 }, (_, index) => `e${index + 10}`);
  const plan = { employees: ids.map((id) => employee(id)) };
  const { office, signIn, addOrganisation } = await startGateway(plan);
  const south = await addOrganisation('south', plan);
  for (const employeeId of ids) {
    const carer = await signIn(employeeId);
    for (const day of ['2027-01-05', TODAY, TOMORROW, '2027-01-08']) {
      await carer.send(
        '/outbox',
        entryItem({ ...period('shift', '00:10', '06:00', day), employeeId }),
      );
    }
  }

  const found = await rows(office, 'days', `?from=${TODAY}&to=${TOMORROW}`);
  expect(found.map((row) => row.split(';', 2).join())).toEqual(
    [TODAY, TOMORROW].flatMap((day) => ids.map((id) => `${day},P-${id}`)),
  );
  expect(await rows(south, 'days')).toEqual([]);
});

test.each([
  ['wages.csv', 'name'],
  ['days.csv?from=2027-02-30', 'from'],
  ['days.csv?since=2027-02-01', 'since'],
  ['open.csv?since=01/02/2027', 'since'],
  ['open.xlsx?since=2027-02-01 25:00', 'since'],
  ['days.csv?from=2027-02-02&to=2027-02-01', 'to'],
])('%s is refused', async (request, path) => {
  const { office } = await startGateway();
  expect(await office.get(`/office/export/${request}`)).toMatchObject(
    refusal(400, 'invalid_request', { details: [{ path }] }),
  );
});
