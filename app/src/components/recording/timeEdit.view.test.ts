import { editRange, type TimeEntry } from '@social-care-shift/core';
import { entry, local, workOf } from '../../testing/timeEntries';
import { nearestLocalTime } from '../../utils/calendar';
import { timeEditView } from './timeEdit.view';

const endOf = (edited: TimeEntry, ...others: TimeEntry[]) =>
  editRange(
    workOf(edited, ...others),
    { entity: 'timeEntry', entityId: edited.id, edge: 'end' },
    local('23:00'),
  )!;

const range = endOf(entry('activity', '07:00', '07:30'), entry('activity', '07:35', '08:00'));

test('names the allowed range, and why it is narrower than usual', () => {
  expect(timeEditView(range, local('07:35'))).toEqual({
    range: 'Recorded at 07:30. Allowed: 07:15 – 07:35.',
    limits: ['Not after 07:35: it would overlap another entry.'],
    canGoEarlier: true,
    canGoLater: false,
  });
});

test('refuses a time outside with its reason, and lets the carer step back towards the range', () => {
  expect(timeEditView(range, local('07:00'))).toMatchObject({
    refusal: 'Not before 07:15: a time can move 15 minutes at most from the recorded one.',
    canGoEarlier: false,
    canGoLater: true,
  });
});

test('23:55 picked for an end at 00:05 means the evening before', () => {
  const afterMidnight = endOf(entry('shift', '2027-01-05T16:00', '00:05'));
  expect(nearestLocalTime(23 * 60 + 55, afterMidnight.captured)).toBe(local('2027-01-05T23:55'));
});
