import { entry, local } from '../../testing/timeEntries';
import { dayTotals, entryView } from './timeEntries.view';

test('activities are part of the worked time, and breaks are not', () => {
  const entries = [
    entry('shift', '06:00'),
    entry('activity', '06:10', '06:25'),
    entry('break', '09:00', '09:30'),
  ];
  expect(dayTotals(entries, local('10:00'))).toEqual({
    worked: '3 h 30 min',
    breaks: '30 min',
    activities: '15 min',
  });
});

test('a running entry has no end to edit', () => {
  expect(entryView(entry('activity', '07:00'), '2027-01-06', local('07:12'))).toEqual({
    name: 'Travel',
    duration: '12 min · running',
    edges: [{ edge: 'start', time: '07:00' }],
  });
});

test('an end after midnight names its day', () => {
  const night = entry('shift', '2027-01-05T22:00', '06:00');
  const { edges } = entryView(night, '2027-01-05', local('07:00'));
  expect(edges.map(({ time }) => time)).toEqual(['22:00', '6 Jan, 06:00']);
});
