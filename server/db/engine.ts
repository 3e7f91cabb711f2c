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
  /** For reading. It sees what is committed, and waits for no write. */
  query: Queries;
  /**
   * Runs `work` as one transaction, once no other of that name is running. The notices that it adds
   * go out with the commit, so a query that a listener makes in answer sees all that it wrote.
   */
  transact: (
    name: string,
    work: (tx: Queries, notices: Notice[]) => Promise<void>,
  ) => Promise<void>;
  /** Resolves, once listening, to the function that stops it. */
  listen: (listener: Listener) => Promise<() => Promise<void>>;
  close: () => Promise<void>;
}
