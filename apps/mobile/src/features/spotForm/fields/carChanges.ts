import { findModel } from '@carspotting/domain/catalog/catalog';
import { listTrims } from '@carspotting/domain/catalog/typeAhead';
import type { SpotDraftFields } from '../../../storage/spotDraft';

type CarFields = Pick<SpotDraftFields, 'brandId' | 'modelName' | 'trim'>;

function hasCatalogModel({ brandId, modelName }: CarFields): boolean {
  return findModel(brandId ?? '', modelName) !== undefined;
}

function hasCatalogTrim({ brandId, modelName, trim }: CarFields): boolean {
  return listTrims(brandId ?? '', modelName).some(({ name }) => name === trim);
}

/** Applies `changes`, and clears a catalog model or trim that only the previous car has. Free text stays. */
export function applyCarChanges({ brandId, modelName, trim }: CarFields, changes: Partial<CarFields>): CarFields {
  const previousCar = { brandId, modelName, trim };
  const car = { ...previousCar, ...changes };
  if (changes.modelName === undefined && hasCatalogModel(previousCar) && !hasCatalogModel(car)) car.modelName = '';
  if (hasCatalogTrim(previousCar) && !hasCatalogTrim(car)) car.trim = '';
  return car;
}
