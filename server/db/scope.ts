import type { Queries } from './tables';

/** One write for one organisation. */
export interface WriteScope {
  tx: Queries;
  orgId: string;
  timeZone: string;
  /** The gateway's clock, in milliseconds since 1970. */
  now: number;
}
