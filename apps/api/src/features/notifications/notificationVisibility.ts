import { sql, type Expression, type SqlBool } from 'kysely';
import { buildCommentVisibilityFilter } from '../../services/comments/commentVisibility';
import { buildFollowStatus } from '../../services/users/followStatus';
import { buildSpotVisibilityFilter, buildUserVisibilityFilter } from '../../services/visibility';

/** The notifications of one of these types and one `refId` are shown as one: the newest. */
const GROUPED_TYPES = sql`('like', 'moderationWork')`;

/** Matches while the recipient may see the actor, and the like, comment, follow or role behind the row still exists. */
function buildCauseFilter(recipientId: string, alias: string): Expression<SqlBool> {
  const row = sql.table(alias);
  const actorId = sql.ref<string>(`${alias}.actorId`);
  return sql<SqlBool>`(
    (
      ${actorId} is null
      or (select ${buildUserVisibilityFilter(recipientId)} from "user" where "user".id = ${actorId})
    )
    and case ${row}.type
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
    end
  )`;
}

/** Matches the `notification` rows that `recipientId` may see. An author is told of a removal on any spot. */
export function buildNotificationVisibilityFilter(recipientId: string): Expression<SqlBool> {
  return sql<SqlBool>`(
    notification."userId" = ${recipientId}
    and ${buildCauseFilter(recipientId, 'notification')}
    and (
      notification."spotId" is null
      or notification.type in ('contentRemoved', 'contentRestored')
      or (
        select ${buildSpotVisibilityFilter(recipientId)} from spot join "user" owner on owner.id = spot."ownerId"
        where spot.id = notification."spotId"
      )
    )
  )`;
}

/** Matches the `member` rows in the group of the query's `notification` row. */
function buildGroupFilter(): Expression<SqlBool> {
  return sql<SqlBool>`member."userId" = notification."userId"
    and member.type = notification.type and member."refId" = notification."refId"`;
}

/** Matches the visible rows that the Activity list shows: of each group, only the newest. */
export function buildListedNotificationFilter(recipientId: string): Expression<SqlBool> {
  return sql<SqlBool>`case
    when notification.type in ${GROUPED_TYPES} and notification.id is distinct from (
      select member.id from notification member
      where ${buildGroupFilter()} and ${buildCauseFilter(recipientId, 'member')}
      order by member."createdAt" desc, member."sequenceNumber" desc limit 1
    ) then false
    else ${buildNotificationVisibilityFilter(recipientId)}
  end and notification."userId" = ${recipientId}`;
}

/** Counts the other visible likes of the spot of the query's `notification` row. */
export function buildOtherActorCount(recipientId: string) {
  return sql<number>`case when notification.type = 'like' then (
    select count(*) from "spotLike" join "user" on "user".id = "spotLike"."userId"
    where "spotLike"."spotId" = notification."spotId"
      and "user".id not in (notification."actorId", notification."userId") and ${buildUserVisibilityFilter(recipientId)}
  ) else 0 end`;
}
