import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, cursorTimeSchema, PAGE_QUERY_LIMIT, parseCursor, type Page } from '../../http/pagination';
import { raritySchema } from '../spots/spotSchemas';
import type { Viewer } from '../viewer';
import type { UserIdOperand } from '../visibility';
import { selectVisibleSpotKeys } from '../visibleSpotKeys';
import type { CardSummary } from './cardSchemas';
import { buildCardSummary, selectCardSummaries } from './cardSummaries';

const sortKeySchema = z.tuple([raritySchema, cursorTimeSchema, z.uuid()]);

/** Selects the number of the cards of `ownerId` that `viewerId` may see. */
export function selectCardCount(db: Database, viewerId: UserIdOperand, ownerId: UserIdOperand) {
  return selectVisibleSpotKeys(db, viewerId)
    .innerJoin('card', 'card.spotId', 'spot.id')
    .where('card.ownerId', '=', ownerId)
    .select((eb) => eb.fn.countAll<number>().as('cardCount'))
    .$asScalar();
}

/** Selects the cards of `ownerId` that `viewerId` may see: the highest tier first, and in a tier the newest. */
export function selectCardCollection(db: Database, viewerId: UserIdOperand, ownerId: UserIdOperand) {
  return selectCardSummaries(db, viewerId)
    .where('card.ownerId', '=', ownerId)
    .orderBy('spot.rarity', 'desc')
    .orderBy('card.createdAt', 'desc')
    .orderBy('card.id', 'desc');
}

export async function fetchCardPage(
  db: Database,
  viewer: Viewer,
  ownerId: string,
  cursor?: string,
): Promise<Page<CardSummary>> {
  let query = selectCardCollection(db, viewer.viewerId, ownerId);
  if (cursor) {
    const [rarity, createdAt, cardId] = parseCursor(cursor, sortKeySchema);
    query = query.where(
      sql<boolean>`(spot.rarity, card."createdAt", card.id) < (${rarity}::rarity, ${createdAt}::timestamptz, ${cardId}::uuid)`,
    );
  }
  const rows = await query.limit(PAGE_QUERY_LIMIT).modifyEnd(PREPARED_STATEMENT).execute();
  return buildPage(
    rows,
    (row) => [row.rarity, row.cardCreatedAt, row.cardId],
    (row) => buildCardSummary(viewer, row),
  );
}
