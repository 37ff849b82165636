import { buildRenditionUrl } from '../photos/photoUrls';
import { buildSpotSummary, type SpotSummaryRow } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import type { MapSpot } from './mapSchemas';

/** The response schema drops the summary's fields that `MapSpot` lacks. */
export function buildMapSpot(viewer: Viewer, row: SpotSummaryRow): MapSpot {
  const cover = { spotId: row.id, photoId: row.coverPhotoId, renditionKey: row.renditionKey };
  return { ...buildSpotSummary(viewer, row), pinUrl: buildRenditionUrl(viewer.publicUrl, cover, 'pin') };
}
