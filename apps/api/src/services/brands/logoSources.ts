import { createRequire } from 'node:module';
import { findBrandByName } from '@carspotting/domain/catalog/catalog';

export const LOGO_STYLES = ['monochrome', 'colour'] as const;
export type LogoStyle = (typeof LOGO_STYLES)[number];

export interface LogoSource {
  filePath: string;
  style: LogoStyle;
}

/** Listed explicitly, because the `burton`, `lucid` and `proton` icons belong to other companies. */
const SIMPLE_ICONS_BRAND_IDS = `acura aston-martin audi bentley bmw bugatti cadillac chevrolet chrysler citroen dacia
  daf ferrari fiat ford honda hyundai infiniti iveco jeep kia koenigsegg ktm lada lamborghini mahindra man maserati
  mazda mclaren mg mini mitsubishi nissan opel peugeot polestar porsche ram renault rolls-royce seat skoda smart subaru
  suzuki tata tesla toyota vauxhall volkswagen volvo xiaomi`;

const CAR_MAKES_ICONS_BRAND_IDS = `alfa-romeo buick daewoo dodge fisker genesis gmc hummer isuzu jaguar land-rover
  lexus lincoln lotus maybach mercedes-benz mercury oldsmobile plymouth pontiac saab spyker`;

const require = createRequire(import.meta.url);

/** Maps a brand's name to a file of the package. */
const colourLogoFileNames: Record<string, string> = require('car-brand-logos/brands.json');

function listMonochromeSources(brandIds: string, buildSpecifier: (brandId: string) => string): [string, LogoSource][] {
  return brandIds
    .split(/\s+/)
    .map((brandId) => [brandId, { filePath: require.resolve(buildSpecifier(brandId)), style: 'monochrome' }]);
}

function listColourSources(): [string, LogoSource][] {
  return Object.entries(colourLogoFileNames).flatMap(([brandName, fileName]) => {
    const brand = findBrandByName(brandName);
    return brand ? [[brand.id, { filePath: require.resolve(`car-brand-logos/${fileName}`), style: 'colour' }]] : [];
  });
}

/** A later entry replaces an earlier one, so a monochrome logo is preferred. */
const logoSourcesByBrandId = new Map([
  ...listColourSources(),
  ...listMonochromeSources(CAR_MAKES_ICONS_BRAND_IDS, (id) => `car-makes-icons/svgs/${id.replaceAll('-', ' ')}.svg`),
  ...listMonochromeSources(SIMPLE_ICONS_BRAND_IDS, (id) => `simple-icons/icons/${id.replaceAll('-', '')}.svg`),
]);

export function findLogoSource(brandId: string): LogoSource | undefined {
  return logoSourcesByBrandId.get(brandId);
}

export function listBrandIdsWithLogo(style: LogoStyle): string[] {
  return [...logoSourcesByBrandId].filter(([, source]) => source.style === style).map(([brandId]) => brandId);
}

export function buildLogoUrl(publicUrl: string, brandId: string): string {
  return `${publicUrl}/v1/brands/${brandId}/logo.png`;
}
