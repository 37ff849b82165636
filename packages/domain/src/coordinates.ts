export interface Coordinates {
  lat: number;
  lng: number;
}

/** Coordinates rounded to 3 decimals, as integer thousandths of a degree. */
export interface PublicCoordinates {
  latThousandths: number;
  lngThousandths: number;
}

/** Wraps `lng` into [-180, 180). A value in that range is returned unchanged. */
export function wrapLongitude(lng: number): number {
  if (lng >= -180 && lng < 180) return lng;
  const wrappedLng = ((((lng + 180) % 360) + 360) % 360) - 180;
  return Number(wrappedLng.toFixed(9));
}

/** Returns null for missing, non-finite, out-of-range and (0, 0) coordinates. Wraps the longitude. */
export function normalizeCoordinates(lat?: number | null, lng?: number | null): Coordinates | null {
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  if (!Number.isFinite(lat) || !Number.isFinite(lng) || Math.abs(lat) > 90) return null;
  const wrappedLng = wrapLongitude(lng);
  return lat === 0 && wrappedLng === 0 ? null : { lat, lng: wrappedLng };
}

export function roundToPublicCoordinates({ lat, lng }: Coordinates): PublicCoordinates {
  // `|| 0` turns -0 into 0. 180° east and west are one meridian.
  const lngThousandths = Math.round(lng * 1000) || 0;
  return {
    latThousandths: Math.round(lat * 1000) || 0,
    lngThousandths: lngThousandths === 180_000 ? -180_000 : lngThousandths,
  };
}
