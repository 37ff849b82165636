import { OTHER_BRAND_ID, resolveModel } from '@carspotting/domain/catalog/catalog';
import { sql, type Compilable, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import { buildOpaqueText } from '../../database/preparedStatements';
import { preparePageQuery, type PageBounds } from '../../http/preparedPages';

export interface SearchFilters {
  brandId?: string;
  modelName?: string;
  countryCode?: string;
}

/** The required values, by column of `spot`. */
export type ColumnFilters = Record<string, string>;

export interface SearchBounds extends PageBounds {
  /** Matches the spots after the cursor that pass the column filters. */
  isInRange: Expression<SqlBool>;
}

export function buildColumnFilters({ brandId, modelName, countryCode }: SearchFilters): ColumnFilters {
  const filters: ColumnFilters = {};
  if (brandId) filters.brandId = brandId;
  if (modelName) filters.modelKey = resolveModel(brandId ?? OTHER_BRAND_ID, modelName).modelKey;
  if (countryCode) filters.publicCountryCode = countryCode;
  return filters;
}

/** Like `preparePageQuery`, with one query for each combination of filter columns. Each combination has an index. */
export function prepareSearchQuery<Values extends Record<string, string>, Row>(
  buildQuery: (db: Database, parameters: QueryParameters<Values>, bounds: SearchBounds) => Compilable<Row>,
): (db: Database, values: Values, filters: ColumnFilters, cursor?: string) => Promise<Row[]> {
  function prepareColumnQuery(columns: string[]) {
    return preparePageQuery<ColumnFilters, Row>((db, parameters, bounds) => {
      const filterConditions = Object.entries(parameters)
        .filter(([name]) => columns.includes(name))
        .map(([column, value]) => sql`${sql.ref(`spot.${column}`)} = ${buildOpaqueText(value)}`);
      const conditions = [...filterConditions, bounds.buildCursorFilter('spot.createdAt', 'spot.id')];
      const isInRange = sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
      return buildQuery(db, parameters as QueryParameters<Values>, { ...bounds, isInRange });
    });
  }

  const queriesByColumns = new Map<string, ReturnType<typeof prepareColumnQuery>>();
  return (db, values, filters, cursor) => {
    const columns = Object.keys(filters);
    const query = queriesByColumns.get(columns.join()) ?? prepareColumnQuery(columns);
    queriesByColumns.set(columns.join(), query);
    return query(db, { ...values, ...filters }, { cursor });
  };
}
