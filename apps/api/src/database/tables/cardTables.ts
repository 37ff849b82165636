import type { Generated } from 'kysely';

/** Outlives the cards that it numbered, so that no serial number is used twice. */
export interface CardSerialCounterTable {
  brandId: string;
  modelKey: string;
  lastSerialNumber: number;
}

/** A card's tier and content are those of its spot. */
export interface CardTable {
  id: Generated<string>;
  spotId: string;
  ownerId: string;
  /** `brandId` and `modelKey` name the model in whose series `serialNumber` was issued. */
  brandId: string;
  modelKey: string;
  serialNumber: number;
  createdAt: Date;
}

export interface CardTables {
  card: CardTable;
  cardSerialCounter: CardSerialCounterTable;
}
