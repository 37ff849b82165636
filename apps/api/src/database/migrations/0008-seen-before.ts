export const seenBeforeMigration = `
create index spot_owner_plate on spot ("ownerId", plate, "createdAt", id) where plate is not null;

alter table "user" add column "isPlateCoverEnabled" boolean not null default false;
`;
