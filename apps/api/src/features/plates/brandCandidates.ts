import { findBrand, findBrandByName, type CatalogBrand } from '@carspotting/domain/catalog/catalog';
import { buildNameKey } from '@carspotting/domain/catalog/nameKeys';
import { findLeadingName } from './registryText';

/** Makes that are the name of a company, by the start of their name key. */
const BRAND_IDS_BY_COMPANY: [string, string[]][] = [
  ['automobililamborghini', ['lamborghini']],
  ['daimlerchryslerusa', ['chrysler', 'jeep', 'dodge']],
  ['daimlerchrysler', ['mercedes-benz', 'smart', 'chrysler', 'jeep']],
  ['faw', ['hongqi']],
  ['jaguarlandrover', ['land-rover', 'jaguar']],
  ['microcompactcar', ['smart']],
  ['polskifiat', ['fiat']],
  ['quattro', ['audi']],
  ['vwporsche', ['porsche']],
];

/** Finds the brand that `text` starts with, such as BMW in `BMW I` and Ford in `FORD-CNG-TECHNIK`. */
export function findLeadingBrand(text: string): CatalogBrand | undefined {
  return findLeadingName(text, findBrandByName)?.value;
}

/** Lists the brands that the registered `make` can stand for, most likely first. */
export function listMakeBrands(make: string): CatalogBrand[] {
  const makeKey = buildNameKey(make);
  const company = BRAND_IDS_BY_COMPANY.find(([companyKey]) => makeKey.startsWith(companyKey));
  const brands = company ? company[1].map(findBrand) : [findLeadingBrand(make)];
  return brands.filter((brand) => brand !== undefined);
}
