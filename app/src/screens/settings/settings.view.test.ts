import type { SyncStatus } from '../../store/status.selectors';
import { entry, workOf } from '../../testing/timeEntries';
import { monogram, signOutQuestion } from './settings.view';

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
  const title = (end?: string) =>
    signOutQuestion({} as SyncStatus, workOf(entry('shift', '06:00', end)), true)?.title;
  expect(title()).toBe('Sign out with unfinished work?');
  expect(title('12:00')).toBeUndefined();
});
