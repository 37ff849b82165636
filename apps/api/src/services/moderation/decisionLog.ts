import type { Insertable } from 'kysely';
import type { DatabaseTransaction } from '../../database/database';
import type { ModerationDecisionTable } from '../../database/tables/moderationTables';

export type NewDecision = Omit<Insertable<ModerationDecisionTable>, 'id' | 'createdAt'> & { moderatorId: string };

/** Appends to the decision log. Pass the transaction that carries out the decision. */
export async function logDecision(transaction: DatabaseTransaction, decision: NewDecision, now: Date): Promise<void> {
  await transaction
    .insertInto('moderationDecision')
    .values({ ...decision, createdAt: now })
    .execute();
}

/** Erases the reasons written by or about `userId`. Call it before the user's row is deleted. */
export async function eraseDecisionReasons(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction
    .updateTable('moderationDecision')
    .set({ reason: null })
    .where((eb) => eb.or([eb('moderatorId', '=', userId), eb('targetUserId', '=', userId)]))
    .execute();
}
