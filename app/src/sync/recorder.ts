import {
  isViolation,
  recordOf,
  signAssignment,
  signedContent,
  type Rule,
  type Signing,
  type Stamp,
  type ViolationCode,
  type Work,
} from '@social-care-shift/core';
import type { Device } from '../platform/device';
import type { LocalStore } from './localStore';
import { withWork } from './state/journal';

/** `not_saved`: it happened and will be sent, but it is in memory only. A violation did nothing. */
export type TapResult = 'saved' | 'not_saved' | ViolationCode;

export interface Recorder {
  /** Applies a rule of `core`, and queues all that it changes. */
  apply(rule: Rule): Promise<TapResult>;
  sign(assignmentId: string, signing: Signing): Promise<TapResult>;
}

export function stampNow(device: Device, employeeId: string): Stamp {
  return { now: device.now(), employeeId, deviceTz: device.timeZone(), newId: device.newId };
}

export function createRecorder(
  device: Device,
  localStore: LocalStore,
  employeeId: string,
): Recorder {
  async function record(ruleFor: (work: Work) => Rule | Promise<Rule>): Promise<TapResult> {
    // Taken before waiting in line: the time of the tap is what is recorded.
    const stamp = stampNow(device, employeeId);
    let violation: ViolationCode | undefined;
    const saved = await localStore.commit(async (journal) => {
      const work = (await ruleFor(journal.work))(journal.work, stamp);
      if (!isViolation(work)) return withWork(journal, work, stamp);
      violation = work.violation;
      return journal;
    });
    return violation ?? (saved ? 'saved' : 'not_saved');
  }

  return {
    apply: (rule) => record(() => rule),
    sign(assignmentId, signing) {
      const contentIn = (work: Work): string =>
        signedContent(assignmentId, recordOf(work, assignmentId));
      const shown = contentIn(localStore.store.getState().journal.work);
      // Another phone's state may be waiting in line, and the signer has not seen that.
      return record(async (work) =>
        contentIn(work) === shown
          ? signAssignment(assignmentId, signing, await device.sha256(shown))
          : () => ({ violation: 'changed_meanwhile' }),
      );
    },
  };
}
