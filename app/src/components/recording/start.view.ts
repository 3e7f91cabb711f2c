import { recordOf, runningAssignmentId, runningEntry } from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import {
  selectAssignment,
  selectStartQuestions,
  type Startable,
} from '../../store/assignments.selectors';
import type { RootState } from '../../store/store';
import type { Question } from '../overlays/questions';

/** Undefined unless a break is running. */
export function endBreakQuestion({ journal }: RootState): Question | undefined {
  const rest = runningEntry(journal.work, 'break');
  return (
    rest && {
      title: t('workTime.ask.breakTitle'),
      message: t('workTime.ask.breakMessage', { time: formatTimeOfDay(rest.start) }),
      confirm: t('workTime.ask.breakConfirm'),
    }
  );
}

export function startQuestions(state: RootState, assignment: Startable, now: number): Question[] {
  const running = selectAssignment(state, runningAssignmentId(state.journal.work) ?? '');
  const began = recordOf(state.journal.work, assignment.id).actualStart ?? now;
  const worded = {
    other_day: {
      title: t('workTime.ask.dayTitle'),
      message: t('workTime.ask.dayMessage', {
        day: formatDay(assignment.copy.planned?.start ?? assignment.date),
      }),
      confirm: t('workTime.ask.dayConfirm'),
    },
    earlier_day: {
      title: t('workTime.ask.resumeTitle'),
      message: t('workTime.ask.resumeMessage', {
        day: formatDay(began),
        time: formatTimeOfDay(began),
      }),
      confirm: t('workTime.ask.resumeConfirm'),
    },
    end_break: endBreakQuestion(state),
    pause_running: running && {
      title: t('workTime.ask.secondTitle'),
      message: t('workTime.ask.secondMessage', { client: running.clientName }),
      confirm: t('workTime.ask.secondConfirm'),
    },
  };
  return selectStartQuestions(state, assignment, now).flatMap((question) => worded[question] ?? []);
}
