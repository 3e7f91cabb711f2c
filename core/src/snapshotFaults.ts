import { firstStart, lastEnd } from './assignment/record';
import { signedContent } from './assignment/signing';
import { isStrokesSvg } from './assignment/strokesSvg';
import { EDIT_TOLERANCE } from './time/editRange';
import { toMillis } from './time/instant';
import type { AssignmentRecord, Correction, Instant, Signature, Snapshot, TimeEntry } from './wire';

const MESSAGES = {
  mismatched_id: 'The id does not match the thing or the employee that the item is about.',
  wrong_kind: 'This kind of time entry does not belong here.',
  missing_activity_type: 'An activity needs an activityType.',
  end_not_after_start: 'The end must be after the start.',
  edit_out_of_range: 'A time may be edited by at most 15 minutes from the captured time.',
  missing_time: 'This status needs its actual times, with every time entry closed once ended.',
  times_mismatch: 'The time entries must begin at actualStart and finish at actualEnd.',
  no_service: 'Record at least one service.',
  repeated_id: 'Two entries of this list have the same id.',
  signature_mismatch: 'A signature belongs to the status signed, and that status needs one.',
  missing_signer: 'A signature needs the name of the signer.',
  missing_strokes: 'A signature needs strokes.',
  unexpected_strokes: 'A refused or impossible signature carries no strokes.',
  invalid_strokes: 'strokesSvg is not in the one accepted form.',
  hash_mismatch: 'contentHash does not match the times and services.',
  missed_mismatch: 'A visit that did not take place has the status planned, and no services.',
  empty_correction: 'A correction needs a start, an end or a note.',
} as const;

export type FaultCode = keyof typeof MESSAGES;

export interface Fault {
  code: FaultCode;
  path: string;
  message: string;
}

export interface Judge {
  employeeId: string;
  sha256: (text: string) => string;
}

type Faults = Generator<Fault, void>;

/** Every rule that a well-formed snapshot breaks. The gateway refuses it unless this is empty. */
export function findFaults(snapshot: Snapshot, judge: Judge): Fault[] {
  switch (snapshot.entity) {
    case 'assignment':
      return [...recordFaults(snapshot.entityId, snapshot.payload, judge)];
    case 'timeEntry':
      return [...workEntryFaults(snapshot.entityId, snapshot.payload.entry, judge)];
    case 'task':
      return [];
    case 'correction':
      return [...correctionFaults(snapshot.payload)];
  }
}

function fault(code: FaultCode, path: string): Fault {
  return { code, path: `payload.${path}`, message: MESSAGES[code] };
}

function* correctionFaults({ start, end, note }: Correction): Faults {
  if (!start && !end && !note?.trim()) yield fault('empty_correction', 'note');
  if (start && end && end <= start) yield fault('end_not_after_start', 'end');
}

function* workEntryFaults(id: string, entry: TimeEntry, judge: Judge): Faults {
  if (entry.id !== id) yield fault('mismatched_id', 'entry.id');
  if (entry.kind === 'assignment') yield fault('wrong_kind', 'entry.kind');
  if (entry.kind === 'activity' && !entry.activityType) {
    yield fault('missing_activity_type', 'entry.activityType');
  }
  yield* entryFaults(entry, 'entry', judge);
}

function* entryFaults(entry: TimeEntry, path: string, judge: Judge): Faults {
  if (entry.employeeId !== judge.employeeId) yield fault('mismatched_id', `${path}.employeeId`);
  if (entry.end && entry.end <= entry.start) yield fault('end_not_after_start', `${path}.end`);
  if (isTooFar(entry.start, entry.capturedStart)) yield fault('edit_out_of_range', `${path}.start`);
  if (isTooFar(entry.end, entry.capturedEnd)) yield fault('edit_out_of_range', `${path}.end`);
}

function isTooFar(time: Instant | undefined, captured: Instant | undefined): boolean {
  return !!time && !!captured && Math.abs(toMillis(time) - toMillis(captured)) > EDIT_TOLERANCE;
}

function* recordFaults(id: string, record: AssignmentRecord, judge: Judge): Faults {
  for (const [index, stretch] of record.timeEntries.entries()) {
    const path = `timeEntries.${index}`;
    if (stretch.kind !== 'assignment') yield fault('wrong_kind', `${path}.kind`);
    if ((stretch.assignmentId ?? id) !== id) yield fault('mismatched_id', `${path}.assignmentId`);
    yield* entryFaults(stretch, path, judge);
  }
  for (const [index, service] of record.services.entries()) {
    if (service.assignmentId !== id) yield fault('mismatched_id', `services.${index}.assignmentId`);
  }
  for (const list of ['timeEntries', 'services'] as const) {
    const ids = new Set(record[list].map((element) => element.id));
    if (ids.size < record[list].length) yield fault('repeated_id', list);
  }
  yield* statusFaults(record);
  yield* spanFaults(record);
  if (record.signature) yield* signatureFaults(id, record, record.signature, judge);
}

function* statusFaults(record: AssignmentRecord): Faults {
  const { status, actualStart, actualEnd } = record;
  if (status !== 'planned' && !actualStart) yield fault('missing_time', 'actualStart');
  if (actualStart && actualEnd && actualEnd <= actualStart) {
    yield fault('end_not_after_start', 'actualEnd');
  }
  if (status === 'ended' || status === 'signed') {
    if (!actualEnd) yield fault('missing_time', 'actualEnd');
    if (record.timeEntries.some(({ end }) => !end)) yield fault('missing_time', 'timeEntries');
    if (record.services.length === 0) yield fault('no_service', 'services');
  }
  if (record.missed && (status !== 'planned' || record.services.length > 0)) {
    yield fault('missed_mismatch', 'missed');
  }
  if ((status === 'signed') !== !!record.signature) yield fault('signature_mismatch', 'signature');
}

/** The client signs the actual times, but minutes are counted from the stretches. */
function* spanFaults({ actualStart, actualEnd, timeEntries }: AssignmentRecord): Faults {
  if (actualStart !== firstStart(timeEntries)) yield fault('times_mismatch', 'actualStart');
  if (actualEnd && actualEnd !== lastEnd(timeEntries)) yield fault('times_mismatch', 'actualEnd');
}

function* signatureFaults(
  id: string,
  record: AssignmentRecord,
  signature: Signature,
  judge: Judge,
): Faults {
  const { strokesSvg } = signature;
  if (signature.assignmentId !== id) yield fault('mismatched_id', 'signature.assignmentId');
  if (signature.status === 'signed') {
    if (!signature.signerName.trim()) yield fault('missing_signer', 'signature.signerName');
    if (!strokesSvg) yield fault('missing_strokes', 'signature.strokesSvg');
    else if (!isStrokesSvg(strokesSvg)) yield fault('invalid_strokes', 'signature.strokesSvg');
  } else if (strokesSvg) {
    yield fault('unexpected_strokes', 'signature.strokesSvg');
  }
  if (signature.contentHash !== judge.sha256(signedContent(id, record))) {
    yield fault('hash_mismatch', 'signature.contentHash');
  }
}
