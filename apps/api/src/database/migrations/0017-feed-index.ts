export const feedIndexMigration = /* sql */ `
-- Unlike spot_listed_created, it has the spots for followers too.
create index spot_shared_created on spot ("createdAt", id)
  include ("ownerId", visibility, hidden, "removedAt", "isOwnerPrivate", "ownerSuspendedAt", "ownerDeletedAt")
  where not hidden and "removedAt" is null;
`;
