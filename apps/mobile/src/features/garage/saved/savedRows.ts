import type { Schemas } from '../../../api/types';
import { TILE_COLUMN_COUNT } from '../../../components/tiles/TileRow';

export type SavedBrand = Schemas['SavedBrand'];

export type SavedRow =
  | { type: 'savedBrand'; key: string; brand: SavedBrand }
  | { type: 'savedTiles'; key: string; brand: SavedBrand; firstSpotIndex: number };

/** Builds every row from the counts alone, so that the index can jump to a brand whose spots are not loaded. */
export function buildSavedRows(brands: SavedBrand[]): SavedRow[] {
  return brands.flatMap((brand): SavedRow[] => [
    { type: 'savedBrand', key: `saved/${brand.brandId}`, brand },
    ...Array.from({ length: Math.ceil(brand.spotCount / TILE_COLUMN_COUNT) }, (_, rowIndex): SavedRow => ({
      type: 'savedTiles',
      key: `saved/${brand.brandId}/${rowIndex}`,
      brand,
      firstSpotIndex: rowIndex * TILE_COLUMN_COUNT,
    })),
  ]);
}
