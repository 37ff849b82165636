import type { BrandDefinition } from '../brandDefinition';
import { GERMAN_BRANDS } from './germany';
import { ITALIAN_BRANDS } from './italy';

export const BRAND_DEFINITIONS: BrandDefinition[] = [...GERMAN_BRANDS, ...ITALIAN_BRANDS];
