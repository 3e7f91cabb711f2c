import { PASSWORD, refusal, startGateway } from '../../testing';
import { takeover } from '../../testing/takeover';
import { remarkLines } from './remarkLines';

const LISTS = {
  'employees.csv': `id,displayName,personnelNo,username,password\n0042,Jana,0042,jana,${PASSWORD}\nM7,Mo,7,mo,\n`,
  'Klienten März.CSV': 'ID;Display name;address_text;careNotes\n00231;Gertrud Müßig;Ahornweg 3;\n',
  'catalogue.txt':
    'Code\tLabel\tUnit\tMaxQuantity\nLK02\tWaschen\tflat\t1\n032301\tInsulin\tcount\t4\nLK31\tBetreuung\tminutes\t180\n',
};
const HEADER = 'id;date;start;end;client;carer;services;tour;notes';
const line = (cells = {}) =>
  Object.values({
    id: '1',
    date: '2027-03-01',
    start: '07:15',
    end: '07:40',
    client: '00231',
    carer: '0042',
    services: 'LK02+LK31=22.5',
    tour: 'Früh',
    notes: 'Der Hund ist "lieb"',
    ...cells,
  }).join(';');

let gateway;
const post = (files) =>
  gateway.office.post('/office/import', {
    csv: Object.entries(files).map(([name, text]) => ({ name, text })),
  });
const postLines = (...lines) => post({ 'assignments.csv': lines.join('\r\n') });
const visit = (id) => gateway.office.read(`/office/assignments/${id}`);

beforeEach(async () => {
  gateway = await startGateway({});
  expect((await post(LISTS)).body.warnings).toEqual([]);
});

it('reads a week as German Excel saves it', async () => {
  const { body } = await postLines(
    '\ufeffWochenplan, Station Nord;;;;;;;;',
    ';;;;;;;;',
    'Nr.;Datum;Beginn;Ende;Klient;Mitarbeiter;Tour;Leistungen;Hinweise',
    '1;01.03.2027;7:15;7:40;00231;0042;Früh 1;"LK02; 032301=2";',
    '2;01.03.2027;07:50;08:35;00231;0042;Früh 1;LK31=22,5;"Klingeln; ""laut""\r\nund lange"',
    '3;1.3.2027;23:45;0:10;00231;0042;Nacht;LK02;',
    '4;02.03.2027;7:15;7:40;00231;;;LK02;offen',
  );
  expect(body).toMatchObject({ tours: { created: 2 }, assignments: { created: 3, unchanged: 0 } });
  expect(remarkLines(body.warnings)).toEqual([
    'assignments.csv, line 8 (id 4): This visit has no carer, so it was left out.',
  ]);
  const day = await (await gateway.signIn('jana')).read('/tours?date=2027-03-01');
  expect(day.tours).toMatchObject([
    { name: 'Früh 1', assignmentIds: ['1', '2'] },
    { name: 'Nacht', assignmentIds: ['3'] },
  ]);
  expect(day.assignments).toMatchObject([
    {
      ownerEmployeeId: '0042',
      client: { id: '00231', displayName: 'Gertrud Müßig' },
      plannedStart: '2027-03-01T06:15:00.000Z',
      plannedServices: [
        { code: 'LK02', quantity: 1 },
        { code: '032301', quantity: 2 },
      ],
    },
    { plannedServices: [{ code: 'LK31', quantity: 22.5 }], notes: 'Klingeln; "laut"\nund lange' },
    { plannedEnd: '2027-03-01T23:10:00.000Z' },
  ]);
});

it.each([
  ['commas', [HEADER.replaceAll(';', ','), line().replaceAll(';', ',')]],
  ['tabs and an empty column', [`;${HEADER}`, `;${line()}`].map((l) => l.replaceAll(';', '\t'))],
  ['spaces', [HEADER.replaceAll(';', ' ; '), line({ tour: '"Früh"' }).replaceAll(';', ' ; ')]],
  ['other letter case', [HEADER.toUpperCase(), line({ services: 'lk02, lk31 = 22,5' })]],
  ['a hint for Excel and repeated headers', ['sep=;', HEADER, '', line(), HEADER, '']],
  ['a separator after each line', [HEADER, `${line()};`]],
  ['guarded zeros', [HEADER, line({ carer: '="0042"' })]],
])('gives the same result with %s', async (_how, lines) => {
  await postLines(HEADER, line());
  const unchanged = { created: 0, changed: 0, unchanged: 1 };
  expect((await postLines(...lines)).body).toMatchObject({
    tours: unchanged,
    assignments: unchanged,
    warnings: [],
  });
});

it('gives each carer a tour of their own under a shared name', async () => {
  await postLines(HEADER, line(), line({ id: '2', carer: 'm7' }));
  const [first, second] = [await visit('1'), await visit('2')];
  expect([first.ownerEmployeeId, second.ownerEmployeeId]).toEqual(['0042', 'M7']);
  expect(first.tourId).not.toBe(second.tourId);
});

it('reads slashes day first where another line proves it', async () => {
  await postLines(HEADER, line({ date: '01/03/2027' }), line({ id: '2', date: '13/03/2027' }));
  expect((await visit('1')).date).toBe('2027-03-01');
});

it('takes offsets in the hour that autumn repeats', async () => {
  await postLines(HEADER, line({ date: '31.10.2027', start: '02:45+02:00', end: '02:15+01:00' }));
  expect(await visit('1')).toMatchObject({
    plannedStart: '2027-10-31T00:45:00.000Z',
    plannedEnd: '2027-10-31T01:15:00.000Z',
  });
});

it('cancels from ids alone', async () => {
  await postLines(HEADER, line());
  await postLines('Nr;storniert', '1;ja');
  expect((await visit('1')).cancelled).toBe(true);
});

