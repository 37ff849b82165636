import { sql, type InferResult } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPageSchema } from '../../http/pagination';
import { buildUserVisibilityFilter, type UserIdOperand } from '../visibility';
import { buildFollowStatus, followStatusSchema } from './followStatus';
import { buildUserSummary, USER_SUMMARY_COLUMNS, userSummarySchema } from './userSummary';

/** A row of a user list, with what its follow button needs. */
export const listedUserSchema = userSummarySchema
  .extend({ isPrivate: z.boolean(), followStatus: followStatusSchema.describe('The viewer’s follow of this user.') })
  .meta({ id: 'ListedUser' });
export type ListedUser = z.infer<typeof listedUserSchema>;

export const listedUserPageSchema = buildPageSchema(listedUserSchema).meta({ id: 'ListedUserPage' });

/** Selects the columns of `buildListedUser` from the users whom `viewerId` may see. */
export function selectListedUsers(db: Database, viewerId: UserIdOperand) {
  return db
    .selectFrom('user')
    .select(USER_SUMMARY_COLUMNS)
    .select(buildFollowStatus(viewerId, sql.ref<string>('user.id')).as('followStatus'))
    .where(buildUserVisibilityFilter(viewerId));
}

type ListedUserRow = InferResult<ReturnType<typeof selectListedUsers>>[number];

export function buildListedUser(publicUrl: string, row: ListedUserRow): ListedUser {
  return { ...buildUserSummary(publicUrl, row), isPrivate: row.isPrivate, followStatus: row.followStatus };
}

/** A private account shows its spots, figures and lists to itself and its followers only. */
export function canSeeAccountDetails(viewerId: string, row: ListedUserRow): boolean {
  return !row.isPrivate || row.id === viewerId || row.followStatus === 'active';
}
