export const modelCountryIndexMigration = /* sql */ `
create index spot_listed_model_country on spot ("modelKey", "publicCountryCode", "createdAt", id)
  where visibility = 'public' and not hidden and "removedAt" is null;
`;
