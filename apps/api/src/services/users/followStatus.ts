import { FOLLOW_STATUSES, type FollowStatus } from '@carspotting/domain/follows';
import { sql } from 'kysely';
import { z } from 'zod';
import type { UserIdOperand } from '../visibility';

export const followStatusSchema = z.enum(FOLLOW_STATUSES);

export function buildFollowStatus(followerId: UserIdOperand, followeeId: UserIdOperand) {
  return sql<FollowStatus>`coalesce(
    (select status from follow where "followerId" = ${followerId} and "followeeId" = ${followeeId}), 'none'
  )`;
}
