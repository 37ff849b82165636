import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import {
  buildPage,
  cursorTimeSchema,
  PAGE_SIZE,
  parseCursor,
  type Page,
  type PageRequest,
} from '../../http/pagination';
import { raritySchema } from '../spots/spotSchemas';
import type { Viewer } from '../viewer';
import { selectVisibleSpots } from '../visibility';
import type { CardSummary } from './cardSchemas';
import { buildCardSummary, selectCardSummaries } from './cardSummaries';

const sortKeySchema = z.tuple([raritySchema, cursorTimeSchema, z.uuid()]);

/** Counts the cards of `ownerId` that `viewerId` may see. */
export async function countCards(db: Database, viewerId: string, ownerId: string): Promise<number> {
  const { cardCount } = await selectVisibleSpots(db, viewerId)
    .innerJoin('card', 'card.spotId', 'spot.id')
    .where('card.ownerId', '=', ownerId)
    .select((eb) => eb.fn.countAll<number>().as('cardCount'))
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirstOrThrow();
  return cardCount;
}

/** Lists the cards of `ownerId` that `viewer` may see: the highest tier first, and in a tier the newest. */
export async function fetchCardPage(
  db: Database,
  viewer: Viewer,
  ownerId: string,
  { cursor, pageSize = PAGE_SIZE }: PageRequest,
): Promise<Page<CardSummary>> {
  let query = selectCardSummaries(db, viewer.viewerId).where('card.ownerId', '=', ownerId);
  if (cursor) {
    const [rarity, createdAt, cardId] = parseCursor(cursor, sortKeySchema);
    query = query.where(
      sql<boolean>`(spot.rarity, card."createdAt", card.id) < (${rarity}::rarity, ${createdAt}::timestamptz, ${cardId}::uuid)`,
    );
  }
  const rows = await query
    .orderBy('spot.rarity', 'desc')
    .orderBy('card.createdAt', 'desc')
    .orderBy('card.id', 'desc')
    .limit(sql.lit(pageSize + 1))
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.rarity, row.cardCreatedAt, row.cardId],
    (row) => buildCardSummary(viewer, row),
    pageSize,
  );
}
