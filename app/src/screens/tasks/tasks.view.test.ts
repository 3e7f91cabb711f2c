import type { Task } from '@social-care-shift/core';
import { describeDue, taskGroups } from './tasks.view';

const NOON = '2027-01-06T11:00:00.000Z';
const task = (id: string, rest?: Partial<Task>) =>
  ({ id, status: 'open', priority: 'normal', ...rest }) as Task;

test('open tasks come first, by due date and then by priority', () => {
  const groups = taskGroups([
    task('done', { status: 'done' }),
    task('whenever'),
    task('important', { priority: 'high' }),
    task('due', { dueAt: NOON, priority: 'low' }),
  ]);
  expect(groups.map(({ status, data }) => [status, data.map(({ id }) => id)])).toEqual([
    ['open', ['due', 'important', 'whenever']],
    ['done', ['done']],
  ]);
});

test('no tasks make no groups', () => {
  expect(taskGroups([])).toEqual([]);
});

test.each([
  [{}, '2027-01-06T08:00', 'No due date'],
  [{ dueAt: NOON }, '2027-01-06T08:00', 'Due 12:00'],
  [{ dueAt: NOON }, '2027-01-07T08:00', 'Overdue since 6 Jan, 12:00'],
  [{ dueAt: NOON, status: 'done' as const }, '2027-01-07T08:00', 'Due 6 Jan, 12:00'],
])('%j at %s reads "%s"', (rest, now, text) => {
  expect(describeDue(task('a', rest), Date.parse(now)).text).toBe(text);
});
