import { z } from 'zod';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, PAGE_QUERY_LIMIT, parseCursor, type Page } from '../../http/pagination';
import { buildSpotSummary, fetchSpotSummariesById, selectSpotSummaries } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import type { Winner } from './carOfDaySchemas';

const dateSortKeySchema = z.tuple([z.iso.date().regex(/^[12]/)]);

/** Lists the days that had a winner, newest first. A day stays when its spot is gone. */
export async function listWinners(db: Database, viewer: Viewer, cursor?: string): Promise<Page<Winner>> {
  let query = db.selectFrom('carOfDay').selectAll().where('voteCount', '>', 0);
  if (cursor) query = query.where('date', '<', parseCursor(cursor, dateSortKeySchema)[0]);
  const rows = await query.orderBy('date', 'desc').limit(PAGE_QUERY_LIMIT).modifyEnd(PREPARED_STATEMENT).execute();

  const spotIds = rows.map((row) => row.spotId).filter((spotId) => spotId !== null);
  const spotsById = await fetchSpotSummariesById(db, viewer, spotIds, 'featured');
  return buildPage(
    rows,
    (row) => [row.date],
    ({ date, voteCount, spotId }) => ({ date, voteCount, spot: spotsById.get(spotId ?? '') ?? null }),
  );
}

const queryVisibleWinner = prepareQuery((db, { viewerId, date }: QueryParameters<{ viewerId: string; date: string }>) =>
  selectSpotSummaries(db, viewerId, 'featured')
    .innerJoin('carOfDay', 'carOfDay.spotId', 'spot.id')
    .select('carOfDay.voteCount')
    .where('carOfDay.date', '=', date),
);

/** Returns null when `date` had no winner that the viewer may see. */
export async function findVisibleWinner(db: Database, viewer: Viewer, date: string): Promise<Winner | null> {
  const [row] = await queryVisibleWinner(db, { viewerId: viewer.viewerId, date });
  return row ? { date, voteCount: row.voteCount, spot: buildSpotSummary(viewer, row) } : null;
}
