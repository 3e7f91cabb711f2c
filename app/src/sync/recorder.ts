import {
  isViolation,
  LIMITS,
  lookUp,
  recordOf,
  signAssignment,
  signedContent,
  type Rule,
  type Signing,
  type Stamp,
  type Task,
  type ViolationCode,
} from '@social-care-shift/core';
import type { Device } from '../platform/device';
import type { LocalStore } from './localStore';
import { headingOf, type AssignmentHeading, type Journal } from './state/journal';
import { journalActions } from './state/journal.slice';
import { changesBetween, toSnapshots, type Change } from './state/snapshots';

/** `not_saved`: it happened and will be sent, but it is in memory only. A violation did nothing. */
export type TapResult = 'saved' | 'not_saved' | ViolationCode;

export interface Recorder {
  /** Applies a rule of `core`. One that may start an assignment needs that assignment, too. */
  apply(rule: Rule, assignment?: AssignmentHeading): Promise<TapResult>;
  sign(assignmentId: string, signing: Signing): Promise<TapResult>;
  completeTask(task: Task, comment: string): Promise<TapResult>;
}

export function stampNow(device: Device, employeeId: string): Stamp {
  return { now: device.now(), employeeId, deviceTz: device.timeZone(), newId: device.newId };
}

export function createRecorder(
  device: Device,
  localStore: LocalStore,
  employeeId: string,
): Recorder {
  async function record(
    ruleFor: (journal: Journal) => Rule | Promise<Rule>,
    assignment?: AssignmentHeading,
  ): Promise<TapResult> {
    // Taken before waiting in line: the time of the tap is what is recorded.
    const stamp = stampNow(device, employeeId);
    let violation: ViolationCode | undefined;
    const saved = await localStore.commit(async (journal) => {
      const work = (await ruleFor(journal))(journal.work, stamp);
      if (isViolation(work)) violation = work.violation;
      if (isViolation(work) || work === journal.work) return [];
      const isNew = assignment && !lookUp(journal.headings, assignment.id);
      const headings = isNew && lookUp(work.records, assignment.id) ? [headingOf(assignment)] : [];
      const snapshots = toSnapshots(journal, changesBetween(journal.work, work), stamp);
      return [journalActions.workChanged({ work, headings, snapshots })];
    });
    return violation ?? resultOf(saved);
  }

  return {
    apply: (rule, assignment) => record(() => rule, assignment),

    sign: (assignmentId, signing) =>
      record(async ({ work }) => {
        const content = signedContent(assignmentId, recordOf(work, assignmentId));
        return signAssignment(assignmentId, signing, await device.sha256(content));
      }),

    async completeTask({ id, title }, text) {
      const comment = text.trim() || undefined;
      if (comment && comment.length > LIMITS.textLength) return 'text_too_long';
      const change: Change = { entity: 'task', entityId: id, payload: { status: 'done', comment } };
      const saved = await localStore.commit((journal) => {
        if (lookUp(journal.doneTasks, id)) return [];
        const snapshots = toSnapshots(journal, [change], stampNow(device, employeeId));
        return [journalActions.taskDone({ id, task: { title, comment }, snapshots })];
      });
      return resultOf(saved);
    },
  };
}

function resultOf(saved: boolean): TapResult {
  return saved ? 'saved' : 'not_saved';
}
