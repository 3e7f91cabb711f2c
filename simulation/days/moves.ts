import {
  ACTIVITY_TYPES,
  editRange,
  editTime,
  endAssignment,
  endBreak,
  MINUTE,
  noteAssignment,
  noteEntry,
  pauseAssignment,
  recordAllAsPlanned,
  removeService,
  setService,
  startActivity,
  startAssignment,
  startBreak,
  stopActivity,
  undoStart,
  type EditTarget,
  type Rule,
} from '@social-care-shift/core';
import type { CarerAssignment } from '../../app/src/store/assignments.selectors';
import { selectTasks } from '../../app/src/store/tasks.selectors';
import type { Carer } from '../rig/carer';
import type { Dice, Odds } from '../rig/dice';
import { CATALOGUE, scribble } from '../rig/plan';

type Move = () => Promise<unknown> | undefined;

/** One thing that a carer might do next, chosen from what the screen shows. */
export function nextMove(carer: Carer, visit: CarerAssignment | undefined, dice: Dice): Move {
  const { work } = carer.state.journal;
  const someText = (): string => `Remark ${dice.between(1, 1_000_000)}`;
  const tap =
    (rule: Rule): Move =>
    () =>
      Promise.all((dice.chance(0.05) ? [rule, rule] : [rule]).map((one) => carer.tap(one)));

  function edit(entity: EditTarget['entity'], entityId: string): Move {
    const target = { entity, entityId, edge: dice.pick(['start', 'end'] as const) };
    const range = editRange(work, target, carer.handset.now());
    return tap(editTime(target, (range?.captured ?? 0) + dice.between(-16, 16) * MINUTE));
  }

  function atTheVisit(visit: CarerAssignment): Odds<Move> {
    const { id, status, record } = visit;
    const item = dice.pick(CATALOGUE);
    const start = tap(startAssignment(id, visit.copy));
    const corrections: Odds<Move> = [
      [6, tap(setService(id, item, dice.between(1, item.maxQuantity)))],
      [3, tap(removeService(id, item.code))],
      [3, tap(noteAssignment(id, someText()))],
      [3, edit('assignment', id)],
    ];
    if (status === 'planned') {
      return [
        [25, tap(startActivity('travel'))],
        [45, start],
      ];
    }
    if (status === 'ended') {
      const unable = { ...scribble(dice), status: 'unable', strokesSvg: undefined } as const;
      return [...corrections, [60, () => carer.sign(id)], [6, () => carer.sign(id, unable)]];
    }
    const onward =
      record.services.length > 0 ? endAssignment(id) : recordAllAsPlanned(id, CATALOGUE);
    return [
      ...corrections,
      [50, tap(onward)],
      [3, tap(undoStart(id))],
      status === 'paused' ? [60, start] : [3, tap(pauseAssignment(id))],
    ];
  }

  const entryId = dice.pick(Object.keys(work.entries).slice(-4).concat('none'));
  const task = selectTasks(carer.state).find(({ status }) => status === 'open');
  return dice.weighted<Move>([
    ...(visit ? atTheVisit(visit) : []),
    [2, tap(startBreak)],
    [3, tap(endBreak)],
    [2, tap(startActivity(dice.pick(ACTIVITY_TYPES)))],
    [2, tap(stopActivity)],
    [3, edit('timeEntry', entryId)],
    [2, tap(noteEntry(entryId, someText()))],
    [2, () => task && carer.completeTask(task, someText())],
    [1, () => void carer.session.syncNow()],
    [1, () => void carer.handset.bringToForeground()],
  ]);
}
