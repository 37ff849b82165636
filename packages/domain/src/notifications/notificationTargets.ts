import type { NotificationType } from './notificationTypes';

/**
 * What a tap on a notification opens, and what its `refId` holds:
 * - `spot`, `comments`, `corrections`, `ownCorrections`: a spot id.
 * - `profile`, `followRequests`: the other user's id.
 * - `account`: the recipient's own id.
 * - `moderation`: a `ModerationQueue`.
 */
export type NotificationTarget =
  'spot' | 'comments' | 'corrections' | 'ownCorrections' | 'profile' | 'followRequests' | 'account' | 'moderation';

const TARGETS_BY_TYPE: Record<NotificationType, NotificationTarget> = {
  like: 'spot',
  comment: 'comments',
  follow: 'profile',
  followRequest: 'followRequests',
  followAccepted: 'profile',
  codWin: 'spot',
  correctionProposed: 'corrections',
  correctionApplied: 'spot',
  correctionClosed: 'ownCorrections',
  contentRemoved: 'spot',
  contentRestored: 'spot',
  accountSuspended: 'account',
  accountReinstated: 'account',
  moderationWork: 'moderation',
};

/** Returns undefined for a `type` that this version does not know. */
export function findNotificationTarget(type: string): NotificationTarget | undefined {
  return Object.entries(TARGETS_BY_TYPE).find(([knownType]) => knownType === type)?.[1];
}
