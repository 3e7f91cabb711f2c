import { createSelector } from '@reduxjs/toolkit';
import { lookUp, type Task } from '@social-care-shift/core';
import type { RootState } from './store';

/** The office's tasks, with what was marked done on this phone laid over them. */
export const selectTasks: (state: RootState) => Task[] = createSelector(
  [(state: RootState) => state.plan.tasks, (state: RootState) => state.journal.work.doneTasks],
  (tasks, doneTasks = {}) =>
    tasks.map((task): Task => {
      const done = lookUp(doneTasks, task.id);
      return done ? { ...task, status: 'done', comment: done.comment } : task;
    }),
);
