export const DAYS_PER_SEED = 5;

export const COUNTS = {
  carerDays: 'carer-days',
  billable: 'billable visits',
  saved: 'taps shown as saved',
  not_saved: 'taps shown as not saved',
  killed: 'taps cut off by a kill',
  overruled: 'details overruled, as their visit or entry had been finished from elsewhere',
  lost: 'lost',
  doubled: 'doubled',
  wrong: 'other faults',
};

/** What a worker tells of one seed. */
export interface Summary {
  counts: Partial<Record<keyof typeof COUNTS, number>>;
  faults: string[];
}
