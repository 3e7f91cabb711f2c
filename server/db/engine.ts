import type { Queries } from './tables';

export type Dialect = 'sqlite' | 'postgres';

/** These employees have something to fetch again. */
export interface ChangeNotice {
  type: 'plan' | 'threads';
  orgId: string;
  employeeIds: string[];
}

/** Tells every gateway process where to look. It carries ids only; the facts are in the tables. */
export type Notice =
  | { type: 'message'; orgId: string; threadId: string; messageId: string }
  | { type: 'read'; orgId: string; threadId: string; employeeId: string }
  | { type: 'sessionsEnded'; orgId: string }
  | ChangeNotice;

export interface Listener {
  onNotice: (notice: Notice) => void;
  /** Notices may have been missed. */
  onGap: () => void;
}

/** The little that SQLite and PostgreSQL do differently. */
export interface Engine {
  dialect: Dialect;
  query: Queries;
  /** Waits until no other transaction holds this name, and holds it until `tx` ends. */
  lock: (tx: Queries, name: string) => Promise<void>;
  /** A query that a listener makes in answer sees all that `tx` wrote. */
  announce: (tx: Queries, notice: Notice) => Promise<void>;
  /** Resolves, once listening, to the function that stops it. */
  listen: (listener: Listener) => Promise<() => Promise<void>>;
}
