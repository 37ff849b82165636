import { calculateExtraPhotoHp, HP_PER_SPOT, HP_REASONS } from '@carspotting/domain/hp';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, DatabaseTransaction } from '../../database/database';
import type { SpotReward } from '../spots/spotSchemas';

/** Makes the `spot` and `extraPhotos` entries of `spot` match its `photoCount`. A trigger updates `user.hp`. */
export async function syncSpotHpEntries(
  transaction: DatabaseTransaction,
  spot: { id: string; ownerId: string; photoCount: number },
  now: Date,
): Promise<void> {
  const extraPhotoHp = calculateExtraPhotoHp(spot.photoCount);
  if (extraPhotoHp === 0) {
    await transaction.deleteFrom('hpEntry').where('spotId', '=', spot.id).where('reason', '=', 'extraPhotos').execute();
  }

  const subject = { spotId: spot.id, userId: spot.ownerId, createdAt: now };
  const entries = [
    { ...subject, reason: 'spot' as const, amount: HP_PER_SPOT },
    { ...subject, reason: 'extraPhotos' as const, amount: extraPhotoHp },
  ];
  await transaction
    .insertInto('hpEntry')
    .values(entries.filter((entry) => entry.amount > 0))
    .onConflict((conflict) =>
      conflict.constraint('hp_entry_subject').doUpdateSet((eb) => ({ amount: eb.ref('excluded.amount') })),
    )
    .execute();
}

/** Loads what publishing `spotId` earned, which excludes likes, and the HP total of `ownerId`. */
export async function getSpotReward(db: Database, ownerId: string, spotId: string): Promise<SpotReward> {
  const entryQuery = db
    .selectFrom('hpEntry')
    .select(['reason', 'amount'])
    .where('spotId', '=', spotId)
    .where('reason', '<>', 'like');
  const reward = await db
    .selectFrom('user')
    .select(['hp as totalHp', jsonArrayFrom(entryQuery).as('entries')])
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  reward.entries.sort((first, second) => HP_REASONS.indexOf(first.reason) - HP_REASONS.indexOf(second.reason));
  return reward;
}
