export const spotsMigration = /* sql */ `
create type rarity as enum ('common', 'uncommon', 'rare', 'epic', 'legendary');

create table "spotClaim" (
  "spotId" uuid primary key,
  "ownerId" uuid references "user" on delete set null,
  "isDeleted" boolean not null default false
);
create index spot_claim_owner on "spotClaim" ("ownerId");

create table spot (
  id uuid primary key,
  "ownerId" uuid not null references "user" on delete cascade,
  revision integer not null default 0,
  "brandId" text not null,
  "modelId" text,
  "modelName" text,
  "modelKey" text not null,
  trim text,
  year integer,
  colour text,
  plate text,
  "lookupFilledFields" text[] not null default '{}',
  "likelyEdition" text,
  "powerCombustionKw" double precision,
  "powerElectricKw" double precision,
  rarity rarity not null,
  caption text,
  tags text[] not null default '{}',
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  "countryCode" text,
  "publicLatThousandths" integer,
  "publicLngThousandths" integer,
  "publicCountryCode" text,
  "localityName" text,
  "locationSource" text not null check ("locationSource" in ('photo', 'device', 'manual', 'none')),
  visibility text not null check (visibility in ('public', 'followers')),
  hidden boolean not null default false,
  "removedAt" timestamptz(3),
  "photoCount" integer not null check ("photoCount" between 1 and 10),
  "likeCount" integer not null default 0 check ("likeCount" >= 0),
  "spottedAt" timestamp(0) not null,
  "createdAt" timestamptz(3) not null,
  check ((lat is null) = (lng is null) and (lat is null) = ("locationSource" = 'none')),
  check (("publicLatThousandths" is null) = ("publicLngThousandths" is null)),
  check (lat is not null or num_nonnulls("publicLatThousandths", "countryCode", "publicCountryCode", "localityName") = 0)
);
create index spot_owner_created on spot ("ownerId", "createdAt", id) include (visibility, hidden, "removedAt", "brandId");
create index spot_owner_model on spot ("ownerId", "brandId", "modelKey", "createdAt", id);
create index spot_model_created on spot ("modelId", "createdAt", id) where "modelId" is not null;

create table upload (
  "spotId" uuid not null,
  "photoId" uuid not null,
  "ownerId" uuid not null references "user" on delete cascade,
  "byteCount" integer not null,
  width integer not null,
  height integer not null,
  "detectedBox" jsonb,
  "createdAt" timestamptz(3) not null,
  primary key ("spotId", "photoId")
);
create index upload_owner on upload ("ownerId");

create table photo (
  "spotId" uuid not null references spot on delete cascade,
  id uuid not null,
  "sortIndex" integer not null check ("sortIndex" between 0 and 9),
  "originalWidth" integer not null,
  "originalHeight" integer not null,
  width integer not null,
  height integer not null,
  crop jsonb,
  "focusBox" jsonb,
  "detectedBox" jsonb,
  "plateMasks" jsonb not null,
  "renditionKey" text not null,
  "thumbHash" text not null,
  primary key ("spotId", id),
  unique ("spotId", "sortIndex")
);

create table "hpEntry" (
  "spotId" uuid not null references spot on delete cascade,
  reason text not null check (reason in ('spot', 'extraPhotos', 'firstAppearance', 'like')),
  "actorId" uuid references "user" on delete cascade,
  "userId" uuid not null references "user" on delete cascade,
  amount integer not null check (amount > 0),
  "createdAt" timestamptz(3) not null,
  constraint hp_entry_subject unique nulls not distinct ("spotId", reason, "actorId"),
  check ((reason = 'like') = ("actorId" is not null))
);
create index hp_entry_user on "hpEntry" ("userId", "createdAt");
create index hp_entry_actor on "hpEntry" ("actorId") where "actorId" is not null;

-- Triggers maintain the counters, so that cascading deletes update them too.
create function update_user_hp() returns trigger language plpgsql as $$
begin
  update "user" set hp = hp + coalesce(new.amount, 0) - coalesce(old.amount, 0)
  where id = coalesce(new."userId", old."userId");
  return null;
end $$;
create trigger update_user_hp after insert or update of amount or delete on "hpEntry"
  for each row execute function update_user_hp();

create table "firstAppearance" (
  "modelId" text primary key,
  "spotId" uuid not null unique references spot on delete cascade,
  "createdAt" timestamptz(3) not null
);

create table "spotLike" (
  "userId" uuid not null references "user" on delete cascade,
  "spotId" uuid not null references spot on delete cascade,
  "createdAt" timestamptz(3) not null,
  primary key ("userId", "spotId")
);
create index spot_like_spot on "spotLike" ("spotId", "createdAt");

create function update_spot_like_count() returns trigger language plpgsql as $$
begin
  update spot set "likeCount" = "likeCount" + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new."spotId", old."spotId");
  return null;
end $$;
create trigger update_spot_like_count after insert or delete on "spotLike"
  for each row execute function update_spot_like_count();

create table "savedSpot" (
  "userId" uuid not null references "user" on delete cascade,
  "spotId" uuid not null references spot on delete cascade,
  "createdAt" timestamptz(3) not null,
  primary key ("userId", "spotId")
);
create index saved_spot_spot on "savedSpot" ("spotId");
`;
