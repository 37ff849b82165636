import type { BrandDefinition } from '../brandDefinition';

export const ITALIAN_BRANDS: BrandDefinition[] = [
  { name: 'Ferrari', tier: 'epic', models: { rare: 'Roma', epic: '458, 488, SF90 Stradale', legendary: 'F40, F50' } },
  { name: 'Lamborghini', tier: 'epic', models: { rare: 'Urus', epic: 'Aventador, Huracán', legendary: 'Miura' } },
];
