import type { DatabaseTransaction } from '../../database/database';

interface CardModel {
  brandId: string;
  modelKey: string;
}

/** Returns the next number of the model's series. The counter's row stays locked until `transaction` ends. */
export async function issueSerialNumber(
  transaction: DatabaseTransaction,
  { brandId, modelKey }: CardModel,
): Promise<number> {
  const { lastSerialNumber } = await transaction
    .insertInto('cardSerialCounter')
    .values({ brandId, modelKey, lastSerialNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['brandId', 'modelKey'])
        .doUpdateSet((eb) => ({ lastSerialNumber: eb('cardSerialCounter.lastSerialNumber', '+', 1) })),
    )
    .returning('lastSerialNumber')
    .executeTakeFirstOrThrow();
  return lastSerialNumber;
}

/** Moves the spot's card, if it has one, to the series of its current model. The caller holds the spot's lock. */
export async function syncCardSerialNumber(
  transaction: DatabaseTransaction,
  spotId: string,
  { brandId, modelKey }: CardModel,
): Promise<void> {
  const card = await transaction
    .selectFrom('card')
    .select(['brandId', 'modelKey'])
    .where('spotId', '=', spotId)
    .executeTakeFirst();
  if (!card || (card.brandId === brandId && card.modelKey === modelKey)) return;

  const serialNumber = await issueSerialNumber(transaction, { brandId, modelKey });
  await transaction.updateTable('card').set({ brandId, modelKey, serialNumber }).where('spotId', '=', spotId).execute();
}
