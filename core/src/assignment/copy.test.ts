import {
  BLANK_RECORD,
  catalogueItemFor,
  copyOf,
  endAssignment,
  explainOmission,
  followingPlan,
  pauseAssignment,
  setService,
  signedContent,
  startAssignment,
  undoStart,
  withCopy,
  type Rule,
} from '..';
import {
  Carer,
  CATALOGUE,
  COMPANY,
  instant,
  INSULIN,
  planFor,
  sign,
  start,
  WASH,
} from '../testing/carer';

const plan = { ...planFor('A'), plannedServices: [{ code: COMPANY.code, quantity: 15 }] };
const OTHER_CLIENT = { id: 'c-2', displayName: 'Otto Beispiel' };
const ticked = () =>
  new Carer().at(
    '07:17',
    startAssignment('A', copyOf(plan, CATALOGUE)),
    setService('A', COMPANY, 15),
  );

test('Start copies client, window and services, but neither address nor notes', () => {
  const client = { ...plan.client, addressText: 'Lindenweg 4', careNotes: 'Allergic to latex' };
  const carer = new Carer().at(
    '07:17',
    startAssignment('A', copyOf({ ...plan, client }, CATALOGUE)),
  );
  expect(carer.record('A').client).toEqual({ id: 'c-1', displayName: 'Gisela Muster' });
  expect(carer.record('A').planned).toEqual({
    date: '2027-01-06',
    start: instant('07:20'),
    end: instant('07:50'),
    services: [{ code: 'LK31', quantity: 15, label: 'Company', unit: 'minutes' }],
  });
});

test('a running visit follows a new time, new services and a new label', () => {
  const record = ticked()
    .at('07:18', setService('A', WASH, 1))
    .record('A');
  const changed = { ...planFor('A'), plannedStart: instant('07:30') };
  expect(followingPlan(record, changed, [{ ...WASH, label: 'Full wash' }, INSULIN])).toMatchObject({
    planned: { start: instant('07:30'), services: [{ code: 'LK2' }, { code: '032301' }] },
    services: [
      { label: 'Company', planned: false },
      { label: 'Full wash', planned: true },
    ],
  });
});

test('15 ticked minutes stay minutes when the office gives the code another unit', () => {
  const catalogue = [{ ...COMPANY, label: 'Errand', unit: 'count' as const }];
  const [service] = followingPlan(ticked().record('A'), plan, catalogue).services;
  expect(service).toMatchObject({ quantity: 15, label: 'Company', unit: 'minutes' });
  expect(catalogueItemFor(catalogue, service!)).toEqual({ ...COMPANY, maxQuantity: 15 });
});

test.each([
  ['is unchanged', plan],
  ['is for another client', { ...planFor('A'), client: OTHER_CLIENT }],
  ['is for another day', { ...planFor('A'), date: '2027-01-27' }],
])('a plan that %s leaves the record alone, also on Resume', (_, changed) => {
  const carer = ticked().at('07:20', pauseAssignment('A'));
  const record = carer.record('A');
  expect(followingPlan(record, changed, CATALOGUE)).toBe(record);
  carer.at('07:25', startAssignment('A', copyOf(changed, CATALOGUE)));
  expect(carer.record('A')).toMatchObject({ client: record.client, planned: record.planned });
});

test('a resumed visit keeps a reason for an omission that the plan has since dropped', () => {
  const carer = ticked()
    .at('07:20', pauseAssignment('A'), startAssignment('A', copyOf(planFor('A'), CATALOGUE)))
    .at('07:40', endAssignment('A'), explainOmission('A', 'LK2', 'client_declined'))
    .at('07:45', startAssignment('A', copyOf(plan, CATALOGUE)));
  expect(followingPlan(carer.record('A'), plan, CATALOGUE).omitted).toEqual([
    { code: 'LK2', reason: 'client_declined' },
  ]);
});

test('from End on, the plan is not followed', () => {
  const record = ticked().at('07:40', endAssignment('A')).record('A');
  expect(followingPlan(record, planFor('A'), CATALOGUE)).toBe(record);
});

describe('a record that got its copy without a catalogue', () => {
  const WORDED = { quantity: 15, label: 'Company', unit: 'minutes' };
  function unworded(...rules: Rule[]) {
    const record = ticked()
      .at('07:40', ...rules)
      .record('A');
    const services = record.services.map((each) => ({
      ...each,
      label: undefined,
      unit: undefined,
    }));
    return withCopy({ ...record, services, client: undefined }, plan, []);
  }

  describe.each([
    ['running', []],
    ['ended', [endAssignment('A')]],
  ])('and is %s', (_, rules) => {
    test.each([
      ['from the catalogue', plan, CATALOGUE],
      ['from the plan', { ...plan, plannedServices: copyOf(plan, CATALOGUE).planned.services }, []],
      ['though the plan is for another client', { ...plan, client: OTHER_CLIENT }, CATALOGUE],
      ['though it has left the plan', undefined, CATALOGUE],
    ])('gets its wording %s', (_, current, catalogue) => {
      expect(followingPlan(unworded(...rules), current, catalogue)).toMatchObject({
        client: plan.client,
        services: [WORDED],
        planned: { services: [WORDED] },
      });
    });
  });

  test('keeps that wording after End', () => {
    const record = followingPlan(unworded(endAssignment('A')), plan, CATALOGUE);
    expect(followingPlan(record, plan, [{ ...COMPANY, label: 'Errand' }])).toBe(record);
  });

  test('stays as it was signed', () => {
    const record = unworded(endAssignment('A'), sign('A'));
    expect(followingPlan(record, plan, CATALOGUE)).toBe(record);
  });
});

test('an extra visit has a client alone, and discarding it leaves nothing', () => {
  const client = { displayName: 'Frau Neu' };
  const carer = new Carer()
    .at('09:00', startAssignment('A', { client }), setService('A', WASH, 1))
    .at('09:10', endAssignment('A'));
  expect(carer.record('A')).toMatchObject({
    client,
    planned: undefined,
    omitted: undefined,
    services: [{ planned: false }],
  });
  expect(carer.at('09:11', undoStart('A')).record('A')).toEqual(BLANK_RECORD);
});

test('a record without a copy gets the one that Start and End would have given it', () => {
  const whole = new Carer()
    .at('07:17', start('A'), setService('A', WASH, 1), setService('A', COMPANY, 20))
    .at('07:48', endAssignment('A'), sign('A'))
    .record('A');
  const services = whole.services.map((each) => ({ ...each, label: undefined, unit: undefined }));
  const bare = { ...whole, services, client: undefined, planned: undefined, omitted: undefined };

  const copied = withCopy(bare, planFor('A'), CATALOGUE);
  expect(copied).toEqual({ ...whole, omitted: [{ code: '032301' }] });
  expect(signedContent('A', copied)).toBe(signedContent('A', bare));
  expect(withCopy(whole, { ...plan, client: OTHER_CLIENT }, [])).toBe(whole);
  expect(withCopy(BLANK_RECORD, plan, CATALOGUE)).toBe(BLANK_RECORD);
});
