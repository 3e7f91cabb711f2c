import {
  BLANK_RECORD,
  copyOf,
  isStillMissed,
  markMissed,
  setService,
  startAssignment,
  undoStart,
} from '..';
import { Carer, CATALOGUE, instant, planFor, start, WASH } from '../testing/carer';

const plan = planFor('A');
const copy = copyOf(plan, CATALOGUE);
const miss = markMissed('A', copy, 'nobody_opened', ' Rang twice ');
const missed = () => new Carer().at('07:25', miss);

test.each([
  ['planned', new Carer()],
  ['started', new Carer().at('07:17', start('A'))],
])('a %s visit that did not take place has a reason, a note and nothing to bill', (_, carer) => {
  expect(carer.at('07:25', miss).record('A')).toEqual({
    ...BLANK_RECORD,
    ...copy,
    missed: { reason: 'nobody_opened', at: instant('07:25') },
    note: 'Rang twice',
  });
});

test('a visit with a service did take place', () => {
  expect(new Carer().at('07:17', start('A'), setService('A', WASH, 1)).tries(miss)).toBe(
    'has_services',
  );
});

test('starting takes it back and keeps the note, and undoing leaves nothing', () => {
  const started = missed().at('07:30', start('A')).record('A');
  expect([started.missed, started.note]).toEqual([undefined, 'Rang twice']);
  expect(missed().at('07:30', undoStart('A')).record('A')).toEqual(BLANK_RECORD);
});

test('it holds until the office plans a later start or another client', () => {
  const plans = [
    plan,
    { ...plan, plannedStart: instant('16:00') },
    { ...plan, client: { ...plan.client, id: 'c-2' } },
  ];
  expect(plans.map((each) => isStillMissed(missed().record('A'), each))).toEqual([
    true,
    false,
    false,
  ]);
});

test('it also holds for a new start that had already come when the carer reported it', () => {
  const holdsFor = (time: string, client = plan.client) =>
    isStillMissed(missed().record('A'), { client, plannedStart: instant(time) });
  expect(['07:00', '07:25', '07:26'].map((time) => holdsFor(time))).toEqual([true, true, false]);
  expect(holdsFor('07:25', { ...plan.client, id: 'c-2' })).toBe(false);
});

test('its note does not pass to a visit that is planned anew', () => {
  const anew = copyOf({ ...plan, client: { id: 'c-2', displayName: 'Otto Normal' } }, CATALOGUE);
  expect(missed().at('07:30', startAssignment('A', anew)).record('A').note).toBeUndefined();
});
