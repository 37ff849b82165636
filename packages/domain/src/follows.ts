/** The state of one user's follow of another. `pending` is a request that a private account has not answered. */
export const FOLLOW_STATUSES = ['none', 'pending', 'active'] as const;
export type FollowStatus = (typeof FOLLOW_STATUSES)[number];
