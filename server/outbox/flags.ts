/** Why the office should look at a record that was accepted. */
export const FLAGS = [
  'reassigned',
  'cancelled',
  'duplicate',
  'catalogue_mismatch',
  'clock_adjusted',
  'overlong',
  'client_changed',
  'moved',
  'not_in_plan',
  'wrong_date',
  'overlap',
  'too_short',
] as const;
export type Flag = (typeof FLAGS)[number];
export type FlagChecks = Partial<Record<Flag, boolean>>;

export function raisedFlags(checks: FlagChecks): Flag[] {
  return FLAGS.filter((flag) => checks[flag]);
}
