import type { Coordinates } from '@carspotting/domain/coordinates';

/** Formats as `51.922° N, 4.479° E`. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${Math.abs(lat).toFixed(3)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(3)}° ${lng < 0 ? 'W' : 'E'}`;
}
