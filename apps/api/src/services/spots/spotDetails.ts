import { sql, type InferResult, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database';
import { buildRowExists } from '../../database/rowExistence';
import type { PhotoTable } from '../../database/tables/spotTables';
import { buildCommentCount } from '../comments/commentVisibility';
import { buildCorrectionCredits } from '../corrections/correctionCredits';
import { buildOriginalUrl, buildRenditionUrl } from '../photos/photoUrls';
import { buildFollowStatus } from '../users/followStatus';
import { buildUserSummary } from '../users/userSummary';
import type { Viewer } from '../viewer';
import {
  ANONYMOUS_VIEWER_ID,
  buildSpotVisibilityFilter,
  createSpotNotFoundError,
  prepareScopedQueries,
  type SpotQueryParameters,
  type SpotScope,
  type UserIdOperand,
} from '../visibility';
import type { Photo, Spot } from './spotSchemas';
import { buildSpotSummary, selectSpotSummaries } from './spotSummaries';

/** Selects the columns of `buildSpot` from the spots in `scope` that `viewerId` may see. */
export function selectSpots(db: Database, viewerId: UserIdOperand, scope: SpotScope = 'viewable') {
  return selectSpotSummaries(db, viewerId, scope).select((eb) => [
    'spot.revision',
    'spot.colour',
    'spot.plate',
    'spot.lookupFilledFields',
    'spot.likelyEdition',
    'spot.powerCombustionKw',
    'spot.powerElectricKw',
    'spot.caption',
    'spot.tags',
    'spot.lat',
    'spot.lng',
    'spot.publicLngThousandths',
    'spot.locationSource',
    'spot.isInPrivacyZone',
    'spot.locationDelayedUntil',
    'spot.removedAt',
    'spot.removalReason',
    'owner.avatarKey as ownerAvatarKey',
    'owner.isPrivate as isOwnerPrivate',
    'owner.hp as ownerHp',
    buildFollowStatus(viewerId, eb.ref('spot.ownerId')).as('ownerFollowStatus'),
    buildCommentCount(viewerId).as('commentCount'),
    buildCorrectionCredits(db, viewerId).as('correctionCredits'),
    sql<boolean>`${buildSpotVisibilityFilter(ANONYMOUS_VIEWER_ID, 'featured')}`.as('isPublic'),
    buildRowExists(sql`select from "firstAppearance" where "spotId" = spot.id`).as('isFirstAppearance'),
    buildRowExists(sql`select from card where "spotId" = spot.id`).as('hasCard'),
    sql<string | null>`(select date from "carOfDay" where "spotId" = spot.id)`.as('carOfDayDate'),
    jsonArrayFrom(
      eb.selectFrom('photo').selectAll('photo').whereRef('photo.spotId', '=', 'spot.id').orderBy('photo.sortIndex'),
    ).as('photos'),
  ]);
}

export type SpotRow = InferResult<ReturnType<typeof selectSpots>>[number];

function buildPhoto(publicUrl: string, row: Selectable<PhotoTable>, isOwner: boolean): Photo {
  const reference = { spotId: row.spotId, photoId: row.id, renditionKey: row.renditionKey };
  const originalUrl = buildOriginalUrl(publicUrl, row.spotId, row.id);
  return {
    id: row.id,
    sortIndex: row.sortIndex,
    url: buildRenditionUrl(publicUrl, reference, 'full'),
    thumbnailUrl: buildRenditionUrl(publicUrl, reference, 'thumbnail'),
    thumbHash: row.thumbHash,
    width: row.width,
    height: row.height,
    crop: row.crop,
    focusBox: row.focusBox ?? row.detectedBox,
    plateMasks: row.plateMasks,
    original: isOwner ? { url: originalUrl, width: row.originalWidth, height: row.originalHeight } : null,
  };
}

function buildLocation(row: SpotRow, isOwner: boolean): Pick<Spot, 'lat' | 'lng' | 'locationSource'> {
  const { publicLatThousandths, publicLngThousandths, locationSource } = row;
  if (isOwner) return { lat: row.lat, lng: row.lng, locationSource };
  if (publicLatThousandths === null || publicLngThousandths === null) {
    return { lat: null, lng: null, locationSource: 'none' };
  }
  return { lat: publicLatThousandths / 1000, lng: publicLngThousandths / 1000, locationSource };
}

export function buildSpot(viewer: Viewer, row: SpotRow): Spot {
  const isOwner = row.ownerId === viewer.viewerId;
  return {
    isInPrivacyZone: isOwner && row.isInPrivacyZone,
    locationDelayedUntil: isOwner ? (row.locationDelayedUntil?.toISOString() ?? null) : null,
    owner: buildUserSummary(viewer.publicUrl, {
      id: row.ownerId,
      handle: row.ownerHandle,
      avatarKey: row.ownerAvatarKey,
      isPrivate: row.isOwnerPrivate,
      hp: row.ownerHp,
    }),
    ownerFollowStatus: row.ownerFollowStatus,
    commentCount: row.commentCount,
    revision: row.revision,
    colour: row.colour,
    plate: isOwner ? row.plate : null,
    rdwFilled: row.lookupFilledFields.length > 0,
    lookupFilledFields: isOwner ? row.lookupFilledFields : [],
    likelyEdition: row.likelyEdition,
    powerCombustionKw: row.powerCombustionKw,
    powerElectricKw: row.powerElectricKw,
    caption: row.caption,
    tags: row.tags,
    isPublic: row.isPublic,
    isRemoved: row.removedAt !== null,
    removalReason: row.removalReason,
    isFirstAppearance: row.isFirstAppearance,
    hasCard: row.hasCard,
    carOfDayDate: row.carOfDayDate,
    correctionCredits: row.correctionCredits,
    photos: row.photos.map((photo) => buildPhoto(viewer.publicUrl, photo, isOwner)),
    // With a spread before this many properties, V8 takes 100 times as long to build the object.
    ...buildSpotSummary(viewer, row),
    ...buildLocation(row, isOwner),
  };
}

const spotQueries = prepareScopedQueries(
  (scope) =>
    (db, { viewerId, spotId }: SpotQueryParameters) =>
      selectSpots(db, viewerId, scope).where('spot.id', '=', spotId),
);

/** Loads a spot as `viewer` may see it. Throws the same 404 for a missing and for an invisible spot. */
export async function getSpot(
  db: Database,
  viewer: Viewer,
  spotId: string,
  scope: SpotScope = 'viewable',
): Promise<Spot> {
  const [row] = await spotQueries[scope](db, { viewerId: viewer.viewerId, spotId });
  if (!row) throw createSpotNotFoundError(spotId);
  return buildSpot(viewer, row);
}
