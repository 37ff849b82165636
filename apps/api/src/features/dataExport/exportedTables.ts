import type { DatabaseSchema } from '../../database/schema';

type TableName = keyof DatabaseSchema;
type ColumnName<Table extends TableName> = keyof DatabaseSchema[Table] & string;

export interface TableExport<Column = string> {
  /** A row is exported when one of these columns holds the user's id. */
  userColumns?: Column[];
  /** A row is exported when this column holds the id of one of the user's spots. */
  spotColumn?: Column;
  /** Credentials, internal values and other people's data. */
  omittedColumns?: Column[];
}

/** Each becomes `data/{table}.json`. A table that references `user` belongs here or in `EXEMPT_TABLES`. */
export const EXPORTED_TABLES: { [Table in TableName]?: TableExport<ColumnName<Table>> } = {
  user: { userColumns: ['id'] },
  session: { userColumns: ['userId'], omittedColumns: ['id'] },
  appleAccount: { userColumns: ['userId'], omittedColumns: ['refreshToken'] },
  spot: {
    userColumns: ['ownerId'],
    omittedColumns: ['searchVector', 'isOwnerPrivate', 'ownerSuspendedAt', 'ownerDeletedAt'],
  },
  photo: { spotColumn: 'spotId', omittedColumns: ['renditionKey'] },
  upload: { userColumns: ['ownerId'] },
  hpEntry: { userColumns: ['userId'], omittedColumns: ['actorId'] },
  firstAppearance: { spotColumn: 'spotId' },
  follow: { userColumns: ['followerId', 'followeeId'] },
  block: { userColumns: ['blockerId'] },
  privacyZone: { userColumns: ['userId'] },
  spotLike: { userColumns: ['userId'] },
  savedSpot: { userColumns: ['userId'], omittedColumns: ['brandId', 'brandSortKey'] },
  comment: { userColumns: ['authorId'] },
  notification: { userColumns: ['userId'], omittedColumns: ['actorId', 'refId', 'sequenceNumber'] },
  mutedPushGroup: { userColumns: ['userId'] },
  report: { userColumns: ['reporterId'], omittedColumns: ['snapshot', 'targetUserId'] },
  readMark: { userColumns: ['userId'] },
  readPosition: { userColumns: ['userId'] },
  pollVote: { userColumns: ['userId'] },
  carOfDay: { spotColumn: 'spotId' },
  carOfDayVote: { userColumns: ['userId'] },
  correction: { userColumns: ['proposerId'], omittedColumns: ['reviewedBy', 'hasReachedModerators'] },
  correctionVote: { userColumns: ['userId'] },
  moderationDecision: { userColumns: ['targetUserId'], omittedColumns: ['moderatorId'] },
  card: { userColumns: ['ownerId'] },
};

/** The tables that reference `user` and are not exported, with the reason. */
export const EXEMPT_TABLES: { [Table in TableName]?: string } = {
  spotClaim: 'Holds only the ids of spots and uploads',
};
