import type { BrandDefinition } from '../brandDefinition';

export const GERMAN_BRANDS: BrandDefinition[] = [
  {
    name: 'BMW',
    tier: 'common',
    models: { common: '1 Series, 3 Series|3er, 5 Series, X1, X3, X5', rare: 'M2, M3, M4, M5', legendary: 'M1' },
  },
  {
    name: 'Porsche',
    tier: 'uncommon',
    models: { uncommon: 'Boxster, Cayenne, Cayman, Macan, Panamera, Taycan', rare: '911', legendary: 'Carrera GT' },
    trims: { '911': { rare: 'Carrera, Carrera S', epic: 'GT3, GT3 RS, Turbo S' } },
  },
  {
    name: 'Volkswagen',
    tier: 'common',
    aliases: ['VW'],
    models: { common: 'Beetle, Golf, Passat, Polo, Tiguan, up!' },
    trims: { Golf: { common: 'GTI', uncommon: 'R' } },
  },
];
