import type { AccountTables } from './tables/accountTables';
import type { CardTables } from './tables/cardTables';
import type { DiscoverTables } from './tables/discoverTables';
import type { SocialTables } from './tables/socialTables';
import type { SpotTables } from './tables/spotTables';
import type { SystemTables } from './tables/systemTables';

export type DatabaseSchema = AccountTables & CardTables & DiscoverTables & SocialTables & SpotTables & SystemTables;
