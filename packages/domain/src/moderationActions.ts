export const MODERATION_ACTIONS = [
  'approveCorrection',
  'rejectCorrection',
  'dismissReport',
  'removeContent',
  'restoreContent',
  'suspendUser',
  'reinstateUser',
  'createPoll',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export const MODERATION_TARGET_TYPES = ['correction', 'spot', 'comment', 'user', 'poll'] as const;
export type ModerationTargetType = (typeof MODERATION_TARGET_TYPES)[number];
