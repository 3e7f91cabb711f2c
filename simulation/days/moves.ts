import {
  ACTIVITY_TYPES,
  askForCorrection,
  editRange,
  editTime,
  endAssignment,
  endAssignmentNow,
  endBreak,
  explainOmission,
  markMissed,
  MINUTE,
  MISSED_REASONS,
  noteAssignment,
  noteEntry,
  OMISSION_REASONS,
  pauseAssignment,
  recordAllAsPlanned,
  removeService,
  setService,
  startActivity,
  startAssignment,
  startBreak,
  stopActivity,
  toInstant,
  undoStart,
  type CorrectionRequest,
  type EditTarget,
  type Rule,
} from '@social-care-shift/core';
import {
  selectAssignment,
  selectClients,
  selectCopyToStart,
  type CarerAssignment,
} from '../../app/src/store/assignments.selectors';
import { selectTasks } from '../../app/src/store/tasks.selectors';
import { isDismissible } from '../../app/src/sync/state/outbox';
import type { Carer } from '../rig/carer';
import type { Dice, Odds } from '../rig/dice';
import { CATALOGUE, scribble } from '../rig/plan';

/** Either names the rule to tap, or does something else. */
type Move = () => Rule | Promise<unknown> | undefined;

/** Does one thing that a carer might do next, chosen from what the screen shows. */
export async function makeMove(
  carer: Carer,
  visit: CarerAssignment | undefined,
  dice: Dice,
): Promise<unknown> {
  const odds = [...(visit ? atTheVisit(carer, visit, dice) : []), ...atAnyTime(carer, dice)];
  const move = dice.weighted(odds)();
  if (typeof move !== 'function') return move;
  return Promise.all((dice.chance(0.05) ? [move, move] : [move]).map((rule) => carer.tap(rule)));
}

function atTheVisit(carer: Carer, visit: CarerAssignment, dice: Dice): Odds<Move> {
  const { id, status, record, copy } = visit;
  const { catalogue } = carer.state.plan;
  const item = dice.pick(catalogue.length > 0 ? catalogue : CATALOGUE);
  const start: Move = () => startAssignment(id, selectCopyToStart(carer.state, visit));
  const miss: Move = () => markMissed(id, copy, dice.pick(MISSED_REASONS), remark(dice));
  const tick: Move = () => setService(id, item, dice.between(1, item.maxQuantity));
  const untilSigned: Odds<Move> = [
    [6, tick],
    [6, () => removeService(id, item.code)],
    [3, () => noteAssignment(id, remark(dice))],
    [3, () => edit(carer, { entity: 'assignment', entityId: id }, dice)],
    [copy.planned ? 2 : 10, () => undoStart(id)],
  ];
  if (status === 'planned') {
    return [
      [25, () => startActivity('travel')],
      [45, start],
      [4, miss],
    ];
  }
  if (status === 'ended') {
    const { omitted = [] } = record;
    const reason = dice.pick([...OMISSION_REASONS, undefined]);
    const unsigned = { status: dice.pick(['unable', 'refused'] as const), strokesSvg: undefined };
    return [
      ...untilSigned,
      [60, () => carer.sign(id)],
      [6, () => carer.sign(id, { ...scribble(dice), ...unsigned })],
      [4, start],
      [omitted.length > 0 ? 50 : 0, () => explainOmission(id, dice.pick(omitted).code, reason)],
    ];
  }
  const firstTick = copy.planned ? () => recordAllAsPlanned(id, catalogue) : tick;
  return [
    ...untilSigned,
    [50, record.services.length > 0 ? () => endAssignment(id) : firstTick],
    [copy.planned ? 2 : 0, miss],
    status === 'paused' ? [60, start] : [3, () => pauseAssignment(id)],
    [status === 'paused' ? 10 : 0, () => endAssignmentNow(id)],
  ];
}

function atAnyTime(carer: Carer, dice: Dice): Odds<Move> {
  const { state, session } = carer;
  const entryId = dice.pick(Object.keys(state.journal.work.entries).slice(-4).concat('none'));
  const task = selectTasks(state).find(({ status }) => status === 'open');
  const refused = carer.outbox.find(isDismissible);
  return [
    [2, () => startBreak],
    [3, () => endBreak],
    [2, () => startActivity(dice.pick(ACTIVITY_TYPES))],
    [2, () => stopActivity],
    [3, () => edit(carer, { entity: 'timeEntry', entityId: entryId }, dice)],
    [2, () => noteEntry(entryId, remark(dice))],
    [2, () => task && carer.completeTask(task, remark(dice))],
    [1, () => startExtraVisit(carer, dice)],
    [1, () => tryMissedVisitAgain(carer, dice)],
    [1, () => askOffice(carer, dice)],
    [1, () => void session.syncNow()],
    [1, () => void carer.handset.bringToForeground()],
    [2, () => void (refused && session.dismiss(refused.id))],
  ];
}

function edit({ state, handset }: Carer, thing: Omit<EditTarget, 'edge'>, dice: Dice): Rule {
  const target = { ...thing, edge: dice.pick(['start', 'end'] as const) };
  const range = editRange(state.journal.work, target, handset.now());
  return editTime(target, (range?.captured ?? 0) + dice.between(-16, 16) * MINUTE);
}

function startExtraVisit({ state }: Carer, dice: Dice): Rule {
  const known = selectClients(state).map(({ id, displayName }) => ({ id, displayName }));
  const typed = { displayName: `Neighbour ${dice.between(1, 99)}` };
  return startAssignment(dice.uuid(), { client: dice.pick([typed, ...known.slice(0, 2)]) });
}

function tryMissedVisitAgain({ state }: Carer, dice: Dice): Rule | undefined {
  const visit = Object.keys(state.journal.work.records)
    .map((id) => selectAssignment(state, id))
    .findLast((one) => one?.status === 'missed');
  return visit && (dice.chance(0.5) ? undoStart(visit.id) : startAssignment(visit.id, visit.copy));
}

function askOffice({ state, handset }: Carer, dice: Dice): Rule {
  const { entries, records } = state.journal.work;
  const target = dice.pick<Pick<CorrectionRequest, 'kind' | 'targetId'>>([
    { kind: dice.pick(['shift', 'break'] as const) },
    ...Object.values(entries).map(({ kind, id }) => ({ kind, targetId: id })),
    ...Object.keys(records).map((targetId) => ({ kind: 'assignment' as const, targetId })),
  ]);
  const ago = (minutes: number): string => toInstant(handset.now() - minutes * MINUTE);
  const [start, end] = [ago(dice.between(61, 300)), ago(dice.between(1, 60))];
  return askForCorrection({ ...target, date: state.runtime.today, start, end, note: remark(dice) });
}

function remark(dice: Dice): string {
  return `Remark ${dice.between(1, 1_000_000)}`;
}
