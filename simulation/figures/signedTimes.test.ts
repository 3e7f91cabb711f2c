import { parse } from 'csv-parse/sync';
import { signingSummary } from '../../app/src/screens/signature/signature.view';
import { at, signedVisit, startGateway } from '../../server/testing';
import { summaryInCsv, summaryInFeed, summaryOnPage } from '../oracle/summaries';

test.each([
  ['5 Jan · 23:50 – 6 Jan, 00:20', at('23:50', '2027-01-05'), at('00:20')],
  ['6 Jan · 07:00 – 6 Sep, 08:30', at('07:00'), at('07:30', '2027-09-06')],
  ['6 Jan · 07:00 – 6 Jan, 07:30', at('07:00'), at('07:30', '2031-01-06')],
  ['1 Jan · 07:00 – 6 Jan, 07:30', at('07:00', '1970-01-01'), at('07:30')],
])('screen, record, CSV and printed page all read %s', async (when, actualStart, actualEnd) => {
  const { office, signIn } = await startGateway();
  const visit = signedVisit('a1', { actualStart, actualEnd });
  await (await signIn('anna')).send('/outbox', visit);
  const csv = await office.get('/office/export/services.csv?from=2027-01-05&to=2027-01-06');
  const page = await office.get('/office/assignments/a1/record?lang=en');
  expect([
    signingSummary({ clientName: '', record: visit.payload }),
    summaryInFeed(visit.payload),
    summaryInCsv(parse(csv.text, { bom: true, delimiter: ';', columns: true })),
    summaryOnPage(page.text),
  ]).toMatchObject(Array(4).fill({ when }));
});
