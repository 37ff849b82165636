import type { Rarity } from '@carspotting/domain/rarityTiers';
import { sql } from 'kysely';
import { prepareQuery } from '../../database/preparedQuery';
import { selectCardCount } from '../../services/cards/cardCollection';
import { buildCoverFilter, COVER_COLUMNS } from '../../services/photos/coverPhoto';
import { USER_SUMMARY_COLUMNS } from '../../services/users/userSummary';
import {
  buildActiveFollowFilter,
  buildUserVisibilityFilter,
  selectVisibleSpots,
  type UserQueryParameters,
} from '../../services/visibility';

export const queryGarageOwner = prepareQuery((db, { viewerId, userId }: UserQueryParameters) =>
  db
    .selectFrom('user')
    .select(USER_SUMMARY_COLUMNS)
    .select(sql<boolean>`${buildActiveFollowFilter(viewerId, userId)}`.as('isFollowed'))
    .select(selectCardCount(db, viewerId, userId).as('cardCount'))
    .where('user.id', '=', userId)
    .where(buildUserVisibilityFilter(viewerId)),
);

/** Aggregates a group to the value that `column` has in its newest spot. */
function buildNewestValue<Value>(column: string) {
  return sql<Value>`(array_agg(${sql.ref(column)} order by spot."createdAt" desc, spot.id desc))[1]`;
}

/** The index `spot_owner_model` includes every column of `spot` that this reads. */
export const queryModelGroups = prepareQuery((db, { viewerId, userId }: UserQueryParameters) => {
  const groups = selectVisibleSpots(db, viewerId)
    .where('spot.ownerId', '=', userId)
    .groupBy(['spot.brandId', 'spot.modelKey'])
    .select([
      'spot.brandId',
      'spot.modelKey',
      sql<number>`count(*)`.as('spotCount'),
      sql<Rarity>`max(spot.rarity)`.as('rarity'),
      sql<string[]>`to_json(array_remove(array_agg(distinct spot.trim), null))`.as('trims'),
      buildNewestValue<string>('spot.id').as('coverSpotId'),
      buildNewestValue<string | null>('spot.modelName').as('modelName'),
      sql<boolean>`bool_or(spot."modelId" is not null)`.as('isCatalogModel'),
    ]);
  return db
    .selectFrom(groups.as('modelGroup'))
    .innerJoin('photo as cover', (join) => join.on(buildCoverFilter('modelGroup.coverSpotId')))
    .selectAll('modelGroup')
    .select(COVER_COLUMNS);
});

export type ModelGroupRow = Awaited<ReturnType<typeof queryModelGroups>>[number];
