/** The columns of `spot` that the visibility rule reads, beside `ownerId`. */
const SPOT_RULE_COLUMNS = `visibility, hidden, "removedAt"`;
const RULE_COLUMNS = `${SPOT_RULE_COLUMNS}, "isOwnerPrivate", "ownerSuspendedAt", "ownerDeletedAt"`;

export const collectionIndexesMigration = /* sql */ `
-- With free space in its page, a change of likeCount writes no index entry. Existing pages keep their fill.
alter table spot set (fillfactor = 85);

drop index spot_owner_model, spot_model_created;
create index spot_owner_model on spot ("ownerId", "brandId", "modelKey", "createdAt", id)
  include (${SPOT_RULE_COLUMNS}, "modelId", "modelName", trim, rarity);
create index spot_model_created on spot ("modelId", "createdAt", id) include ("ownerId", ${RULE_COLUMNS})
  where "modelId" is not null;
create index photo_cover on photo ("spotId") include (id, "renditionKey", "thumbHash") where "sortIndex" = 0;

-- A save holds a copy of its spot's brand, which the foreign key keeps current, so that an index has the list's order.
alter table spot add constraint spot_brand unique (id, "brandId") include ("ownerId", ${RULE_COLUMNS});
alter table "savedSpot" add column "brandId" text;
update "savedSpot" set "brandId" = spot."brandId" from spot where spot.id = "spotId";
alter table "savedSpot"
  alter column "brandId" set not null,
  add column "brandSortKey" text collate "C" not null
    generated always as (case "brandId" when 'other' then '~' else "brandId" end) stored,
  drop constraint "savedSpot_spotId_fkey",
  add foreign key ("spotId", "brandId") references spot (id, "brandId") on update cascade on delete cascade;
create index saved_spot_order on "savedSpot" ("userId", "brandSortKey", "createdAt" desc, "spotId" desc);
analyze "savedSpot";
`;
