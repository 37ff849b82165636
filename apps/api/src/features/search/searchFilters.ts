import { OTHER_BRAND_ID, resolveModel } from '@carspotting/domain/catalog/catalog';
import { sql, type Expression, type SqlBool } from 'kysely';
import { buildOpaqueText } from '../../database/preparedStatements';

export interface SearchFilters {
  brandId?: string;
  modelName?: string;
  countryCode?: string;
}

/** A column of `spot` and the value that it must have. */
export interface ColumnFilter {
  column: 'brandId' | 'modelKey' | 'publicCountryCode';
  value: string;
}

export function listColumnFilters({ brandId, modelName, countryCode }: SearchFilters): ColumnFilter[] {
  const filters: ColumnFilter[] = [];
  if (brandId) filters.push({ column: 'brandId', value: brandId });
  if (modelName)
    filters.push({ column: 'modelKey', value: resolveModel(brandId ?? OTHER_BRAND_ID, modelName).modelKey });
  if (countryCode) filters.push({ column: 'publicCountryCode', value: countryCode });
  return filters;
}

/** Except for a model in a country, each combination of filters has an index, so one plan suits all its values. */
export function isPlanReusable(filters: ColumnFilter[]): boolean {
  const columns = filters.map(({ column }) => column);
  return !(columns.includes('modelKey') && columns.includes('publicCountryCode'));
}

export function buildFilterCondition(filters: ColumnFilter[]): Expression<SqlBool> {
  if (filters.length === 0) return sql.lit(true);
  const buildOperand = isPlanReusable(filters) ? buildOpaqueText : sql.val;
  const conditions = filters.map(({ column, value }) => sql`${sql.ref(`spot.${column}`)} = ${buildOperand(value)}`);
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}
