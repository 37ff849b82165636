export const accountsMigration = /* sql */ `
create extension if not exists pg_trgm;

create table deployment (kind text not null check (kind in ('production', 'development')));
create unique index deployment_single_row on deployment ((true));

create table flag (key text primary key, value jsonb not null);
insert into flag (key, value) values
  ('plateLookup', 'true'),
  ('appleSignIn', 'true'),
  ('discover.sections',
   '["newSpots", "popular", "carOfDay", "map", "thenAndNow", "poll", "publicGarages", "firstAppearances", "upClose"]');

create table "rateLimitEvent" (key text not null, "expiresAt" timestamptz(3) not null);
create index rate_limit_event_key on "rateLimitEvent" (key, "expiresAt");

create table "user" (
  id uuid primary key default gen_random_uuid(),
  email text constraint user_email_unique unique,
  handle text constraint user_handle_unique unique check (handle ~ '^[a-z0-9_]{3,20}$'),
  country text check (country ~ '^[A-Z]{2}$'),
  "avatarKey" text,
  "isPrivate" boolean not null default false,
  role text not null default 'user' check (role in ('user', 'moderator')),
  hp integer not null default 0 check (hp >= 0),
  "suspendedAt" timestamptz(3),
  "deletedAt" timestamptz(3),
  "createdAt" timestamptz(3) not null default now()
);

create table session (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references "user" on delete cascade,
  "createdAt" timestamptz(3) not null default now()
);
create index session_user_id on session ("userId");

create table "signInCode" (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  "codeHash" text not null,
  "attemptCount" integer not null default 0,
  "expiresAt" timestamptz(3) not null,
  "createdAt" timestamptz(3) not null
);
create index sign_in_code_email on "signInCode" (email);

create table follow (
  "followerId" uuid not null references "user" on delete cascade,
  "followeeId" uuid not null references "user" on delete cascade,
  status text not null check (status in ('pending', 'active')),
  "createdAt" timestamptz(3) not null default now(),
  primary key ("followerId", "followeeId"),
  check ("followerId" <> "followeeId")
);
create index follow_followee on follow ("followeeId", status, "createdAt", "followerId");

create table block (
  "blockerId" uuid not null references "user" on delete cascade,
  "blockedId" uuid not null references "user" on delete cascade,
  "createdAt" timestamptz(3) not null default now(),
  primary key ("blockerId", "blockedId"),
  check ("blockerId" <> "blockedId")
);
create index block_blocked on block ("blockedId", "blockerId");
`;
