/** The part of the visibility predicate that every public list shares. */
const IS_LISTED = `visibility = 'public' and not hidden and "removedAt" is null`;

/** With these, the visibility predicate needs no row of the table. */
const PREDICATE_COLUMNS = `"ownerId", visibility, hidden, "removedAt"`;

export const discoverMigration = /* sql */ `
create index spot_listed_created on spot ("createdAt", id)
  include (${PREDICATE_COLUMNS}, "publicLatThousandths", "publicLngThousandths") where ${IS_LISTED};
create index spot_listed_owner on spot ("ownerId", "createdAt", id)
  include (visibility, hidden, "removedAt") where ${IS_LISTED};
create index spot_listed_brand on spot ("brandId", "createdAt", id) include (${PREDICATE_COLUMNS}) where ${IS_LISTED};
create index spot_listed_model on spot ("modelKey", "createdAt", id)
  include (${PREDICATE_COLUMNS}, "brandId") where ${IS_LISTED};
create index spot_listed_country on spot ("publicCountryCode", "createdAt", id)
  include (${PREDICATE_COLUMNS}, "publicLatThousandths", "publicLngThousandths") where ${IS_LISTED};
create index spot_listed_brand_country on spot ("brandId", "publicCountryCode", "createdAt", id) where ${IS_LISTED};
create index spot_listed_coordinates on spot ("publicLatThousandths", "publicLngThousandths", "createdAt", id)
  include (${PREDICATE_COLUMNS}) where ${IS_LISTED} and "publicLatThousandths" is not null;
create index spot_listed_model_year on spot ("modelId", year, "createdAt") where ${IS_LISTED} and year is not null;
create index spot_listed_story on spot ("createdAt", id) where ${IS_LISTED} and "photoCount" >= 3;
create index first_appearance_created on "firstAppearance" ("createdAt", "spotId");
create index spot_like_created_spot on "spotLike" ("createdAt") include ("spotId");

-- The number of public accounts that have a public spot in a category, by brand id, model id or country code.
create materialized view "categoryReach" as
  select id, count(*)::integer as "ownerCount"
  from (
    select distinct category.id, "ownerId"
    from spot join "user" owner on owner.id = "ownerId",
      lateral (values ("brandId"), ("modelId"), ("publicCountryCode")) as category (id)
    where ${IS_LISTED} and not "isPrivate" and "suspendedAt" is null and "deletedAt" is null and category.id is not null
  ) as category_owner
  group by id;
create unique index category_reach_id on "categoryReach" (id);

alter table spot add "searchVector" tsvector not null default '';
create index spot_search_vector on spot using gin ("searchVector");

create table "searchWord" (word text primary key);
create index search_word_trigram on "searchWord" using gin (word gin_trgm_ops) with (fastupdate = off);

create function insert_search_words() returns trigger language plpgsql as $$
begin
  insert into "searchWord" select word from unnest(tsvector_to_array(new."searchVector")) as word
  where word !~ '[0-9]' on conflict do nothing;
  return null;
end $$;
create trigger insert_search_words after insert or update of "searchVector" on spot
  for each row execute function insert_search_words();

create table "readMark" (
  "userId" uuid not null references "user" on delete cascade,
  "spotId" uuid not null references spot on delete cascade,
  "createdAt" timestamptz(3) not null,
  primary key ("userId", "spotId")
);
create index read_mark_spot on "readMark" ("spotId");

create table "readPosition" (
  "userId" uuid primary key references "user" on delete cascade,
  "readUntil" timestamptz(3) not null
);

create table "likeTally" (
  period text not null check (period in ('week', 'allTime')),
  "spotId" uuid not null,
  "likeCount" integer not null,
  "countedAt" timestamptz(3) not null,
  primary key (period, "spotId")
);

create table poll (
  id uuid primary key default gen_random_uuid(),
  "spotAId" uuid references spot on delete set null,
  "spotBId" uuid references spot on delete set null,
  question text not null,
  "activeFrom" timestamptz(3) not null,
  "activeTo" timestamptz(3) not null,
  "dailyDate" date unique,
  check ("spotAId" <> "spotBId" and "activeFrom" < "activeTo")
);
create index poll_active_to on poll ("activeTo");
create index poll_spot_a on poll ("spotAId");
create index poll_spot_b on poll ("spotBId");

create table "pollVote" (
  "pollId" uuid not null references poll on delete cascade,
  "userId" uuid not null references "user" on delete cascade,
  choice text not null check (choice in ('A', 'B')),
  primary key ("userId", "pollId")
);
create index poll_vote_choice on "pollVote" ("pollId", choice);

create table "carOfDay" (
  date date primary key,
  "spotId" uuid unique references spot on delete set null,
  "voteCount" integer not null check ("voteCount" >= 0)
);

create table "carOfDayVote" (
  date date not null,
  "userId" uuid not null references "user" on delete cascade,
  "spotId" uuid not null references spot on delete cascade,
  primary key ("userId", date)
);
create index car_of_day_vote_date on "carOfDayVote" (date);
create index car_of_day_vote_spot on "carOfDayVote" ("spotId");
`;
