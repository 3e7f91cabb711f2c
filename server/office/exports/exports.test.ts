import type { TimeEntry } from '@social-care-shift/core';
import {
  assignment,
  at,
  employee,
  entry,
  entryItem,
  PLAN,
  refusal,
  service,
  signedVisit,
  startedVisit,
  startGateway,
  TODAY,
  TOMORROW,
  type Client,
} from '../../testing';

/** The lines below the header. */
async function rows(office: Client, name: string, days = ''): Promise<string[]> {
  const { status, text } = await office.get(`/office/export/${name}.csv${days}`);
  expect(status).toBe(200);
  return text.split('\r\n').slice(1, -1);
}

async function withAnna(plan?: object) {
  const gateway = await startGateway(plan);
  const anna = await gateway.signIn('anna');
  const record = async (...entries: TimeEntry[]) => {
    for (const each of entries) await anna.send('/outbox', entryItem(each));
  };
  return { ...gateway, anna, record };
}

const period = (kind: TimeEntry['kind'], start: string, end: string, day = TODAY) =>
  entry(kind, { start: at(start, day), end: at(end, day) });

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
    const after = `signed;Erna Müller;no;;;${visit.payload.signature!.contentHash}`;
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(text.split('\r\n')).toEqual([
      '\uFEFFdate;assignment;client_id;client_name;personnel_no;start;end;code;label;quantity;unit;planned;signature_status;signer;edited;flags;note;hash',
      `${before};wash;Ganzwaschung;1;flat;yes;${after}`,
      `${before};care;Betreuung;12,5;minutes;no;${after}`,
      '',
    ]);
  });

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
    expect((await rows(office, 'days')).map((row) => row.split(';').slice(5).join(';'))).toEqual([
      sums,
    ]);
  });

  test.each([
    ['2027-10-30', '2027-10-30T22:00:00+02:00', '2027-10-31T06:00:00+01:00', '540;30;510'],
    ['2027-03-27', '2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00', '420;30;390'],
  ])('the night of %s counts on that day, with its break', async (day, start, end, sums) => {
    const { office, record } = await withAnna();
    const rest = { start: end.replace('T06:00', 'T04:00'), end: end.replace('T06:00', 'T04:30') };
    await record(entry('shift', { start, end }), entry('break', rest));

    const expected = [`${day};P-anna;ANNA;${day} 22:00;${end.slice(0, 10)} 06:00;${sums};`];
    expect(await rows(office, 'days', `?from=${day}&to=${day}`)).toEqual(expected);
    expect(await rows(office, 'days')).toEqual(expected);
  });
});

test('open lists what the office must look at, and nothing that is still to come', async () => {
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
  await anna.send('/outbox', signedVisit('a7'));
  await anna.post('/outbox', signedVisit('a3', { signature: { contentHash: '0'.repeat(64) } }));
  await record(entry('shift'));

  expect(await rows(office, 'open')).toEqual([
    '2027-01-06;never_started;a3;Erna Müller;P-anna;planned for 2027-01-06 07:00',
    '2027-01-06;never_started;a2;Erna Müller;P-anna;planned for 2027-01-06 08:00',
    '2027-01-06;unsigned;a1;Erna Müller;P-anna;in_progress',
    '2027-01-06;flagged;a4;Erna Müller;P-anna;cancelled',
    '2027-01-06;shift_open;;;P-anna;shift from 2027-01-06 07:00',
    expect.stringContaining('2027-01-06;refused;a3;;P-anna;hash_mismatch: '),
  ]);
});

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
  ['days.csv?from=2027-02-02&to=2027-02-01', 'to'],
])('%s is refused', async (request, path) => {
  const { office } = await startGateway();
  expect(await office.get(`/office/export/${request}`)).toMatchObject(
    refusal(400, 'invalid_request', { details: [{ path }] }),
  );
});
