import type { PasswordCost } from './auth/passwords';
import type { Database } from './db/database';
import type { Settings } from './settings';

/** What every feature of the gateway is given. */
export interface Context {
  db: Database;
  settings: Settings;
  /** Milliseconds since 1970. */
  now: () => number;
  passwordCost: PasswordCost;
}
