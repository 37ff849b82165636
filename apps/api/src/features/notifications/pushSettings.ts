import { PUSH_GROUPS, type PushGroup } from '@carspotting/domain/notifications/pushGroups';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/database';

export type PushPreferences = Record<PushGroup, boolean>;

/** Every group is on until the user turns it off. */
export async function getPushPreferences(db: Database, userId: string): Promise<PushPreferences> {
  const rows = await db.selectFrom('mutedPushGroup').select('pushGroup').where('userId', '=', userId).execute();
  const mutedGroups = rows.map((row) => row.pushGroup);
  return Object.fromEntries(PUSH_GROUPS.map((group) => [group, !mutedGroups.includes(group)])) as PushPreferences;
}

export async function updatePushPreferences(
  db: Database,
  userId: string,
  changes: Partial<PushPreferences>,
): Promise<void> {
  const enabledGroups = PUSH_GROUPS.filter((group) => changes[group] === true);
  const mutedGroups = PUSH_GROUPS.filter((group) => changes[group] === false);
  await sql`
    with enabled as (
      delete from "mutedPushGroup" where "userId" = ${userId} and "pushGroup" = any(${enabledGroups}::text[])
    )
    insert into "mutedPushGroup" ("userId", "pushGroup") select ${userId}::uuid, unnest(${mutedGroups}::text[])
    on conflict do nothing
  `.execute(db);
}

/** Makes `token` the one device token of `sessionId`, unless a later session holds that token. */
export async function registerDeviceToken(
  transaction: DatabaseTransaction,
  sessionId: string,
  token: string,
): Promise<void> {
  const session = await transaction
    .selectFrom('session')
    .select('createdAt')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  // The user signed out while this request was in progress.
  if (!session) return;

  await transaction.deleteFrom('deviceToken').where('sessionId', '=', sessionId).where('token', '<>', token).execute();
  await sql`
    insert into "deviceToken" (token, "sessionId") values (${token}, ${sessionId})
    on conflict (token) do update set "sessionId" = excluded."sessionId"
    where not exists (select from session where id = "deviceToken"."sessionId" and "createdAt" > ${session.createdAt})
  `.execute(transaction);
}
