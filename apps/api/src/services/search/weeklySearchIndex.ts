// The text index `spot_listed_search` has the listed spots. Each of its lexemes starts with `{week number}_`.
import { sql, type Expression, type SqlBool } from 'kysely';
import { LISTED_CANDIDATE_FILTER } from '../visibility';

/** The indexed expression. */
export const WEEKLY_SEARCH_VECTOR = sql`build_weekly_search_vector(
  spot."createdAt", spot."searchVector", spot."brandId", spot."modelKey", spot."publicCountryCode"
)`;

/** The table `week` counts down from the week of the newest spot that passes `spotFilter` to that of the oldest spot. */
export function buildWeekTable(spotFilter: Expression<SqlBool> = sql.lit(true)): Expression<unknown> {
  return sql`generate_series(
    (select get_week_number(max("createdAt")) from spot where ${LISTED_CANDIDATE_FILTER} and ${spotFilter}),
    (select get_week_number(min("createdAt")) from spot where ${LISTED_CANDIDATE_FILTER}),
    -1
  ) with ordinality as week (number, ordinal)`;
}
