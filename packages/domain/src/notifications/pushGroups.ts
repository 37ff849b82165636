import type { NotificationType } from './notificationTypes';

/** One switch each in the settings, in this order. */
export const PUSH_GROUPS = [
  'likes',
  'comments',
  'follows',
  'followRequests',
  'carOfDay',
  'corrections',
  'account',
  'moderation',
] as const;
export type PushGroup = (typeof PUSH_GROUPS)[number];

export const PUSH_GROUP_LABELS: Record<PushGroup, string> = {
  likes: 'Likes',
  comments: 'Comments',
  follows: 'Followers',
  followRequests: 'Follow requests',
  carOfDay: 'Car of the Day',
  corrections: 'Corrections',
  account: 'Account notices',
  moderation: 'Moderation',
};

const PUSH_GROUPS_BY_TYPE: Record<NotificationType, PushGroup> = {
  like: 'likes',
  comment: 'comments',
  follow: 'follows',
  followRequest: 'followRequests',
  followAccepted: 'followRequests',
  codWin: 'carOfDay',
  correctionProposed: 'corrections',
  correctionApplied: 'corrections',
  correctionClosed: 'corrections',
  contentRemoved: 'account',
  contentRestored: 'account',
  accountSuspended: 'account',
  accountReinstated: 'account',
  moderationWork: 'moderation',
};

export function getPushGroup(type: NotificationType): PushGroup {
  return PUSH_GROUPS_BY_TYPE[type];
}

/** Lists the switches to show. Only moderators receive the `moderation` group. */
export function listPushGroups(isModerator: boolean): PushGroup[] {
  return PUSH_GROUPS.filter((group) => isModerator || group !== 'moderation');
}
