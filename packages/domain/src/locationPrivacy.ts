import { distance } from '@turf/distance';
import { lengthToDegrees } from '@turf/helpers';
import { z } from 'zod';
import type { Coordinates } from './coordinates';
import type { Bounds } from './maps/mapBounds';
import { buildSingleLineSchema } from './text';

export const MAX_PRIVACY_ZONE_COUNT = 3;
export const PIN_DELAY_HOURS = 24;

const MAX_ZONE_NAME_LENGTH = 30;
const MIN_ZONE_RADIUS_METERS = 200;
const MAX_ZONE_RADIUS_METERS = 5000;
const OUTLINE_SEGMENT_COUNT = 64;

export interface ZoneCircle extends Coordinates {
  radiusMeters: number;
}

export const zoneNameSchema = buildSingleLineSchema(MAX_ZONE_NAME_LENGTH).min(1, 'Give this zone a name');

export const privacyZoneFieldsSchema = z.object({
  name: zoneNameSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  radiusMeters: z.int().min(MIN_ZONE_RADIUS_METERS).max(MAX_ZONE_RADIUS_METERS),
});

export function isInsideAnyZone({ lat, lng }: Coordinates, zones: ZoneCircle[]): boolean {
  return zones.some((zone) => distance([lng, lat], [zone.lng, zone.lat], { units: 'meters' }) <= zone.radiusMeters);
}

function calculateRadiusDegrees({ lat, radiusMeters }: ZoneCircle): Coordinates {
  const latDegrees = lengthToDegrees(radiusMeters, 'meters');
  return { lat: latDegrees, lng: Math.min(180, latDegrees / Math.cos((lat * Math.PI) / 180)) };
}

export function calculateZoneBounds(zone: ZoneCircle): Bounds {
  const radius = calculateRadiusDegrees(zone);
  return [zone.lng - radius.lng, zone.lat - radius.lat, zone.lng + radius.lng, zone.lat + radius.lat];
}

/** Returns a closed ring of `[lng, lat]` positions. Longitudes are not wrapped, so it can cross the antimeridian. */
export function buildZoneOutline(zone: ZoneCircle): [number, number][] {
  const radius = calculateRadiusDegrees(zone);
  return Array.from({ length: OUTLINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % OUTLINE_SEGMENT_COUNT)) / OUTLINE_SEGMENT_COUNT;
    return [zone.lng + radius.lng * Math.cos(angle), zone.lat + radius.lat * Math.sin(angle)];
  });
}
