export const correctionsMigration = /* sql */ `
create index spot_unknown_model on spot ("createdAt", id) where "modelName" is null and visibility = 'public';

create table correction (
  id uuid primary key default gen_random_uuid(),
  "spotId" uuid not null references spot on delete cascade,
  "proposerId" uuid not null references "user" on delete cascade,
  field text not null
    check (field in ('brandId', 'modelName', 'trim', 'year', 'colour', 'powerCombustionKw', 'powerElectricKw')),
  "oldValue" text,
  "newValue" text not null,
  "oldModelName" text,
  "newModelName" text,
  reason text,
  status text not null default 'open'
    check (status in ('open', 'applied', 'rejected', 'expired', 'withdrawn', 'superseded')),
  "yesVoteCount" integer not null default 0 check ("yesVoteCount" >= 0),
  "noVoteCount" integer not null default 0 check ("noVoteCount" >= 0),
  "hasReachedModerators" boolean not null default false,
  "isCredited" boolean not null default false,
  "reviewedBy" uuid references "user" on delete set null,
  "createdAt" timestamptz(3) not null,
  "closedAt" timestamptz(3),
  check ((status = 'open') = ("closedAt" is null))
);
create unique index correction_open_field on correction ("spotId", field) where status = 'open';
create index correction_open_created on correction ("createdAt", id) where status = 'open';
create index correction_spot on correction ("spotId");
create index correction_proposer_created on correction ("proposerId", "createdAt", id);
create index correction_reviewer on correction ("reviewedBy") where "reviewedBy" is not null;

create table "correctionVote" (
  "correctionId" uuid not null references correction on delete cascade,
  "userId" uuid not null references "user" on delete cascade,
  value boolean not null,
  "createdAt" timestamptz(3) not null,
  primary key ("correctionId", "userId")
);
create index correction_vote_user on "correctionVote" ("userId");

create function update_correction_vote_counts() returns trigger language plpgsql as $$
begin
  update correction set
    "yesVoteCount" = "yesVoteCount" + (new.value is true)::int - (old.value is true)::int,
    "noVoteCount" = "noVoteCount" + (new.value is false)::int - (old.value is false)::int
  where id = coalesce(new."correctionId", old."correctionId");
  return null;
end $$;
create trigger update_correction_vote_counts after insert or update of value or delete on "correctionVote"
  for each row execute function update_correction_vote_counts();

create table "moderationDecision" (
  id uuid primary key default gen_random_uuid(),
  "moderatorId" uuid references "user" on delete set null,
  action text not null,
  "targetType" text not null,
  "targetUserId" uuid references "user" on delete set null,
  "spotId" uuid references spot on delete set null,
  "commentId" uuid references comment on delete set null,
  "correctionId" uuid references correction on delete set null,
  reason text,
  "createdAt" timestamptz(3) not null
);
create index moderation_decision_created on "moderationDecision" ("createdAt", id);
create index moderation_decision_moderator on "moderationDecision" ("moderatorId");
create index moderation_decision_target_user on "moderationDecision" ("targetUserId");
create index moderation_decision_spot on "moderationDecision" ("spotId");
create index moderation_decision_comment on "moderationDecision" ("commentId");
create index moderation_decision_correction on "moderationDecision" ("correctionId");
`;
