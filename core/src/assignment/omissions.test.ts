import { endAssignment, explainOmission, removeService, setService } from '..';
import { Carer, COMPANY, INSULIN, sign, start, WASH } from '../testing/carer';

const running = () => new Carer().at('07:17', start('A'), setService('A', COMPANY, 20));
const ended = () => running().at('07:48', endAssignment('A'));

test('End lists the planned services that were left out, and Resume opens them again', () => {
  expect(running().record('A').omitted).toBeUndefined();
  expect(ended().record('A').omitted).toEqual([{ code: 'LK2' }, { code: '032301' }]);
  expect(ended().at('07:50', start('A')).record('A').omitted).toBeUndefined();
});

test('a reason outlasts Resume, unless its service is then done', () => {
  const explained = () =>
    ended().at('07:49', explainOmission('A', 'LK2', 'client_declined'), start('A'));
  expect(explained().at('07:55', endAssignment('A')).record('A').omitted).toEqual([
    { code: 'LK2', reason: 'client_declined' },
    { code: '032301' },
  ]);
  expect(
    explained()
      .at('07:55', setService('A', WASH, 1))
      .record('A').omitted,
  ).toBeUndefined();
});

test('the list follows ticks after End, and keeps the reasons of the others', () => {
  const carer = ended().at(
    '07:49',
    explainOmission('A', 'LK2', 'client_declined'),
    setService('A', INSULIN, 1),
  );
  expect(carer.record('A').omitted).toEqual([{ code: 'LK2', reason: 'client_declined' }]);
  expect(carer.at('07:50', setService('A', WASH, 1)).record('A').omitted).toBeUndefined();
  expect(carer.at('07:51', removeService('A', 'LK2')).record('A').omitted).toEqual([
    { code: 'LK2' },
  ]);
});

test('a reason can be taken back, none is needed to sign, and signing settles it', () => {
  const carer = ended().at(
    '07:49',
    explainOmission('A', 'LK2', 'not_needed'),
    explainOmission('A', 'LK2'),
    sign('A'),
  );
  expect(carer.record('A').omitted).toEqual([{ code: 'LK2' }, { code: '032301' }]);
  expect(carer.tries(explainOmission('A', 'LK2', 'other'))).toBe('read_only');
});
