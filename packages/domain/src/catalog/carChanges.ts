import { findModel } from './catalog';
import { listTrims } from './typeAhead';

/** An unknown model or trim is empty text. */
interface CarFields {
  brandId: string | null;
  modelName: string;
  trim: string;
}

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
