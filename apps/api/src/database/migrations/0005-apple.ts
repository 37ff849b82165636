export const appleMigration = /* sql */ `
create table "appleAccount" (
  subject text primary key,
  "userId" uuid not null references "user" on delete cascade,
  "refreshToken" text,
  "createdAt" timestamptz(3) not null
);
create index apple_account_user on "appleAccount" ("userId");

create table "appleNonce" (nonce text primary key, "expiresAt" timestamptz(3) not null);

create index user_deleted on "user" ("deletedAt") where "deletedAt" is not null;
`;
