import type {
  AssignmentRecord,
  Day,
  Entity,
  Instant,
  Origin,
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

/** What an employee's phone sent. */
export interface Received extends InOrganisation {
  employeeId: string;
  /** When this state arrived, by the gateway's clock. */
  receivedAt: Instant;
}

export interface OrganisationRow {
  /** The organisation code, in lower case. */
  id: string;
  name: string;
  timeZone: string;
  officeKeyHash: string;
  /** The position of its newest feed event. It never falls, also not by a purge. */
  feedPosition: number;
  /** The furthest position from which a reader of the feed has gone on. Null without a reader. */
  feedReadPosition: number | null;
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
  /** When an import last listed the client, changed or not. */
  lastSentOn: Day;
}

export interface CatalogueRow extends InOrganisation, ServiceCatalogItem {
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
  /** Its owner has recorded that it did not take place. */
  missed: Bit;
  version: number;
}

/** One carer's record of a visit. The plan need not have the assignment. */
export interface AssignmentRecordRow extends Received {
  assignmentId: string;
  /** The billing day. Unstarted or with a wrong date: the planned day, or else that of arrival. */
  day: Day;
  /** The date on which its last stretch starts. Unstarted or with a wrong date: `day`. */
  lastDay: Day;
  /** The day under which its carer finds it: after midnight, a night tour's is before `day`. */
  tourDay: Day;
  /** The first start and the last end of its stretches, unless their date is wrong. */
  start: Instant | null;
  end: Instant | null;
  /** From the record's copy, so the client need not exist. */
  clientId: string | null;
  status: AssignmentRecord['status'];
  /** It did not take place, and the office has not planned it anew since. */
  missed: Bit;
  billable: Bit;
  /** `Flag[]` */
  flags: Json;
  /** When it last gained a flag. */
  flaggedAt: Instant;
  /** `StoredRecord` */
  payload: Json;
}

/** A shift, break or activity. The stretches of an assignment are in its record. */
export interface TimeEntryRow extends Received, Pick<Origin, 'deviceId' | 'revision'> {
  id: string;
  /** The date of `start` in the organisation's time zone. */
  day: Day;
  kind: TimeEntry['kind'];
  start: Instant;
  end: Instant | null;
  /** `Origin['basedOn']` */
  basedOn: Json | null;
  tookBack: Bit;
  /** `Flag[]` */
  flags: Json;
  /** `TimeEntry` */
  entry: Json;
}

export interface CorrectionRow extends Received {
  id: string;
  /** Empty for what was never recorded. */
  targetId: string;
  /** The work day that it is about. */
  day: Day;
  /** `CorrectionPayload` */
  payload: Json;
}

/** A state of a thing that was overruled by another phone's. */
export interface ConflictRow extends Received {
  entity: Entity;
  entityId: string;
  deviceId: string;
  revision: number;
  /** The day of the state that was stored. */
  day: Day;
  /** The standing state holds all of it, so the office is not told. */
  held: Bit;
  /** The payload that lost. An assignment's is a `StoredRecord`. */
  payload: Json;
}

/** An assignment was this employee's on this day, until it got another owner or day. */
export interface WithdrawalRow extends InOrganisation {
  assignmentId: string;
  employeeId: string;
  day: Day;
  /** Null if the office made the change. */
  takenById: string | null;
}

/** When an employee's phone was last heard from. */
interface ContactRow extends InOrganisation {
  employeeId: string;
  at: Instant;
}

/** What a purge leaves of a thing, so that it is neither billed twice nor planned again. */
interface TombstoneRow extends InOrganisation {
  kind: 'assignment' | 'task' | 'timeEntry';
  id: string;
  billed: Bit;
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

/** The plan need not have the task. */
export interface TaskRecordRow extends Received {
  taskId: string;
  /** `TaskPayload` */
  payload: Json;
}

/** Proof that an outbox item was acknowledged. No purge takes it, or the item would count again. */
export interface ReceiptRow extends InOrganisation {
  employeeId: string;
  itemId: string;
  fingerprint: string;
}

/** An outbox item that was refused. Its content is in the feed. */
export interface RefusalRow extends Received {
  fingerprint: string;
  day: Day;
  /** As the item named them, and empty where it did not. */
  itemId: string;
  entity: string;
  entityId: string;
  /** The visit that it records or corrects. */
  assignmentId: string;
  clientName: string;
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
  type: Entity | 'takeover' | 'message' | 'refused' | 'conflict';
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
  /** Empty, except during a health check. */
  trialWrites: { filler: string };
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
  corrections: CorrectionRow;
  conflicts: ConflictRow;
  withdrawals: WithdrawalRow;
  contacts: ContactRow;
  tombstones: TombstoneRow;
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
