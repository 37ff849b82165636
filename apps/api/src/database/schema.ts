import type { AccountTables } from './tables/accountTables';
import type { CardTables } from './tables/cardTables';
import type { CorrectionTables } from './tables/correctionTables';
import type { DiscoverTables } from './tables/discoverTables';
import type { ModerationTables } from './tables/moderationTables';
import type { SocialTables } from './tables/socialTables';
import type { SpotTables } from './tables/spotTables';
import type { SystemTables } from './tables/systemTables';

export type DatabaseSchema = AccountTables &
  CardTables &
  CorrectionTables &
  DiscoverTables &
  ModerationTables &
  SocialTables &
  SpotTables &
  SystemTables;
