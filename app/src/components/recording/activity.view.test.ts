import { NO_WORK } from '@social-care-shift/core';
import { entry, workOf } from '../../testing/timeEntries';
import { activityView } from './activity.view';

const travelling = workOf(entry('activity', '07:11'));
const interrupted = { ...NO_WORK, pausedActivity: 'documentation' } as const;

test.each([
  [NO_WORK, undefined, ['travel', 'Choose an activity', 'start', false]],
  [travelling, undefined, ['travel', 'Travel · since 07:11', undefined, true]],
  [travelling, 'other', ['other', 'Travel · since 07:11', 'switch', true]],
  [interrupted, undefined, ['documentation', 'Documentation · paused', 'resume', true]],
  [interrupted, 'travel', ['travel', 'Documentation · paused', 'start', true]],
] as const)(
  'the sheet offers what fits the running activity and the choice (%#)',
  (work, choice, expected) => {
    const { chosen, caption, start, canStop } = activityView(work, choice);
    expect([chosen, caption, start, canStop]).toEqual(expected);
  },
);
