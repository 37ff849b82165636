import { randomBytes } from 'node:crypto';
import type { TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database, DatabaseTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { HOUR_MS } from '../durations';
import { enqueueJob } from '../jobs';
import { buildOriginalKey } from './mediaKeys';

const mediaJobSchema = z.object({ key: z.string() });
const originalJobSchema = z.object({ spotId: z.string(), photoId: z.string() });

export const versionKeySchema = z.string().regex(/^[\w-]{1,64}$/);

/** Creates a `renditionKey` or an `avatarKey`. None is used twice, so a late deletion cannot reach a live file. */
export function createVersionKey(): string {
  return randomBytes(8).toString('hex');
}

/** The time by which a request has committed or failed. The job queue runs on the system clock. */
export function getCommitDeadline(): Date {
  return new Date(Date.now() + HOUR_MS);
}

/** Deletes the file at `key`, or the files below it. Only for a key that is never written again. */
export async function enqueueMediaDeletion(db: Database, key: string): Promise<void> {
  await enqueueJob(db, 'deleteMedia', { key });
}

/** Call before writing to a new `key`: its files are deleted unless a transaction commits `cancelMediaDeletion`. */
export async function scheduleMediaDeletion(db: Database, key: string): Promise<void> {
  await enqueueJob(db, 'deleteMedia', { key }, { runAt: getCommitDeadline(), jobKey: key });
}

/** Resolves to false when the deletion has already started. */
export async function cancelMediaDeletion(transaction: DatabaseTransaction, key: string): Promise<boolean> {
  const { rows } = await sql<{ attempts: number | null }>`
    select attempts from graphile_worker.remove_job(${key})`.execute(transaction);
  return rows[0]?.attempts === 0;
}

/** Deletes an original unless an upload or a photo has it by then: the phone may send the same id again. */
export async function enqueueOriginalDeletion(
  db: Database,
  spotId: string,
  photoId: string,
  runAt?: Date,
): Promise<void> {
  await enqueueJob(db, 'deleteUnreferencedOriginal', { spotId, photoId }, { runAt });
}

/** Whether an upload or a published photo has this original. */
export async function isOriginalReferenced(db: Database, spotId: string, photoId: string): Promise<boolean> {
  const row = await db
    .selectFrom('upload')
    .select('spotId')
    .where('spotId', '=', spotId)
    .where('photoId', '=', photoId)
    .unionAll(db.selectFrom('photo').select('spotId').where('spotId', '=', spotId).where('id', '=', photoId))
    .executeTakeFirst();
  return row !== undefined;
}

export function createMediaDeletionTasks({ db, mediaStore }: ApiDependencies): TaskList {
  return {
    deleteMedia: (payload) => mediaStore.deleteRecursively(mediaJobSchema.parse(payload).key),

    async deleteUnreferencedOriginal(payload) {
      const { spotId, photoId } = originalJobSchema.parse(payload);
      await db.transaction().execute(async (transaction) => {
        // An upload writes its file and its row under the same lock.
        await transaction.selectFrom('spotClaim').select('spotId').where('spotId', '=', spotId).forUpdate().execute();
        if (await isOriginalReferenced(transaction, spotId, photoId)) return;
        await mediaStore.deleteRecursively(buildOriginalKey(spotId, photoId));
      });
    },
  };
}
