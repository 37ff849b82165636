import type { AccountTables } from './tables/accountTables';
import type { DiscoverTables } from './tables/discoverTables';
import type { SpotTables } from './tables/spotTables';
import type { SystemTables } from './tables/systemTables';

export type DatabaseSchema = AccountTables & DiscoverTables & SpotTables & SystemTables;
