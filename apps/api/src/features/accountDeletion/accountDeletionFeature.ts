import { z } from 'zod';
import { runTransaction, type DatabaseTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { enqueueJob } from '../../services/jobs';
import { lockSpotsAndOwner } from '../../services/spots/spotWrites';
import { recordAccountDeletion } from '../../services/users/deletedAccounts';
import { eraseDeletedAccounts } from './accountErasure';
import { listAppleAuthorizations, revokeAppleAuthorization } from './appleRevocation';

const ERASURE_TASK_NAME = 'eraseDeletedAccounts';

const deleteAccountRouteSchema = {
  response: {
    200: z.object({
      needsManualAppleRevocation: z.boolean().describe('The user must remove the app from their Apple Account.'),
    }),
  },
};

/** Hides the account, revokes its sessions and sign-in codes, and enqueues its erasure. */
async function markAccountDeleted(transaction: DatabaseTransaction, userId: string, now: Date): Promise<void> {
  await lockSpotsAndOwner(transaction, userId);
  const user = await transaction
    .updateTable('user')
    .set({ deletedAt: now })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirst();
  await recordAccountDeletion(transaction, userId);
  await transaction.deleteFrom('session').where('userId', '=', userId).execute();
  if (user?.email) await transaction.deleteFrom('signInCode').where('email', '=', user.email).execute();
  await enqueueJob(transaction, ERASURE_TASK_NAME, {});
}

function registerAccountDeletionRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const { db, clock } = dependencies;

  server.delete('/v1/me', { config: { access: 'session' }, schema: deleteAccountRouteSchema }, async ({ viewerId }) => {
    // Read first: the job can erase these rows as soon as the transaction commits.
    const authorizations = await listAppleAuthorizations(db, viewerId);
    await runTransaction(db, (transaction) => markAccountDeleted(transaction, viewerId, clock.getCurrentTime()));
    const revocationResults = await Promise.all(
      authorizations.map((authorization) => revokeAppleAuthorization(dependencies, authorization)),
    );
    return { needsManualAppleRevocation: revocationResults.includes(false) };
  });
}

export const accountDeletionFeature: ApiFeature = {
  registerRoutes: registerAccountDeletionRoutes,
  createTasks: (dependencies) => ({ [ERASURE_TASK_NAME]: () => eraseDeletedAccounts(dependencies) }),
  // The job of a killed process stays locked for hours; these runs continue its work sooner.
  cronItems: [{ task: ERASURE_TASK_NAME, match: '40 * * * *' }],
  startupTaskNames: [ERASURE_TASK_NAME],
};
