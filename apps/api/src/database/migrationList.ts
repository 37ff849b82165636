import { accountsMigration } from './migrations/0001-accounts';
import { spotsMigration } from './migrations/0002-spots';
import { socialMigration } from './migrations/0003-social';
import { discoverMigration } from './migrations/0004-discover';
import { appleMigration } from './migrations/0005-apple';
import { cardsMigration } from './migrations/0006-cards';
import { correctionsMigration } from './migrations/0007-corrections';
import { seenBeforeMigration } from './migrations/0008-seen-before';
import { moderationMigration } from './migrations/0009-moderation';
import { locationPrivacyMigration } from './migrations/0010-location-privacy';
import { ownerStateMigration } from './migrations/0011-owner-state';
import { collectionIndexesMigration } from './migrations/0012-collection-indexes';
import { weeklySearchIndexMigration } from './migrations/0013-weekly-search-index';
import { modelCountryIndexMigration } from './migrations/0014-model-country-index';
import { deletedAccountsMigration } from './migrations/0015-deleted-accounts';
import { relistedSearchWordsMigration } from './migrations/0016-relisted-search-words';
import { feedIndexMigration } from './migrations/0017-feed-index';

/** SQL scripts by name; they run in name order. A released script never changes. */
export const migrationScripts: Record<string, string> = {
  '0001-accounts': accountsMigration,
  '0002-spots': spotsMigration,
  '0003-social': socialMigration,
  '0004-discover': discoverMigration,
  '0005-apple': appleMigration,
  '0006-cards': cardsMigration,
  '0007-corrections': correctionsMigration,
  '0008-seen-before': seenBeforeMigration,
  '0009-moderation': moderationMigration,
  '0010-location-privacy': locationPrivacyMigration,
  '0011-owner-state': ownerStateMigration,
  '0012-collection-indexes': collectionIndexesMigration,
  '0013-weekly-search-index': weeklySearchIndexMigration,
  '0014-model-country-index': modelCountryIndexMigration,
  '0015-deleted-accounts': deletedAccountsMigration,
  '0016-relisted-search-words': relistedSearchWordsMigration,
  '0017-feed-index': feedIndexMigration,
};
