import { findModel } from '@carspotting/domain/catalog/catalog';
import { findTrim } from '@carspotting/domain/catalog/nameMatching';
import type { IdentifiedCar } from './carIdentification';
import { EDITIONS_BY_MODEL_ID } from './editions/allEditions';
import type { Edition } from './editions/edition';

const POWER_TOLERANCE_KW = 2;
const DISPLACEMENT_TOLERANCE_CC = 10;

export interface EngineFigures {
  year: number | null;
  /** Combustion power, also for a hybrid. */
  powerKw: number | null;
  displacementCc: number | null;
}

function matchesFigures(edition: Edition, { year, powerKw, displacementCc }: EngineFigures): boolean {
  if (year === null || powerKw === null || displacementCc === null) return false;

  const [, firstYear, lastYear, editionPowerKw, editionDisplacementCc] = edition;
  return (
    year >= firstYear &&
    year <= lastYear &&
    Math.abs(powerKw - editionPowerKw) <= POWER_TOLERANCE_KW &&
    Math.abs(displacementCc - editionDisplacementCc) <= DISPLACEMENT_TOLERANCE_CC
  );
}

/** Returns the edition that the trade name states, else the only one that has these figures, else null. */
export function findLikelyEdition(car: IdentifiedCar, figures: EngineFigures): string | null {
  const model = findModel(car.brandId, car.modelName ?? '');
  if (!model) return null;

  const namedTrim = findTrim(model, `${model.name} ${car.trim ?? ''}`);
  if (namedTrim) return namedTrim.name;

  const editions = (EDITIONS_BY_MODEL_ID[model.id] ?? []).filter((edition) => matchesFigures(edition, figures));
  const [name = null, ...otherNames] = new Set(editions.map(([editionName]) => editionName));
  return otherNames.length === 0 ? name : null;
}
