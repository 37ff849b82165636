const IS_LISTED = `visibility = 'public' and not hidden and "removedAt" is null`;
const IS_PUBLIC_ACCOUNT = `not "isPrivate" and handle is not null and "suspendedAt" is null and "deletedAt" is null`;

/** With these and `ownerId`, `selectVisibleSpotKeys` needs no row of any table. */
const RULE_COLUMNS = `visibility, hidden, "removedAt", "isOwnerPrivate", "ownerSuspendedAt", "ownerDeletedAt"`;

export const ownerStateMigration = /* sql */ `
drop index spot_owner_created, spot_listed_created, spot_listed_owner, spot_listed_country, spot_listed_coordinates;

alter table spot
  add column "isOwnerPrivate" boolean not null default false,
  add column "ownerSuspendedAt" timestamptz(3),
  add column "ownerDeletedAt" timestamptz(3);

-- The lock orders the insert and a simultaneous change of the owner, so that the later one sees the earlier one.
create function copy_owner_state() returns trigger language plpgsql as $$
declare
  owner "user";
begin
  select * into owner from "user" where id = new."ownerId" for no key update;
  if found then
    new."isOwnerPrivate" := owner."isPrivate";
    new."ownerSuspendedAt" := owner."suspendedAt";
    new."ownerDeletedAt" := owner."deletedAt";
  end if;
  return new;
end $$;
create trigger copy_owner_state before insert on spot for each row execute function copy_owner_state();

create function update_owner_state() returns trigger language plpgsql as $$
begin
  update spot
  set "isOwnerPrivate" = new."isPrivate", "ownerSuspendedAt" = new."suspendedAt", "ownerDeletedAt" = new."deletedAt"
  where "ownerId" = new.id;
  return null;
end $$;
create trigger update_owner_state after update of "isPrivate", "suspendedAt", "deletedAt" on "user" for each row
  when ((old."isPrivate", old."suspendedAt", old."deletedAt") is distinct from (new."isPrivate", new."suspendedAt", new."deletedAt"))
  execute function update_owner_state();

update spot set "isOwnerPrivate" = "isPrivate", "ownerSuspendedAt" = "suspendedAt", "ownerDeletedAt" = "deletedAt"
from "user" owner
where owner.id = "ownerId" and ("isPrivate" or "suspendedAt" is not null or "deletedAt" is not null);

create index spot_owner_created on spot ("ownerId", "createdAt", id) include (${RULE_COLUMNS}, "brandId");
create index spot_listed_owner on spot ("ownerId", "createdAt", id) include (${RULE_COLUMNS}) where ${IS_LISTED};

-- As key columns, the coordinates are compared inside the index scan, which is faster than a filter.
create index spot_listed_created on spot ("createdAt", id, "publicLatThousandths", "publicLngThousandths")
  include ("ownerId", ${RULE_COLUMNS}) where ${IS_LISTED};
create index spot_listed_country
  on spot ("publicCountryCode", "createdAt", id, "publicLatThousandths", "publicLngThousandths")
  include ("ownerId", ${RULE_COLUMNS}) where ${IS_LISTED};

-- The first column is a band of 0.064 degrees of latitude, so a bounding box is one index range in each of its bands.
create index spot_listed_coordinates
  on spot (("publicLatThousandths" >> 6), "publicLngThousandths", "publicLatThousandths", "createdAt", id, "publicCountryCode")
  include ("ownerId", ${RULE_COLUMNS}) where ${IS_LISTED} and "publicLatThousandths" is not null;

drop index user_public_country;
create index user_public_country_hp on "user" (country, hp desc, id) where ${IS_PUBLIC_ACCOUNT};

-- An index-only scan reads the table for each page that changed since the last vacuum. The defaults are 0.2.
alter table spot set (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);
analyze spot;
`;
