import { endAssignment, parseQuantity, recordAllAsPlanned, removeService, setService } from '..';
import { Carer, COMPANY, INSULIN, start, WASH } from '../testing/carer';

const started = () => new Carer().at('07:17', start('A'));
const listed = (carer: Carer) =>
  carer.record('A').services.map(({ code, quantity, planned }) => [code, quantity, planned]);

test('nothing is recorded before Start, or by Start', () => {
  expect(new Carer().tries(setService('A', WASH, 1))).toBe('not_started');
  expect(listed(started())).toEqual([]);
});

test('All as planned ticks what is open and keeps what the carer set', () => {
  const carer = started().at('07:20', setService('A', INSULIN, 3), setService('A', COMPANY, 12.5));
  carer.at(
    '07:21',
    recordAllAsPlanned('A', [WASH, INSULIN]),
    recordAllAsPlanned('A', [WASH, INSULIN]),
  );
  expect(listed(carer)).toEqual([
    ['032301', 3, true],
    ['LK31', 12.5, false],
    ['LK2', 1, true],
  ]);
});

test('All as planned holds to the maximum, and records a code that the catalogue has lost', () => {
  const carer = started().at('07:20', recordAllAsPlanned('A', [{ ...INSULIN, maxQuantity: 1 }]));
  expect(listed(carer)).toEqual([
    ['LK2', 1, true],
    ['032301', 1, true],
  ]);
});

test.each([
  [0, 'quantity_not_positive'],
  [NaN, 'quantity_not_positive'],
  [1.5, 'quantity_not_whole'],
  [4, 'quantity_above_max'],
  [3, undefined],
])('a count of %d gives %s', (quantity, violation) => {
  expect(started().tries(setService('A', INSULIN, quantity))).toBe(violation);
});

test('after End, services can change but the last one stays', () => {
  const carer = started().at('07:40', setService('A', WASH, 1), endAssignment('A'));
  carer.at('07:41', setService('A', INSULIN, 1), removeService('A', WASH.code));
  expect(carer.tries(removeService('A', INSULIN.code))).toBe('no_service');
  expect(listed(carer)).toEqual([['032301', 1, true]]);
});

test.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  [',5', 0.5],
  ['15,', 15],
  ['', NaN],
  ['1.000', NaN],
  ['1e2', NaN],
  ['-3', NaN],
])('typed "%s" is %d', (text, quantity) => {
  expect(parseQuantity(text)).toBe(quantity);
});
