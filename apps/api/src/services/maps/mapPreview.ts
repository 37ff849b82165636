import { wrapLongitude } from '@carspotting/domain/coordinates';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import type { Viewer } from '../viewer';
import type { BoundingBox } from './boundingBox';
import { getMapGroups } from './mapGroups';
import type { DiscoverMap, MapPreview } from './mapSchemas';

const PREVIEW_GROUP_LIMIT = 20;
/** Gives the bounds of a single pin an area. */
const BOUNDS_MARGIN_DEGREES = 0.05;
const NEARBY_RADIUS_DEGREES = 2;

function buildBoundingBox(lngs: number[], lats: number[], marginDegrees: number): BoundingBox {
  return [
    Math.min(...lngs) - marginDegrees,
    Math.max(Math.min(...lats) - marginDegrees, -90),
    Math.max(...lngs) + marginDegrees,
    Math.min(Math.max(...lats) + marginDegrees, 90),
  ];
}

function buildPreview(pins: DiscoverMap, countryCode: string | null): MapPreview | null {
  const points = pins.features.map((feature) => feature.geometry.coordinates);
  if (!points[0]) return null;
  // Measured from one pin, the pins on both sides of the antimeridian are neighbours.
  const [referenceLng] = points[0];
  const lngs = points.map(([lng]) => referenceLng + wrapLongitude(lng - referenceLng));
  const lats = points.map(([, lat]) => lat);
  return { bounds: buildBoundingBox(lngs, lats, BOUNDS_MARGIN_DEGREES), countryCode, pins };
}

/** Returns null when the viewer may see no pin in the country. */
export async function findCountryPreview(
  db: Database,
  viewer: Viewer,
  countryCode: string,
): Promise<MapPreview | null> {
  return buildPreview(await getMapGroups(db, viewer, { countryCode, groupLimit: PREVIEW_GROUP_LIMIT }), countryCode);
}

async function findNewestPinPreview(db: Database, viewer: Viewer): Promise<MapPreview | null> {
  const [newestPin] = (await getMapGroups(db, viewer, { groupLimit: 1 })).features;
  if (!newestPin) return null;
  const [lng, lat] = newestPin.geometry.coordinates;
  const boundingBox = buildBoundingBox([lng], [lat], NEARBY_RADIUS_DEGREES);
  return buildPreview(await getMapGroups(db, viewer, { boundingBox, groupLimit: PREVIEW_GROUP_LIMIT }), null);
}

const queryUserCountry = prepareQuery((db, { userId }: QueryParameters<{ userId: string }>) =>
  db.selectFrom('user').select('country').where('id', '=', userId),
);

/** Shows the viewer's country if that has pins, else the area around the newest pin. Returns null without any pin. */
export async function findDiscoverPreview(db: Database, viewer: Viewer): Promise<MapPreview | null> {
  const [user] = await queryUserCountry(db, { userId: viewer.viewerId });
  const countryPreview = user?.country ? await findCountryPreview(db, viewer, user.country) : null;
  return countryPreview ?? findNewestPinPreview(db, viewer);
}
