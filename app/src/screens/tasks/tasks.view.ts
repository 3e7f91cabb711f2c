import { compareText, toMillis, type Task } from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatTimeOrDay } from '../../i18n/format';
import type { Tone } from '../../theme';

export const PRIORITY_TONES: Record<Task['priority'], Tone> = {
  high: 'red',
  normal: 'blue',
  low: 'neutral',
};

const URGENCY: Record<Task['priority'], number> = { high: 2, normal: 1, low: 0 };
const NEVER = '9999';

export interface TaskGroup {
  status: Task['status'];
  data: Task[];
}

/** Open before done. Within each, what is due first, and then what matters most. */
export function taskGroups(tasks: readonly Task[]): TaskGroup[] {
  const inOrder = [...tasks].sort(
    (a, b) =>
      compareText(a.dueAt ?? NEVER, b.dueAt ?? NEVER) || URGENCY[b.priority] - URGENCY[a.priority],
  );
  return (['open', 'done'] as const)
    .map((status) => ({ status, data: inOrder.filter((task) => task.status === status) }))
    .filter(({ data }) => data.length > 0);
}

export function describeDue(
  { dueAt, status }: Task,
  now: number,
): { text: string; isOverdue: boolean } {
  if (!dueAt) return { text: t('tasks.noDueDate'), isOverdue: false };
  const isOverdue = status === 'open' && toMillis(dueAt) < now;
  const when = formatTimeOrDay(dueAt, now);
  return { text: t(isOverdue ? 'tasks.overdue' : 'tasks.dueAt', { when }), isOverdue };
}
