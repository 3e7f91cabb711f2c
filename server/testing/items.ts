import { randomUUID } from 'node:crypto';
import {
  signedContent,
  toStrokesSvg,
  type AssignmentPayload,
  type Correction,
  type Origin,
  type RecordCopy,
  type ServiceRecord,
  type Signature,
  type Snapshot,
  type StoredRecord,
  type TimeEntry,
} from '@social-care-shift/core';
import { sha256 } from '../hashing';
import type { SnapshotOf } from '../outbox/delivery';
import { at, TODAY } from './plan';

// Outbox items as a phone sends them. They share a device, and each has a higher revision.

type Visit = SnapshotOf<'assignment'>;
export interface VisitOptions extends Partial<Omit<AssignmentPayload, 'signature'>> {
  employeeId?: string;
  signature?: Partial<Signature>;
}

const deviceId = randomUUID();
let revision = 0;

function item<Entity extends Snapshot['entity'], Payload>(
  entity: Entity,
  entityId: string,
  payload: Payload,
): { id: string; entity: Entity; entityId: string; createdAt: string; payload: Payload & Origin } {
  const origin = { deviceId, revision: ++revision };
  const createdAt = at('07:30');
  return { id: randomUUID(), entity, entityId, createdAt, payload: { ...origin, ...payload } };
}

/** Anna's, from 07:00, and open unless `fields` has an end. */
export function entry(kind: TimeEntry['kind'], fields: Partial<TimeEntry> = {}): TimeEntry {
  const common = { id: randomUUID(), employeeId: 'anna', deviceTz: 'Europe/Berlin' };
  return { ...common, kind, start: at('07:00'), ...fields };
}

export function entryItem(
  timeEntry: TimeEntry,
  origin: Partial<Origin> = {},
): SnapshotOf<'timeEntry'> {
  return item('timeEntry', timeEntry.id, { entry: timeEntry, ...origin });
}

export function doneTask(
  id: string,
  fields: { comment?: string } & Partial<Origin> = {},
): SnapshotOf<'task'> {
  return item('task', id, { status: 'done' as const, ...fields });
}

/** About a1, unless `fields` say otherwise. */
export function correction(fields: Partial<Correction>): SnapshotOf<'correction'> {
  const about = { kind: 'assignment' as const, targetId: 'a1', date: TODAY, askedAt: at('08:00') };
  return item('correction', randomUUID(), { ...about, ...fields });
}

export function startedVisit(id: string, options: Omit<VisitOptions, 'signature'> = {}): Visit {
  const { employeeId = 'anna', actualStart = at('07:00'), ...fields } = options;
  const stretch = { employeeId, assignmentId: id, start: actualStart, end: fields.actualEnd };
  return item('assignment', id, {
    status: 'in_progress' as const,
    actualStart,
    timeEntries: [entry('assignment', stretch)],
    services: [],
    ...fields,
  });
}

export function undoneVisit(id: string): Visit {
  return item('assignment', id, { status: 'planned' as const, timeEntries: [], services: [] });
}

export function service(assignmentId: string, code = 'wash', quantity = 1): ServiceRecord {
  return {
    id: randomUUID(),
    assignmentId,
    code,
    quantity,
    planned: true,
    performedAt: at('07:10'),
  };
}

/** Anna's, from 07:00 to 07:25, with one service and a hash that verifies. */
export function signedVisit(id: string, { signature, ...options }: VisitOptions = {}): Visit {
  const defaults = { status: 'signed' as const, actualEnd: at('07:25'), services: [service(id)] };
  const visit = startedVisit(id, { ...defaults, ...options });
  visit.payload.signature = {
    id: randomUUID(),
    assignmentId: id,
    signerName: 'Erna Müller',
    signerRole: 'client',
    status: 'signed',
    strokesSvg: toStrokesSvg({ width: 600, height: 240 }, 'M10 10L200 120'),
    signedAt: at('07:26'),
    contentHash: sha256(signedContent(id, visit.payload)),
    ...signature,
  };
  return visit;
}

const WASH = { label: 'Ganzwaschung', unit: 'flat' } as const;

/** What a phone copies of assignment a1. */
export const COPY = {
  client: { id: 'c1', displayName: 'Erna Müller' },
  planned: {
    date: TODAY,
    start: at('07:00'),
    end: at('07:30'),
    services: [{ code: 'wash', quantity: 1, ...WASH }],
  },
} satisfies RecordCopy;

export function missedVisit(id: string, fields: Partial<AssignmentPayload> = {}): Visit {
  const visit = undoneVisit(id);
  const missed = { reason: 'nobody_opened', at: at('07:05') } as const;
  return { ...visit, payload: { ...visit.payload, ...COPY, missed, ...fields } };
}

/** What the gateway makes of Anna's wash at a1. */
export function asStored({ payload }: Visit): StoredRecord {
  const services = payload.services.map((each) => ({ ...each, ...WASH }));
  return { ...payload, ...COPY, services, carer: { displayName: 'ANNA', personnelNo: 'P-anna' } };
}
