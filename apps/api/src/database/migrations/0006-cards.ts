export const cardsMigration = /* sql */ `
create table "cardSerialCounter" (
  "brandId" text not null,
  "modelKey" text not null,
  "lastSerialNumber" integer not null,
  primary key ("brandId", "modelKey")
);

create table card (
  id uuid primary key default gen_random_uuid(),
  "spotId" uuid not null unique references spot on delete cascade,
  "ownerId" uuid not null references "user" on delete cascade,
  "brandId" text not null,
  "modelKey" text not null,
  "serialNumber" integer not null check ("serialNumber" > 0),
  "createdAt" timestamptz(3) not null,
  unique ("brandId", "modelKey", "serialNumber")
);
create index card_owner on card ("ownerId");
`;
