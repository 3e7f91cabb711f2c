export const ACTIVITY_TYPES = ['travel', 'documentation', 'team_meeting', 'other'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const SIGNER_ROLES = ['client', 'representative'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

export const UNITS = ['minutes', 'count', 'flat'] as const;

export const MISSED_REASONS = [
  'nobody_opened',
  'client_declined',
  'in_hospital_or_away',
  'cancelled_at_short_notice',
  'other',
] as const;

export const OMISSION_REASONS = [
  'client_declined',
  'not_needed',
  'done_by_somebody_else',
  'other',
] as const;
