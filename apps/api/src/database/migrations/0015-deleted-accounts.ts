export const deletedAccountsMigration = /* sql */ `
create table "deletedAccount" ("idHash" bytea primary key);
insert into "deletedAccount" select sha256(uuid_send(id)) from "user" where "deletedAt" is not null;
`;
