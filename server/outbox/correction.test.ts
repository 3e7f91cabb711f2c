import { randomUUID } from 'node:crypto';
import { at, correction, refusal, signedVisit, startGateway } from '../testing';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

it('reaches the office once, and changes nothing of the signed visit', async () => {
  await anna.send('/outbox', signedVisit('a1'));
  const before = await gateway.office.read('/office/assignments/a1');
  const asked = correction({ end: at('07:50'), note: 'Signed too early' });
  await anna.send('/outbox/batch', { items: [asked, { ...asked, id: randomUUID() }] });
  expect((await gateway.feed()).slice(1)).toMatchObject([
    { type: 'correction', entityId: asked.entityId, data: asked.payload },
  ]);
  expect((await gateway.office.get('/office/export/open.csv')).text).toContain('Signed too early');
  expect(await gateway.office.read('/office/assignments/a1')).toEqual(before);
});

it.each([
  ['empty_correction', { note: ' ' }],
  ['end_not_after_start', { start: at('07:30'), end: at('07:00') }],
])('is refused with %s', async (code, fields) => {
  expect(await anna.post('/outbox', correction(fields))).toMatchObject(
    refusal(422, code, { kept: true }),
  );
});
