export const ACTIVITY_TYPES = ['travel', 'documentation', 'team_meeting', 'other'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const SIGNER_ROLES = ['client', 'representative'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];
