import {
  assignment,
  at,
  PLAN,
  refusal,
  service,
  signedVisit,
  startedVisit,
  startGateway,
} from '../../testing';
import { period, visibleText } from '../../testing/exports';

const ERNAS = '/office/clients/c1/statement?month=2027-01&lang=en';

/** A gateway on 1 February, whose `visit` plans a visit and records it. */
async function atTheMonthsEnd() {
  const clients = ['c10', 'c2'].map((id) => ({ id, displayName: `Mr ${id}`, addressText: 'Road' }));
  const gateway = await startGateway({ ...PLAN, clients: [...PLAN.clients, ...clients] });
  const { office, clock, signIn } = gateway;
  clock.now = Date.parse(at('12:00', '2027-02-01'));
  const anna = await signIn('anna');
  const visit = async (id, actualStart, { clientId = 'c1', ...options } = {}) => {
    const actualEnd = new Date(Date.parse(actualStart) + 25 * 60_000).toISOString();
    const planned = { tourId: null, clientId, plannedStart: actualStart, plannedEnd: actualEnd };
    await office.send('/office/import', { assignments: [assignment(id, planned)] });
    const item = signedVisit(id, { actualStart, actualEnd, ...options });
    await anna.send('/outbox', item);
    return item.payload;
  };
  const read = async (url = ERNAS) => visibleText((await office.get(url)).text);
  return { ...gateway, anna, visit, read };
}

/** For each service, the filled cells of its line by the day of the month. */
function gridOf(page: string) {
  const [, ...lines] = page.match(/<tr class="days">.*?<\/tr>/gs);
  return lines.map((line) => {
    const cells = [...line.matchAll(/<td.*?>(.*?)<\/td>/g)].map(([, text], index) => [
      index + 1,
      text,
    ]);
    return Object.fromEntries(cells.filter(([, text]) => text));
  });
}

