const IS_LISTED = `visibility = 'public' and not hidden and "removedAt" is null`;

/** With these, `selectVisibleSpotKeys` needs no row of any table. */
const RULE_COLUMNS = `"ownerId", visibility, hidden, "removedAt", "isOwnerPrivate", "ownerSuspendedAt", "ownerDeletedAt"`;

export const weeklySearchIndexMigration = /* sql */ `
create function get_week_number(moment timestamptz) returns integer immutable language sql
  return floor(extract(epoch from moment - timestamptz 'epoch') / (7 * 24 * 3600));

-- Starts each lexeme with the week number, so that a query of one week reads no entry of another. It adds a lexeme for
-- each filter of the search; their leading = keeps a typed prefix from matching them.
create function build_weekly_search_vector(
  created_at timestamptz, search_vector tsvector, brand_id text, model_key text, country_code text
) returns tsvector immutable language sql
  return array_to_tsvector(array(
    select get_week_number(created_at) || '_' || lexeme
    from unnest(
      tsvector_to_array(search_vector)
        || array['=brandId=' || brand_id, '=modelKey=' || left(model_key, 40), '=publicCountryCode=' || country_code]
    ) as lexeme
    where lexeme is not null
  ));

drop index spot_search_vector, spot_listed_brand, spot_listed_model;

-- A search scans the index once for each week, and each scan would read the whole pending list of fastupdate.
create index spot_listed_search on spot
  using gin (build_weekly_search_vector("createdAt", "searchVector", "brandId", "modelKey", "publicCountryCode"))
  with (fastupdate = off) where ${IS_LISTED};

create index spot_listed_brand on spot ("brandId", "createdAt", id) include (${RULE_COLUMNS}) where ${IS_LISTED};
create index spot_listed_model on spot ("modelKey", "createdAt", id)
  include (${RULE_COLUMNS}, "brandId") where ${IS_LISTED};
analyze spot;
`;
