import {
  NO_WORK,
  type Assignment,
  type AssignmentPayload,
  type AssignmentRecord,
  type Instant,
  type Work,
} from '@social-care-shift/core';
import type { OutboxItem } from './outbox';

/** What a record needs to stand without the plan. Of the client it has the name alone. */
export interface AssignmentHeading extends Pick<
  Assignment,
  'id' | 'date' | 'tourId' | 'plannedStart' | 'plannedEnd' | 'plannedServices'
> {
  clientName: string;
  transmitted?: true;
}

export interface DoneTask {
  title: string;
  comment?: string;
  sentAt?: Instant;
}

/** One employee's work and outbox, which are stored together or not at all. */
export interface Journal {
  deviceId: string;
  revision: number;
  work: Work;
  /** One for each of `work.records`. */
  headings: Record<string, AssignmentHeading>;
  doneTasks: Record<string, DoneTask>;
  /** Oldest first, and at most one item for each thing. */
  outbox: OutboxItem[];
  lastSyncAt?: Instant;
}

export function emptyJournal(deviceId: string): Journal {
  return { deviceId, revision: 0, work: NO_WORK, headings: {}, doneTasks: {}, outbox: [] };
}

export function headingOf(source: Assignment | AssignmentHeading): AssignmentHeading {
  const { id, date, tourId, plannedStart, plannedEnd, plannedServices } = source;
  const clientName = 'client' in source ? source.client.displayName : source.clientName;
  return { id, date, tourId, plannedStart, plannedEnd, plannedServices, clientName };
}

export function recordIn(payload: AssignmentPayload): AssignmentRecord {
  const { status, actualStart, actualEnd, timeEntries, services, signature, note } = payload;
  return { status, actualStart, actualEnd, timeEntries, services, signature, note };
}
