import { FULL_BOX } from '@carspotting/domain/photoEdits';
import { calculateThumbnailFrame, convertToRelativeBox } from '@carspotting/domain/thumbnailFrame';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import { buildOpaqueText, PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildCoverReference } from '../photos/coverPhoto';
import { buildRenditionUrl } from '../photos/photoUrls';
import { buildBoundedCount, buildCappedCount, LARGE_COUNT_LIMIT, type CappedCount } from '../spots/spotCounts';
import type { Viewer } from '../viewer';
import { ANONYMOUS_VIEWER_ID, buildSpotVisibilityFilter, type SpotScope } from '../visibility';
import { selectVisibleSpotKeys } from '../visibleSpotKeys';
import { listCardReasons } from './cardReasons';
import type { Card } from './cardSchemas';
import { buildCardSummary, selectCardSummaries } from './cardSummaries';

interface CardQuery {
  spotId: string;
  scope?: SpotScope;
  now: Date;
}

/** Counts only public spots of public accounts, so that the figure reveals nothing private. */
const queryOtherSpotCount = prepareQuery(
  (db, { viewerId, spotId, modelId }: QueryParameters<{ viewerId: string; spotId: string; modelId: string }>) => {
    const otherSpots = selectVisibleSpotKeys(db, viewerId, 'featured')
      .where('spot.modelId', '=', buildOpaqueText(modelId))
      .where('spot.id', '!=', spotId);
    return db.selectNoFrom(buildBoundedCount(otherSpots, LARGE_COUNT_LIMIT).as('rowCount'));
  },
);

async function countOtherPublicSpots(
  db: Database,
  viewerId: string,
  spotId: string,
  modelId: string,
): Promise<CappedCount> {
  const [row] = await queryOtherSpotCount(db, { viewerId, spotId, modelId });
  return buildCappedCount(row?.rowCount ?? 0, LARGE_COUNT_LIMIT);
}

/** Returns undefined when the spot is missing, invisible to `viewer` in `scope`, or has no card. */
export async function findCard(db: Database, viewer: Viewer, query: CardQuery): Promise<Card | undefined> {
  const row = await selectCardSummaries(db, viewer.viewerId, query.scope)
    .select([
      'spot.modelId',
      'spot.removedAt',
      'cover.originalWidth',
      'cover.originalHeight',
      'cover.crop',
      'cover.focusBox',
      'cover.detectedBox',
      sql<boolean>`${buildSpotVisibilityFilter(ANONYMOUS_VIEWER_ID, 'featured')}`.as('isPublic'),
    ])
    .where('spot.id', '=', query.spotId)
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
  if (!row) return undefined;

  const cover = buildCoverReference(row.id, row);
  const { source, destination } = calculateThumbnailFrame({
    photoSize: { width: row.originalWidth, height: row.originalHeight },
    crop: row.crop,
    focusBox: row.focusBox ?? row.detectedBox,
  });
  const otherSpots =
    row.modelId === null ? null : await countOtherPublicSpots(db, viewer.viewerId, row.id, row.modelId);
  return {
    ...buildCardSummary(viewer, row),
    isPublic: row.isPublic,
    hidden: row.hidden,
    isRemoved: row.removedAt !== null,
    photoUrl: buildRenditionUrl(viewer.publicUrl, cover, 'full'),
    photoFrame: { source: convertToRelativeBox(source, row.crop ?? FULL_BOX), destination },
    reasons: listCardReasons(row, otherSpots, query.now),
  };
}
