import type { Schemas, SpotSummary } from '../../../api/types';
import { TILE_COLUMN_COUNT } from '../../../components/tiles/TileRow';

export type SavedBrand = Schemas['SavedBrand'] & {
  /** Set when the first page of all saved spots holds every spot of this brand. */
  spots?: SpotSummary[];
};

export type SavedRow =
  | { type: 'savedBrand'; key: string; brand: SavedBrand }
  | { type: 'savedTiles'; key: string; brand: SavedBrand; firstSpotIndex: number };

function attachSpots(brand: SavedBrand, firstSpots: SpotSummary[]): SavedBrand {
  const spots = firstSpots.filter(({ brandId }) => brandId === brand.brandId);
  return spots.length === brand.spotCount ? { ...brand, spots } : brand;
}

/** Builds every row from the counts alone, so that the index can jump to a brand whose spots are not loaded. */
export function buildSavedRows(brands: SavedBrand[], firstSpots: SpotSummary[]): SavedRow[] {
  return brands
    .map((brand) => attachSpots(brand, firstSpots))
    .flatMap((brand): SavedRow[] => [
      { type: 'savedBrand', key: `saved/${brand.brandId}`, brand },
      ...Array.from({ length: Math.ceil(brand.spotCount / TILE_COLUMN_COUNT) }, (_, rowIndex): SavedRow => ({
        type: 'savedTiles',
        key: `saved/${brand.brandId}/${rowIndex}`,
        brand,
        firstSpotIndex: rowIndex * TILE_COLUMN_COUNT,
      })),
    ]);
}
