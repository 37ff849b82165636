import type { ModerationAction, ModerationTargetType } from '@carspotting/domain/moderationActions';
import type { Generated } from 'kysely';

/** Outlives what it refers to: each id becomes null when its row is deleted. */
export interface ModerationDecisionTable {
  id: Generated<string>;
  moderatorId: string | null;
  action: ModerationAction;
  targetType: ModerationTargetType;
  /** The target user, the author of the target content, or the proposer of the target correction. */
  targetUserId: string | null;
  spotId: string | null;
  commentId: string | null;
  correctionId: string | null;
  /** The moderator's words. Erased with the moderator's or the target user's account. */
  reason: string | null;
  createdAt: Date;
}

export interface ModerationTables {
  moderationDecision: ModerationDecisionTable;
}
