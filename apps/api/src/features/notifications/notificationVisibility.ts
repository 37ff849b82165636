import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { buildRowExists } from '../../database/rowExistence';
import { buildCommentVisibilityFilter } from '../../services/comments/commentVisibility';
import { buildFollowStatus } from '../../services/users/followStatus';
import { USER_SUMMARY_COLUMNS } from '../../services/users/userSummary';
import { buildUserVisibilityFilter, selectVisibleSpots, type UserIdOperand } from '../../services/visibility';

/** The notifications of one of these types and one `refId` are shown as one: the newest. */
const GROUPED_TYPES = sql`('like', 'moderationWork')`;

/** Matches while the like, comment, follow or role behind the notification `alias` still exists. */
function buildCauseFilter(recipientId: UserIdOperand, alias: string): Expression<SqlBool> {
  const row = sql.table(alias);
  const actorId = sql.ref<string>(`${alias}.actorId`);
  return sql<SqlBool>`case ${row}.type
    when 'like' then (select true from "spotLike" where "userId" = ${actorId} and "spotId" = ${row}."spotId")
    when 'comment' then (
      select ${buildCommentVisibilityFilter(recipientId)}
      from comment join "user" author on author.id = comment."authorId" join spot on spot.id = comment."spotId"
      where comment.id = ${row}."commentId"
    )
    when 'follow' then ${buildFollowStatus(actorId, recipientId)} = 'active'
    when 'followRequest' then ${buildFollowStatus(actorId, recipientId)} = 'pending'
    when 'followAccepted' then ${buildFollowStatus(recipientId, actorId)} = 'active'
    when 'moderationWork' then (select role = 'moderator' from "user" where id = ${recipientId})
    else true
  end`;
}

/** Selects the actor of the notification `alias`, if `recipientId` may see them. */
function selectVisibleActor(db: Database, recipientId: UserIdOperand, alias: string) {
  return db
    .selectFrom('user')
    .select(USER_SUMMARY_COLUMNS)
    .where('user.id', '=', sql.ref<string>(`${alias}.actorId`))
    .where(buildUserVisibilityFilter(recipientId));
}

/**
 * Starts every query that reads notifications. It joins the `actor` and the `spot` that `recipientId` may see, and
 * omits a notification whose actor or spot is invisible. An author is told of a removal on any spot.
 */
export function selectVisibleNotifications(db: Database, recipientId: UserIdOperand) {
  const spot = selectVisibleSpots(db, recipientId)
    .select(['spot.id', 'spot.brandId', 'spot.modelName', 'spot.likeCount'])
    .where('spot.id', '=', sql.ref<string>('notification.spotId'));
  // With a limit, each subquery stays one index lookup for each notification.
  return db
    .selectFrom('notification')
    .leftJoinLateral(selectVisibleActor(db, recipientId, 'notification').limit(sql.lit(1)).as('actor'), (join) =>
      join.onTrue(),
    )
    .leftJoinLateral(spot.limit(sql.lit(1)).as('spot'), (join) => join.onTrue())
    .where('notification.userId', '=', recipientId)
    .where(buildCauseFilter(recipientId, 'notification'))
    .where(sql<SqlBool>`(notification."actorId" is null or actor.id is not null)`)
    .where(
      sql<SqlBool>`(
        notification."spotId" is null or spot.id is not null or notification.type in ('contentRemoved', 'contentRestored')
      )`,
    );
}

/** Matches the notifications that the Activity list shows: of each group, only the newest visible one. */
export function buildNewestOfGroupFilter(db: Database, recipientId: UserIdOperand): Expression<SqlBool> {
  const hasNewerMember = buildRowExists(sql`
    select from notification member
    where (member."userId", member.type, member."refId") = (notification."userId", notification.type, notification."refId")
      and (member."createdAt", member."sequenceNumber") > (notification."createdAt", notification."sequenceNumber")
      and (member."actorId" is null or ${buildRowExists(sql`${selectVisibleActor(db, recipientId, 'member')}`)})
      and ${buildCauseFilter(recipientId, 'member')}
  `);
  return sql<SqlBool>`(notification.type not in ${GROUPED_TYPES} or not ${hasNewerMember})`;
}

/** Counts the other visible likes of the `spot` of the query's `notification` row. */
export function buildOtherActorCount(recipientId: UserIdOperand) {
  return sql<number>`case when notification.type = 'like' and spot."likeCount" > 1 then (
    select count(*) from "spotLike" join "user" on "user".id = "spotLike"."userId"
    where "spotLike"."spotId" = notification."spotId"
      and "user".id not in (notification."actorId", notification."userId") and ${buildUserVisibilityFilter(recipientId)}
  ) else 0 end`;
}
