import { LIMITS } from './limits';
import { buildSingleLineSchema } from './text';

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

/** The optional note with a dismissal, for the log. */
export const dismissalNoteSchema = buildSingleLineSchema(LIMITS.decisionReasonLength);

/** The reason that the affected user is told. */
export const decisionReasonSchema = dismissalNoteSchema.min(1, 'Give a reason');