it.each([
  [
    [HEADER.replace('notes', 'note'), line()],
    'line 1: "note" is no column, and was ignored. Did you mean "notes"?',
  ],
  [[HEADER.replace('notes', ''), line()], 'line 1: Column 9 has no name, and was ignored.'],
  [
    [HEADER, line({ services: 'LK31' })],
    'line 2, services (id 1): "LK31" is counted in minutes but has no quantity, so 15 are planned.',
  ],
])('warns of what it does not take as written: %#', async (lines, warning) => {
  const { body } = await postLines(...lines);
  expect(remarkLines(body.warnings)).toEqual([`assignments.csv, ${warning}`]);
});

it.each([
  ['line 2, date (id 1): "01/03/2027" is ambiguous', [HEADER, line({ date: '01/03/2027' })]],
  ['line 2, end (id 1): "später" is no time', [HEADER, line({ end: 'später' })]],
  ['line 2, end (id 1): The end must be after', [HEADER, line({ end: '7:15' })]],
  [
    'line 2, client (id 1): "231" is not in clients, but "00231" is',
    [HEADER, line({ client: 231 })],
  ],
  ['line 2, carer (id 1): "9" is not in employees', [HEADER, line({ carer: 9 })]],
  ['line 2, services (id 1): "LK9" is not in', [HEADER, line({ services: 'LK02+LK9' })]],
  [
    'line 3: It has more cells',
    [HEADER, line(), line({ id: 2, services: 'LK02;LK31', notes: '' })],
  ],
  ['line 2: A quotation mark', [HEADER, line({ notes: '"oh' }), line({ id: 2, notes: '' })]],
  ['line 2: A quotation mark', [HEADER, line({ notes: '"oh' }), line({ id: 2 })]],
  ['line 2, id (id 1.0): A spreadsheet has made a number', [HEADER, line({ id: '1.0' })]],
  ['line 1: The header lacks: carer', [HEADER.replace('carer', 'who'), line()]],
  ['line 1: "notes" and "Hinweise" both mean', [`${HEADER};Hinweise`, line()]],
  ['line 1: There is no header', [line()]],
])('refuses the file at %s', async (fault, lines) => {
  const { body } = await postLines(...lines);
  expect(body.error.details).toHaveLength(1);
  expect(body.error.message).toContain(`assignments.csv, ${fault}`);
  expect((await gateway.office.get('/office/assignments/1')).status).toBe(404);
});

it('tells the same fault once, with a count', async () => {
  const lines = Array.from({ length: 500 }, (_, n) => line({ id: n, client: `x${n}` }));
  expect(remarkLines((await postLines(HEADER, ...lines)).body.error.details)).toEqual([
    expect.stringMatching(/^assignments.csv, line 2, client .* \(500 times: also 1, 2, .*10, …\)$/),
  ]);
});

it.each([
  ['120,000 items or lines', '\n'.repeat(120_001)],
  ['2,000,000 cells', 'a+'.repeat(2_000_001)],
])('refuses more than %s', async (limit, text) => {
  expect(await postLines(HEADER, text)).toMatchObject(
    refusal(413, 'too_large', { message: expect.stringContaining(limit) }),
  );
});

it('asks what a file holds if its name does not say', async () => {
  expect(await post({ 'week9.csv': HEADER })).toMatchObject(
    refusal(400, 'invalid_request', { message: expect.stringContaining('--list') }),
  );
});

it('names each unknown column', async () => {
  const { body } = await postLines(`${HEADER};Wochentag;Bezirk`, `${line()};Mo;Nord`);
  expect(remarkLines(body.warnings)).toEqual([
    expect.stringContaining('"Wochentag"'),
    expect.stringContaining('"Bezirk"'),
  ]);
});

describe('a tour that M7 took over', () => {
  beforeEach(async () => {
    gateway.clock.now = Date.parse('2027-03-01T05:00Z');
    await postLines(HEADER, line(), line({ id: '2' }));
    await gateway.office.post('/office/employees/M7/password', { password: PASSWORD });
    const request = takeover('tour', (await visit('1')).tourId, { fromEmployeeId: '0042' });
    await (await gateway.signIn('mo')).send('/takeovers', request);
  });

  it.each([
    ['ja', 'yes', '0042'],
    ['yes', 'no', 'M7'],
    ['', 'yes', 'M7'],
  ])('with reassign "%s" and "%s" goes to %s', async (one, two, owner) => {
    await postLines(
      `${HEADER};reassign`,
      line({ reassign: one }),
      line({ id: '2', reassign: two }),
    );
    await postLines(HEADER, line({ id: '3' }));
    expect(await visit('3')).toMatchObject({ ownerEmployeeId: owner });
  });

  it('loses only the visit whose line is sent alone with reassign', async () => {
    await postLines(`${HEADER};reassign`, line({ reassign: 'yes' }));
    await postLines(HEADER, line({ id: '3' }));
    const visits = await Promise.all(['1', '2', '3'].map(visit));
    expect(visits.map(({ ownerEmployeeId }) => ownerEmployeeId)).toEqual(['0042', 'M7', 'M7']);
  });

  it('goes back although M7 still has a cancelled visit in it', async () => {
    await gateway.office.send('/office/import', { assignments: [{ id: '2', cancelled: true }] });
    const { body } = await postLines(`${HEADER};reassign`, line({ reassign: 'yes' }));
    expect(body.tours).toEqual({ created: 0, changed: 1, unchanged: 0 });
    await postLines(HEADER, line({ id: '3' }));
    expect(await visit('3')).toMatchObject({ ownerEmployeeId: '0042' });
  });
});
