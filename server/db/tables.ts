import type {
  AssignmentRecord,
  Day,
  Instant,
  ServiceCatalogItem,
  Task,
  TimeEntry,
} from '@social-care-shift/core';
import type { Kysely } from 'kysely';

// Columns are text or numbers only, so that both databases return the same values.
export type Bit = 0 | 1;
type Json = string;

/** Ids are unique within an organisation only. */
interface InOrganisation {
  orgId: string;
}

/** Which phone sent the last snapshot, and its place in that phone's order. */
export interface Origin {
  deviceId: string;
  revision: number;
}

export interface OrganisationRow {
  /** The organisation code, in lower case. */
  id: string;
  name: string;
  timeZone: string;
  officeKeyHash: string;
  /** The position of its newest feed event. It never falls, also not by a purge. */
  feedPosition: number;
}

export interface EmployeeRow extends InOrganisation {
  id: string;
  displayName: string;
  personnelNo: string;
  username: string;
  email: string | null;
  team: string | null;
  active: Bit;
  passwordHash: string | null;
  importedPasswordHash: string | null;
}

/** A session is the token pairs that share a `sessionId`. */
export interface TokenPairRow extends InOrganisation {
  accessHash: string;
  refreshHash: string;
  sessionId: string;
  employeeId: string;
  accessExpiresAt: Instant;
  refreshExpiresAt: Instant;
  used: Bit;
}

export interface SignInFailureRow {
  accountHash: string;
  count: number;
  expiresAt: Instant;
}

export interface ClientRow extends InOrganisation {
  id: string;
  displayName: string;
  addressText: string;
  careNotes: string;
}

interface CatalogueRow extends InOrganisation, ServiceCatalogItem {
  active: Bit;
}

export interface TourRow extends InOrganisation {
  id: string;
  day: Day;
  name: string;
  ownerEmployeeId: string;
  importedOwnerId: string;
  version: number;
}

export interface AssignmentRow extends InOrganisation {
  id: string;
  day: Day;
  tourId: string | null;
  importedTourId: string | null;
  clientId: string;
  ownerEmployeeId: string;
  importedOwnerId: string;
  /** `string[]` */
  formerOwnerIds: Json;
  plannedStart: Instant;
  plannedEnd: Instant;
  /** `PlannedService[]` */
  plannedServices: Json;
  notes: string | null;
  cancelled: Bit;
  /** This and the actual times follow the owner's record until somebody has signed. */
  status: AssignmentRecord['status'];
  actualStart: Instant | null;
  actualEnd: Instant | null;
  version: number;
}

export interface AssignmentRecordRow extends InOrganisation, Origin {
  assignmentId: string;
  employeeId: string;
  /** The assignment's day when the snapshot arrived. A later change of plan does not move it. */
  day: Day;
  status: AssignmentRecord['status'];
  billable: Bit;
  /** `Flag[]` */
  flags: Json;
  /** `AssignmentPayload` */
  payload: Json;
}

/** A shift, break or activity. The stretches of an assignment are in its record. */
export interface TimeEntryRow extends InOrganisation, Origin {
  employeeId: string;
  id: string;
  /** The date of `start` in the organisation's time zone. */
  day: Day;
  kind: TimeEntry['kind'];
  start: Instant;
  end: Instant | null;
  /** `Flag[]` */
  flags: Json;
  /** `TimeEntry` */
  entry: Json;
}

export interface TaskRow extends InOrganisation {
  id: string;
  employeeId: string;
  /** `string[]` */
  formerOwnerIds: Json;
  title: string;
  body: string;
  dueAt: Instant | null;
  priority: Task['priority'];
  comment: string | null;
  /** When the gateway learnt that it is done. Null while it is open. */
  doneAt: Instant | null;
}

interface TaskRecordRow extends InOrganisation, Origin {
  taskId: string;
  employeeId: string;
}

/** Proof that an outbox item was acknowledged. */
export interface ReceiptRow extends InOrganisation {
  employeeId: string;
  itemId: string;
  fingerprint: string;
  day: Day;
}

/** An outbox item that was refused. Its content is in the feed. */
interface RefusalRow extends InOrganisation {
  employeeId: string;
  fingerprint: string;
  day: Day;
  /** As the item named them, and empty where it did not. */
  entity: string;
  entityId: string;
  code: string;
  message: string;
}

/** An accepted takeover. */
export interface TakeoverRow extends InOrganisation {
  id: string;
  day: Day;
  targetType: 'tour' | 'assignment';
  targetId: string;
  fromEmployeeId: string;
  toEmployeeId: string;
  requestedAt: Instant;
}

interface ThreadRow extends InOrganisation {
  id: string;
  title: string;
  /** The position of its newest message. */
  position: number;
}

export interface ThreadMemberRow extends InOrganisation {
  threadId: string;
  employeeId: string;
  readPosition: number;
}

export interface MessageRow extends InOrganisation {
  threadId: string;
  position: number;
  id: string;
  day: Day;
  /** Empty for the office. */
  senderId: string;
  senderName: string;
  clientId: string;
  text: string;
  sentAt: Instant;
}

export interface FeedEventRow extends InOrganisation {
  position: number;
  /** Random, to tell this event from one that had its position before a restore. */
  nonce: string;
  /** The date of `at` in the organisation's time zone. */
  day: Day;
  type: 'assignment' | 'timeEntry' | 'task' | 'takeover' | 'message' | 'refused';
  at: Instant;
  itemId: string | null;
  employeeId: string;
  entityId: string;
  clientId: string | null;
  billable: Bit;
  /** `Flag[]` */
  flags: Json;
  data: Json;
}

export interface Tables {
  migrations: { version: number };
  organisations: OrganisationRow;
  employees: EmployeeRow;
  tokenPairs: TokenPairRow;
  signInFailures: SignInFailureRow;
  clients: ClientRow;
  catalogue: CatalogueRow;
  tours: TourRow;
  assignments: AssignmentRow;
  assignmentRecords: AssignmentRecordRow;
  timeEntries: TimeEntryRow;
  tasks: TaskRow;
  taskRecords: TaskRecordRow;
  receipts: ReceiptRow;
  refusals: RefusalRow;
  takeovers: TakeoverRow;
  threads: ThreadRow;
  threadMembers: ThreadMemberRow;
  messages: MessageRow;
  feedEvents: FeedEventRow;
}

/** The database, or a transaction in it. */
export type Queries = Kysely<Tables>;

export function toBit(value: boolean | undefined): Bit {
  return value ? 1 : 0;
}
