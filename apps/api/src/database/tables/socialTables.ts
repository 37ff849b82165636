import type { NotificationEvent, NotificationType } from '@carspotting/domain/notifications/notificationTypes';
import type { PushGroup } from '@carspotting/domain/notifications/pushGroups';
import type { ReportReason, ReportStatus, ReportTargetType } from '@carspotting/domain/reports';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface CommentTable {
  id: string;
  spotId: string;
  authorId: string;
  text: string;
  /** Set by a moderator; hides the comment from everyone. */
  removedAt: Date | null;
  createdAt: Date;
}

export interface NotificationTable {
  id: Generated<string>;
  /** Orders the rows that have the same `createdAt`. */
  sequenceNumber: GeneratedAlways<number>;
  /** The recipient. */
  userId: string;
  event: JSONColumnType<NotificationEvent>;
  type: GeneratedAlways<NotificationType>;
  refId: string;
  actorId: string | null;
  spotId: string | null;
  commentId: string | null;
  isRead: Generated<boolean>;
  isPushed: Generated<boolean>;
  createdAt: Date;
}

export interface DeviceTokenTable {
  token: string;
  sessionId: string;
}

/** A sent push message whose receipt has not been read yet. */
export interface PushTicketTable {
  id: string;
  token: string;
  createdAt: Date;
}

export interface MutedPushGroupTable {
  userId: string;
  pushGroup: PushGroup;
}

export interface SpotSnapshot {
  type: 'spot';
  ownerHandle: string;
  brandName: string;
  modelName: string | null;
  trim: string | null;
  year: number | null;
  colour: string | null;
  caption: string | null;
  tags: string[];
  localityName: string | null;
  lat: number | null;
  lng: number | null;
  photos: { photoId: string; renditionKey: string; thumbHash: string }[];
}

/** The reported content, as users other than its owner saw it at the time of the report. */
export type ReportSnapshot =
  | SpotSnapshot
  | { type: 'comment'; spotId: string; authorHandle: string; text: string }
  | { type: 'user'; handle: string; avatarKey: string | null };

export interface ReportTable {
  id: Generated<string>;
  /** Null for a report without an account, and after the reporter's account was deleted. */
  reporterId: string | null;
  targetType: ReportTargetType;
  /** Has no foreign key, so the report outlives deleted content. */
  targetId: string;
  /** The reported user, or the author of the reported content. */
  targetUserId: string;
  reason: ReportReason;
  text: string | null;
  snapshot: JSONColumnType<ReportSnapshot>;
  status: Generated<ReportStatus>;
  createdAt: Date;
}

export interface SocialTables {
  comment: CommentTable;
  notification: NotificationTable;
  deviceToken: DeviceTokenTable;
  pushTicket: PushTicketTable;
  mutedPushGroup: MutedPushGroupTable;
  report: ReportTable;
}