test("has the month's services by day, their totals, and each visit with its signature", async () => {
  const { office, visit, read } = await atTheMonthsEnd();
  await visit('december', at('23:50', '2026-12-31'));
  await visit('february', at('00:10', '2027-02-01'));
  await visit('other', at('12:00'), { clientId: 'c2' });
  const { signature } = await visit('v1', at('00:10:50', '2027-01-01'), {
    services: [service('v1'), service('v1', 'care', 0.1)],
    note: 'For the office only',
  });
  await visit('v2', at('18:00', '2027-01-01'), {
    services: [service('v2'), service('v2', 'care', 0.2)],
  });
  await visit('v3', at('23:50', '2027-01-31'), {
    signature: {
      status: 'refused',
      signerName: 'Udo',
      signerRole: 'representative',
      strokesSvg: undefined,
    },
  });

  const text = await read();
  for (const expected of [
    'Erna Müller · Client number c1 · Monthly statement January 2027',
    'Visits 3 Time in visits 75 min',
    'care Betreuung Total: 0.3 min',
    'wash Ganzwaschung Total: 3 × flat',
    '1 Jan 2027 v1 00:10 – 00:35 25 min wash: 1 × flat care: 0.1 min ANNA P-anna Erna Müller, Client',
    '31 Jan 2027 v3 23:50 – 1 Feb 2027, 00:15 25 min wash: 1 × flat ANNA P-anna Signature refused Representative',
    'Verified',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/december|february|other|office only|Udo/);
  const { text: page } = await office.get(ERNAS);
  expect(gridOf(page)).toEqual([{ 1: '0.3' }, { 1: '2', 31: '1' }]);
  expect(page).toContain(signature.strokesSvg);
});

test('keeps apart what was signed under another name, label or unit', async () => {
  const { office, visit, read } = await atTheMonthsEnd();
  await visit('v1', at('07:00'), { services: [service('v1', 'care', 15)] });
  await office.send('/office/import', {
    clients: [{ id: 'c1', displayName: '<i>Erna</i>', addressText: 'Road' }],
    catalogue: [{ code: 'care', label: '<i>Talk</i>', unit: 'count', maxQuantity: 5 }],
  });
  await visit('v2', at('18:00'), { services: [service('v2', 'care', 2)] });

  const text = await read();
  expect(text).toContain('Client Erna Müller / &lt;i&gt;Erna&lt;/i&gt;');
  expect(text).toContain(
    'care Betreuung Total: 15 min 15 care &lt;i&gt;Talk&lt;/i&gt; Total: 2 × 2',
  );
});

test('counts a visit once, and names those that are unfinished or altered', async () => {
  const { office, anna, db, signIn, visit, read } = await atTheMonthsEnd();
  await visit('v1', at('07:00'));
  await office.send('/office/import', {
    assignments: [assignment('v1', { ownerEmployeeId: 'ben' })],
  });
  await (await signIn('ben')).send('/outbox', signedVisit('v1', { employeeId: 'ben' }));
  await anna.send(
    '/outbox',
    startedVisit('a2', { actualStart: at('08:00'), services: [service('a2')] }),
  );
  expect(await read()).toMatch(/not included: 6 Jan 2027 \(a2\) .* Visits 1 .* Total: 1 × flat/);

  await db.write('north', (tx) =>
    tx
      .updateTable('assignmentRecords')
      .set('payload', ({ fn, val }) =>
        fn('replace', ['payload', val('"quantity":1'), val('"quantity":2')]),
      )
      .execute(),
  );
  expect(await read()).toContain('do NOT match the hash made at completion. 6 Jan 2027 (v1)');
  expect(await read()).not.toContain('Verified');
});

test("all clients' statements come in one page, those of typed names last", async () => {
  const { anna, visit, read } = await atTheMonthsEnd();
  await anna.send('/outbox', signedVisit('extra', { client: { displayName: 'Otto Neu' } }));
  await visit('v1', at('09:00'), { clientId: 'c10' });
  await visit('v2', at('10:00'), { clientId: 'c2' });
  await visit('v3', at('11:00'), { clientId: 'c2' });

  const text = await read('/office/statements?month=2027-01');
  expect(text.match(/(?<=2027 Klient ).*? Einsätze \d/g)).toEqual([
    'Mr c2 Klientennummer c2 Einsätze 2',
    'Mr c10 Klientennummer c10 Einsätze 1',
    'Otto Neu Einsätze 1',
  ]);
});

test.each([
  ['clients/c1/statement?month=2027-01', refusal(404, 'not_recorded')],
  ['statements?month=2027-01', refusal(404, 'not_recorded')],
  ['statements?month=2027-13', refusal(400, 'invalid_request', { details: [{ path: 'month' }] })],
  ['clients/c1/statement', refusal(400, 'invalid_request', { details: [{ path: 'month' }] })],
])('%s is refused', async (request, expected) => {
  const { office } = await startGateway();
  expect(await office.get(`/office/${request}`)).toMatchObject(expected);
});

test('shows a visit with a wrong date under its billing day, and says why', async () => {
  const { anna, visit, read } = await atTheMonthsEnd();
  await visit('earlier', at('07:00', '2027-01-04'));
  const times = { actualStart: at('07:00', '1970-01-02'), actualEnd: at('07:25', '1970-01-02') };
  await anna.send('/outbox', signedVisit('a1', times));
  expect(await read()).toMatch(/4 Jan 2027 earlier 07:00.* 6 Jan 2027 a1 The device.*been wrong/);
});

test('gives the day of a stretch that was resumed on another', async () => {
  const { visit, read } = await atTheMonthsEnd();
  const timeEntries = [
    period('assignment', '06:00', '06:10'),
    period('assignment', '06:15', '06:25', '2027-01-07'),
  ];
  await visit('v1', at('06:00'), { timeEntries, actualEnd: timeEntries[1].end });
  expect(await read()).toContain('6 Jan 2027 v1 06:00 – 06:10 7 Jan 2027, 06:15 – 06:25 20 min');
});
