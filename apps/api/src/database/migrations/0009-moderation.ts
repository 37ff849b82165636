export const moderationMigration = `
alter table "user" add column "suspensionReason" text;
alter table spot add column "removalReason" text;
create index report_target on report ("targetId", "createdAt", id);
`;
