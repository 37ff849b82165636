import { CORRECTION_FIELDS, type CorrectableValues } from '@carspotting/domain/corrections';
import type { DatabaseTransaction } from '../../database/database';
import { closeCorrections } from './correctionClosing';

interface SpotRevision {
  spotId: string;
  previous: CorrectableValues;
  current: CorrectableValues;
}

/**
 * Closes the open corrections that a change of the spot made obsolete, and ends the credit for each changed field.
 * A new brand or model closes them all: the other fields describe that car, and a brand correction includes a model.
 */
export async function supersedeCorrections(
  transaction: DatabaseTransaction,
  { spotId, previous, current }: SpotRevision,
  now: Date,
): Promise<void> {
  const changedFields = CORRECTION_FIELDS.filter((field) => previous[field] !== current[field]);
  if (changedFields.length === 0) return;

  const isCarChanged = changedFields.includes('brandId') || changedFields.includes('modelName');
  const obsoleteFields = isCarChanged ? CORRECTION_FIELDS : changedFields;
  await closeCorrections(
    transaction,
    (eb) => eb('spotId', '=', spotId).and('field', 'in', obsoleteFields),
    { outcome: 'superseded' },
    now,
  );
  await transaction
    .updateTable('correction')
    .set({ isCredited: false })
    .where('spotId', '=', spotId)
    .where('field', 'in', changedFields)
    .where('isCredited', '=', true)
    .execute();
}
