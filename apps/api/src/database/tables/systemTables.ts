import type { ColumnType } from 'kysely';

export interface FlagTable {
  key: string;
  /** Written as JSON text. */
  value: ColumnType<unknown, string, string>;
}

export interface RateLimitEventTable {
  key: string;
  expiresAt: Date;
}

/** At most one row: the entry point that first used this database. */
export interface DeploymentTable {
  kind: 'production' | 'development';
}

export interface SystemTables {
  flag: FlagTable;
  rateLimitEvent: RateLimitEventTable;
  deployment: DeploymentTable;
}
