import { readXlsx } from 'hucre/xlsx';
import { assignment, employee, PLAN, service, signedVisit } from '../../testing';
import { period, withAnna } from '../../testing/exports';
import { EXPORT_NAMES } from './names';

async function sheetOf({ app, office }, name: string) {
  const headers = { authorization: `Bearer ${office.token}` };
  const reply = await app.inject({ url: `/office/export/${name}.xlsx`, headers });
  const [header, ...rows] = (await readXlsx(new Uint8Array(reply.rawPayload))).sheets[0].rows;
  return rows.map((row) => Object.fromEntries(header.map((column, index) => [column, row[index]])));
}

test('text stays text, and numbers and times can be calculated with', async () => {
  const gateway = await withAnna({
    ...PLAN,
    employees: [employee('anna', { personnelNo: '0042' }), employee('ben')],
    catalogue: [{ code: '032301', label: '1-2', unit: 'minutes', maxQuantity: 60 }],
    assignments: [assignment('1E5', { plannedServices: [] })],
  });
  const services = [service('1E5', '032301', 12.5)];
  await gateway.anna.send('/outbox', signedVisit('1E5', { services }));

  expect(await sheetOf(gateway, 'services')).toMatchObject([
    {
      assignment: '1E5',
      personnel_no: '0042',
      code: '032301',
      label: '1-2',
      quantity: 12.5,
      minutes: 25,
      date: new Date('2027-01-06'),
      start: new Date('2027-01-06T07:00Z'),
    },
  ]);
});

test.each(['=1+1', '+49 170', '<b>&amp;</b>', 'two\nlines', '\u001b[2J', '_x0041_', '😀'])(
  'the note %j is read back as it was written',
  async (note) => {
    const gateway = await withAnna();
    await gateway.anna.send('/outbox', signedVisit('a1', { note }));
    expect(await sheetOf(gateway, 'services')).toMatchObject([{ note }]);
  },
);

test.each(EXPORT_NAMES)('%s has the columns and rows of its CSV', async (name) => {
  const gateway = await withAnna();
  await gateway.record(period('shift', '06:00', '08:00'));
  await gateway.anna.send('/outbox', signedVisit('a1'));

  const asText = (value) =>
    value instanceof Date
      ? value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ')
      : value;
  const rows = await sheetOf(gateway, name);
  const lines = [Object.keys(rows[0]), ...rows.map((row) => Object.values(row).map(asText))];
  expect(`\uFEFF${lines.map((cells) => `${cells.join(';')}\r\n`).join('')}`).toBe(
    (await gateway.office.get(`/office/export/${name}.csv`)).text,
  );
});
