export const DAYS_PER_SEED = 5;

export const COUNTS = {
  carerDays: 'carer-days',
  billable: 'billable visits',
  saved: 'taps shown as saved',
  not_saved: 'taps shown as not saved',
  killed: 'taps cut off by a kill',
  conflicts: 'conflicts between two phones',
  purged: 'billable visits purged',
  restores: 'backups restored',
  takenByRestore: "details that a restore took after the phone's copy had rightly gone",
  lost: 'lost',
  doubled: 'doubled',
  wrong: 'other faults',
};

/** What a worker tells of one seed. */
export interface Summary {
  counts: Partial<Record<keyof typeof COUNTS, number>>;
  faults: string[];
}
