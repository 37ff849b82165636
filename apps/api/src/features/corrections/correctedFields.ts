import { applyCarChanges } from '@carspotting/domain/catalog/carChanges';
import type { StoredCorrection } from '../../services/corrections/correctionClosing';
import type { SpotChanges, SpotFields } from '../../services/spots/spotColumns';

type CorrectedSpot = Pick<SpotFields, 'brandId' | 'modelName' | 'trim' | 'lookupFilledFields'>;

/** As in the spot form, a catalog trim that only the previous car has is cleared. */
function buildCarChanges(spot: CorrectedSpot, brandId: string, modelName: string | null): SpotChanges {
  const previousCar = { brandId: spot.brandId, modelName: spot.modelName ?? '', trim: spot.trim ?? '' };
  const { trim } = applyCarChanges(previousCar, { brandId, modelName: modelName ?? '' });
  return { modelName, likelyEdition: null, ...(trim !== previousCar.trim && { trim: null }) };
}

function buildValueChanges(spot: CorrectedSpot, { field, newValue, newModelName }: StoredCorrection): SpotChanges {
  switch (field) {
    case 'brandId':
      return { brandId: newValue, ...buildCarChanges(spot, newValue, newModelName) };
    case 'modelName':
      return buildCarChanges(spot, spot.brandId, newValue);
    case 'trim':
    case 'colour':
      return { [field]: newValue };
    case 'year':
    case 'powerCombustionKw':
    case 'powerElectricKw':
      return { [field]: Number(newValue) };
  }
}

/** Builds the changes that apply `correction`. A corrected field no longer counts as filled by the plate lookup. */
export function buildCorrectedFields(spot: CorrectedSpot, correction: StoredCorrection): SpotChanges {
  const changes = buildValueChanges(spot, correction);
  return { ...changes, lookupFilledFields: spot.lookupFilledFields.filter((field) => !(field in changes)) };
}
