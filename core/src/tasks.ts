import { LIMITS } from './limits';
import type { Task } from './wire';
import { lookUp, type Rule } from './work';

export function completeTask({ id, title }: Task, text: string): Rule {
  return (work) => {
    if (lookUp(work.doneTasks ?? {}, id)) return work;
    const comment = text.trim() || undefined;
    if (comment && comment.length > LIMITS.textLength) return { violation: 'text_too_long' };
    return { ...work, doneTasks: { ...work.doneTasks, [id]: { status: 'done', comment, title } } };
  };
}
