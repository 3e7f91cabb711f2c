import { isSameClient } from './assignment/copy';
import { isBlank } from './assignment/record';
import type { AssignmentRecord, Origin, Signature, Snapshot, TimeEntry } from './wire';

/** The state of one thing, with its origin. */
type State = Snapshot['payload'];

export interface Verdict {
  stands: 'incoming' | 'stored';
  /** The other state is of another history, and holds something that the standing one lacks. */
  conflict: boolean;
}

/** Nothing goes back from here: a signed visit, a closed entry. */
const FINAL = 3;
const PROGRESS = { planned: 0, in_progress: 1, paused: 1, ended: 2, signed: FINAL } as const;

/**
 * Which of two states of one thing stands: the one that came after the other, or else the one that
 * is further, or else the one that holds more. On a tie it is the stored one.
 */
export function reconcile<Same extends State>(incoming: Same, stored: Same): Verdict {
  // An undo that stands is known to have taken back its own history, and no later start.
  if (isUndoOfUnknownStart(stored)) return reconcile(incoming, { ...stored, tookBack: true });
  const stands = prevails(incoming, stored) ? 'incoming' : 'stored';
  const [standing, other] = stands === 'incoming' ? [incoming, stored] : [stored, incoming];
  // A done task is never changed, so a phone that does it again has forgotten the first time.
  const isDoneAgain = stands === 'incoming' && 'status' in stored && stored.status === 'done';
  const isCovered = (comesAfter(standing, other) && !isDoneAgain) || holdsAll(standing, other);
  return { stands, conflict: !isCovered || isSecondSignature(incoming, stored) };
}

/** A higher revision is not enough: a phone that died may have forgotten what it had built on. */
export function comesAfter(later: Origin, earlier: Origin): boolean {
  const known = { ...later.basedOn, [later.deviceId]: later.revision - 1 };
  return historyOf(earlier).every(([deviceId, revision]) => (known[deviceId] ?? -1) >= revision);
}

function historyOf({ deviceId, revision, basedOn }: Origin): [string, number][] {
  return Object.entries({ ...basedOn, [deviceId]: revision });
}

/** The `basedOn` of a state that the phone `deviceId` builds on `previous`. */
export function buildOn(previous: Origin, deviceId: string): Origin['basedOn'] {
  const others = historyOf(previous).filter(([id]) => id !== deviceId);
  return others.length > 0 ? Object.fromEntries(others) : undefined;
}

export function isSecondSignature(incoming: State, stored: State): boolean {
  const [second, first] = [signatureOf(incoming), signatureOf(stored)];
  if (!first || !second) return false;
  return second.id !== first.id || second.contentHash !== first.contentHash;
}

function prevails(incoming: State, stored: State): boolean {
  if (signatureOf(stored)) return false;
  const [ofIncoming, ofStored] = [progressOf(incoming), progressOf(stored)];
  if ((ofIncoming === FINAL) !== (ofStored === FINAL)) return ofIncoming === FINAL;
  if (comesAfter(incoming, stored)) return true;
  if (comesAfter(stored, incoming)) return false;
  if (ofIncoming !== ofStored) return ofIncoming > ofStored;
  return holdsAll(incoming, stored) && !holdsAll(stored, incoming);
}

function progressOf(state: State): number {
  if ('services' in state) return PROGRESS[state.status];
  return 'entry' in state && !state.entry.end ? PROGRESS.in_progress : FINAL;
}

function signatureOf(state: State): Signature | undefined {
  return 'services' in state ? state.signature : undefined;
}

/** The office learns nothing from `other` once it has `holder`. */
export function holdsAll(holder: State, other: State): boolean {
  return !lacksAnyOf(holder, other) && !mayUndo(holder, other) && !isOtherClient(holder, other);
}

export function lacksAnyOf(state: State, other: State): boolean {
  const held = new Set(detailsOf(state));
  return detailsOf(other).some((detail) => !held.has(detail));
}

/** If both grew from one state, what only `holder` has may be just what `other` took back. */
function mayUndo(holder: State, other: State): boolean {
  if (comesAfter(holder, other) || !lacksAnyOf(other, holder)) return false;
  if (!other.tookBack) return isUndoOfUnknownStart(other);
  const phones = new Map(historyOf(holder));
  return historyOf(other).some(([deviceId]) => phones.has(deviceId));
}

/** A blank record is always an undo. A sender that does not mark it so tells no history. */
function isUndoOfUnknownStart(state: State): boolean {
  return 'services' in state && isBlank(state) && !state.tookBack;
}

function isOtherClient(a: State, b: State): boolean {
  const [one, other] = [a, b].map((state) => ('services' in state ? state.client : undefined));
  return !!one && !!other && !isSameClient(one, other);
}

/** What the carer recorded, as texts to compare. The copy of the plan is not the carer's doing. */
function detailsOf(state: State): string[] {
  if ('services' in state) return recordDetails(state);
  if ('entry' in state) return entryDetails(state.entry);
  if ('askedAt' in state) return details({ start: state.start, end: state.end, note: state.note });
  return details({ comment: state.comment });
}

function recordDetails(record: AssignmentRecord): string[] {
  const { actualEnd, note, missed, signature, services, omitted = [] } = record;
  return [
    ...details({ actualEnd, note, signature: signature?.id }),
    ...details({ missed: missed && `${missed.reason} ${record.planned?.start}` }),
    ...record.timeEntries.flatMap(entryDetails),
    ...services.map(({ code, quantity, unit }) => `service ${quantity} ${unit} ${code}`),
    ...omitted.flatMap(({ code, reason }) => (reason ? `omitted ${reason} ${code}` : [])),
  ];
}

/** An edited entry still holds the times that the clock gave it. */
function entryDetails({ start, end, capturedStart, capturedEnd, note }: TimeEntry): string[] {
  return [...details({ start, end, note }), ...details({ start: capturedStart, end: capturedEnd })];
}

function details(fields: Record<string, string | undefined>): string[] {
  return Object.entries(fields).flatMap(([name, value]) => (value ? `${name} ${value}` : []));
}
