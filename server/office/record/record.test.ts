import {
  assignment,
  at,
  employee,
  entry,
  PLAN,
  refusal,
  service,
  signedVisit,
  startedVisit,
  startGateway,
  undoneVisit,
  type VisitOptions,
} from '../../testing';
import { visibleText } from '../../testing/exports';

const RECORD = '/office/assignments/a1/record';

async function afterSigning(options?: VisitOptions, plan?: object) {
  const gateway = await startGateway(plan);
  const visit = signedVisit('a1', options);
  await (await gateway.signIn('anna')).send('/outbox', visit);
  const read = async (query = '') => visibleText((await gateway.office.get(RECORD + query)).text);
  return { ...gateway, signature: visit.payload.signature!, read };
}

test('shows who did what for whom, the signature and a hash that verifies', async () => {
  const services = [service('a1'), { ...service('a1', 'care', 12.5), planned: false }];
  const { office, read, signature } = await afterSigning({ services, note: 'Left the key' });

  const text = await read();
  for (const expected of [
    'Leistungsnachweis Care north Mittwoch, 6. Januar 2027',
    'Erna Müller Klientennummer c1',
    'ANNA Personalnummer P-anna',
    '06.01.2027, 07:00 06.01.2027, 07:25 25 Min.',
    'wash Ganzwaschung 1 × pauschal',
    'care Betreuung (ungeplant) 12,5 Min.',
    'Erna Müller · 06.01.2027 · Einsatz a1',
    'Die Prüfsumme umfasst die Einsatznummer',
    `${signature.contentHash} Geprüft`,
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/Diabetic|Left the key/);
  const { text: page, headers } = await office.get(RECORD);
  expect(page).toContain(signature.strokesSvg);
  expect(page).not.toMatch(/\b(src|href)=/);
  expect(headers['content-type']).toBe('text/html; charset=utf-8');
});

test('stays as it was signed, whatever the office changes afterwards', async () => {
  const { office, read } = await afterSigning();
  const signed = await read('?lang=en');
  await office.send('/office/import', {
    employees: [employee('anna', { displayName: 'Other', personnelNo: 'new' })],
    clients: ['c1', 'c2'].map((id) => ({ id, displayName: 'Other', addressText: 'Elsewhere' })),
    catalogue: [{ code: 'wash', label: 'Injection', unit: 'count', maxQuantity: 20 }],
    assignments: [assignment('a1', { clientId: 'c2', plannedEnd: at('08:00') })],
  });

  const flag = 'Points to check The plan now names another client for this assignment.';
  expect(await read('?lang=en')).toBe(signed.replace(' Signature ', ` ${flag} Signature `));
});

test('prints an extra visit, which the plan does not have', async () => {
  const { office, signIn } = await startGateway();
  const visit = signedVisit('extra', { client: { displayName: 'Otto Neu' } });
  await (await signIn('anna')).send('/outbox', visit);
  expect(
    visibleText((await office.get('/office/assignments/extra/record?lang=en')).text),
  ).toContain('Client Otto Neu Carer ANNA Personnel number P-anna Assignment extra Extra visit');
});

test('marks an edited time with what the clock captured, and counts the minutes shown', async () => {
  const timeEntries = [
    entry('assignment', { end: at('07:10:40'), edited: true, capturedStart: at('07:08') }),
    entry('assignment', { start: at('07:19:20'), end: at('07:25') }),
  ];
  const text = await (await afterSigning({ timeEntries })).read('?lang=en');
  expect(text).toContain('07:00 edited by hand, captured: 07:08');
  expect(text).toMatch(/10 min .* 6 min Whole assignment: 07:00 – 07:25 16 min/);
});

test('names the day of an end after midnight', async () => {
  const { read } = await afterSigning({ actualEnd: at('00:10', '2027-01-07') });
  expect(await read('?lang=en')).toContain('Whole assignment: 07:00 – 7 Jan 2027, 00:10');
});

test.each([
  ['refused', 'Unterschrift verweigert'],
  ['unable', 'Unterschrift nicht möglich'],
] as const)('gives the reason for %s and the role, but no signer', async (status, reason) => {
  const signature = {
    status,
    signerName: 'Udo',
    signerRole: 'representative',
    strokesSvg: undefined,
  };
  const text = await (await afterSigning({ signature })).read();
  expect(text).toContain(`${reason} Unterschreiben sollte Vertretung`);
  expect(text).not.toContain('Udo');
});

test('warns when the stored record no longer has the signed hash', async () => {
  const { db, read } = await afterSigning();
  const { payload } = await db.query
    .selectFrom('assignmentRecords')
    .select('payload')
    .executeTakeFirstOrThrow();
  const altered = payload.replace('"quantity":1', '"quantity":2');
  await db.write('north', (tx) =>
    tx.updateTable('assignmentRecords').set({ payload: altered }).execute(),
  );

  const text = await read('?lang=en');
  expect(text).toContain('do NOT match');
  expect(text).not.toContain('Verified');
});

test('prints a second record behind the billable one, with its flags', async () => {
  const { office, signIn, read } = await afterSigning();
  await office.send('/office/import', {
    assignments: [assignment('a1', { ownerEmployeeId: 'ben' })],
  });
  await (await signIn('ben')).send('/outbox', signedVisit('a1', { employeeId: 'ben' }));

  expect(await read('?lang=en')).toMatch(/ANNA .*Not billable.* BEN .*Another carer also recorded/);
});

test("users' text stays text", async () => {
  const markup = '<script>alert("x")</script>';
  const plan = { ...PLAN, clients: [{ id: 'c1', displayName: markup, addressText: markup }] };
  const { office } = await afterSigning({ note: markup, signature: { signerName: markup } }, plan);

  const { text } = await office.get(RECORD);
  expect(text).not.toContain('<script');
  expect(text.match(/&lt;script&gt;/g)).toHaveLength(3);
});

test('unfinished work says so, and no work has no record', async () => {
  const { office, signIn } = await startGateway();
  const anna = await signIn('anna');
  await anna.send('/outbox', startedVisit('a1'));
  expect((await office.get(`${RECORD}?lang=en`)).text).toContain('is not completed');

  await anna.send('/outbox', undoneVisit('a1'));
  expect(await office.get(RECORD)).toMatchObject(refusal(404, 'not_recorded'));
  expect(await office.get('/office/assignments/x/record')).toMatchObject(refusal(404, 'not_found'));
});
