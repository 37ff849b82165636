import {
  findBrandByName,
  findModel,
  OTHER_BRAND_ID,
  type CatalogBrand,
  type CatalogModel,
} from '@carspotting/domain/catalog/catalog';
import { buildNameKey } from '@carspotting/domain/catalog/nameKeys';
import { findModelByTrim } from '@carspotting/domain/catalog/nameMatching';
import { findLeadingBrand, listMakeBrands } from './brandCandidates';
import { findLeadingName, formatRegistryText, normalizeRegistryText } from './registryText';
import { rewriteTradeName } from './tradeNameRules';

export interface RegisteredName {
  make: string;
  tradeName: string;
  year: number | null;
}

export interface IdentifiedCar {
  brandId: string;
  /** The catalog's spelling, else the trade name as free text. */
  modelName: string | null;
  trim: string | null;
}

/** Removes the name of `brand` from the start of `tradeName`: `TOYOTA AYGO` becomes `AYGO`. */
function removeBrandName(brand: CatalogBrand, tradeName: string): string {
  const match = findLeadingName(tradeName, (name) => (findBrandByName(name) === brand ? brand : undefined));
  return match?.remainingText.replace(/^[\s-]+/, '') ?? tradeName;
}

function buildCar(model: CatalogModel, trimText: string): IdentifiedCar {
  const trim = formatRegistryText(trimText);
  const catalogTrim = model.trims.find(({ name }) => buildNameKey(name) === buildNameKey(trim ?? ''));
  return { brandId: model.brandId, modelName: model.name, trim: catalogTrim?.name ?? trim };
}

function matchCatalogModel(brand: CatalogBrand, tradeName: string, year: number | null): IdentifiedCar | undefined {
  const modelText = rewriteTradeName(brand.id, removeBrandName(brand, tradeName), year);
  // Some models have the brand in their name: Range Rover Sport, MGB, DS 3.
  const spellings = [modelText, tradeName, `${normalizeRegistryText(brand.name)} ${modelText}`];
  const [match] = spellings.flatMap((text) => findLeadingName(text, (name) => findModel(brand.id, name)) ?? []);
  if (match) return buildCar(match.value, match.remainingText);

  const model = findModelByTrim(brand.id, modelText);
  return model && buildCar(model, modelText);
}

/** Converts the registry's make and trade name to a catalog brand and, where possible, a catalog model. */
export function identifyCar(registeredName: RegisteredName): IdentifiedCar {
  const { year } = registeredName;
  const make = normalizeRegistryText(registeredName.make);
  const tradeName = normalizeRegistryText(registeredName.tradeName);
  const makeBrands = listMakeBrands(make);

  // The trade name can name the brand (make FIAT, `ABARTH 500`) or complete it (make AUSTIN, `HEALEY 3000`).
  const namedCandidates = [tradeName, `${make} ${tradeName}`].flatMap((text) => {
    const brand = findLeadingBrand(text);
    return brand ? [{ brand, text }] : [];
  });
  const candidates = [...makeBrands.map((brand) => ({ brand, text: tradeName })), ...namedCandidates];
  const [catalogCar] = candidates.flatMap(({ brand, text }) => matchCatalogModel(brand, text, year) ?? []);
  if (catalogCar) return catalogCar;

  const [brand] = makeBrands;
  if (brand) {
    const modelText = rewriteTradeName(brand.id, removeBrandName(brand, tradeName), year);
    return { brandId: brand.id, modelName: formatRegistryText(modelText), trim: null };
  }
  const fullName = tradeName.startsWith(make) ? tradeName : `${make} ${tradeName}`;
  return { brandId: OTHER_BRAND_ID, modelName: formatRegistryText(fullName), trim: null };
}
