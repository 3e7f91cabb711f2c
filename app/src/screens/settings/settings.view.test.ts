import { emptyJournal } from '../../sync/state/journal';
import { entry, workOf } from '../../testing/timeEntries';
import { monogram, signOutQuestions } from './settings.view';

test.each([
  ['Anna Berger', 'AB'],
  [' Maria-Theresia von Özdemir ', 'MÖ'],
  ['Berger,Anna', 'BA'],
  ['anna', 'A'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(monogram(name)).toBe(initials);
});

test('signing out asks first only while the shift is open', () => {
  const titles = (end?: string) =>
    signOutQuestions({ ...emptyJournal('d'), work: workOf(entry('shift', '06:00', end)) }).map(
      ({ title }) => title,
    );
  expect(titles()).toEqual(['Sign out with unfinished work?']);
  expect(titles('12:00')).toEqual([]);
});
