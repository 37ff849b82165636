import type { BrandDefinition } from '../brandDefinition';
import { AMERICAN_BRANDS } from './america';
import { OTHER_ASIAN_BRANDS } from './asia';
import { BRITISH_BRANDS } from './britain';
import { OTHER_EUROPEAN_BRANDS } from './europe';
import { FRENCH_BRANDS } from './france';
import { GERMAN_VOLUME_BRANDS } from './germany';
import { GERMAN_SPECIALIST_BRANDS } from './germanySpecialists';
import { ITALIAN_BRANDS } from './italy';
import { JAPANESE_BRANDS } from './japan';

export const BRAND_DEFINITIONS: BrandDefinition[] = [
  ...AMERICAN_BRANDS,
  ...OTHER_ASIAN_BRANDS,
  ...BRITISH_BRANDS,
  ...OTHER_EUROPEAN_BRANDS,
  ...FRENCH_BRANDS,
  ...GERMAN_VOLUME_BRANDS,
  ...GERMAN_SPECIALIST_BRANDS,
  ...ITALIAN_BRANDS,
  ...JAPANESE_BRANDS,
];
