export const socialMigration = /* sql */ `
create index user_handle_prefix on "user" (handle text_pattern_ops);
create index user_handle_trigram on "user" using gin (handle gin_trgm_ops);
create index user_moderator on "user" (id) where role = 'moderator';
create index follow_follower on follow ("followerId", status, "createdAt", "followeeId");
create index spot_owner_hidden on spot ("ownerId", "createdAt", id) where hidden;

create table comment (
  id uuid primary key,
  "spotId" uuid not null references spot on delete cascade,
  "authorId" uuid not null references "user" on delete cascade,
  text text not null,
  "removedAt" timestamptz(3),
  "createdAt" timestamptz(3) not null
);
create index comment_spot_created on comment ("spotId", "createdAt", id);
create index comment_author on comment ("authorId");

create table notification (
  id uuid primary key default gen_random_uuid(),
  "sequenceNumber" bigint generated always as identity,
  "userId" uuid not null references "user" on delete cascade,
  event jsonb not null,
  type text not null generated always as (event ->> 'type') stored,
  "refId" text not null,
  "actorId" uuid references "user" on delete cascade,
  "spotId" uuid references spot on delete cascade,
  "commentId" uuid references comment on delete cascade,
  "isRead" boolean not null default false,
  "isPushed" boolean not null default false,
  "createdAt" timestamptz(3) not null
);
create index notification_user_created on notification ("userId", "createdAt", "sequenceNumber");
create index notification_unread on notification ("userId", "createdAt", "sequenceNumber") where not "isRead";
create index notification_group on notification ("userId", type, "refId", "createdAt", "sequenceNumber");
create unique index notification_repeat on notification ("userId", type, "refId", "actorId")
  where type in ('like', 'follow', 'followRequest', 'followAccepted');
create index notification_actor on notification ("actorId") where "actorId" is not null;
create index notification_spot on notification ("spotId") where "spotId" is not null;
create index notification_comment on notification ("commentId") where "commentId" is not null;

create table "deviceToken" (
  token text primary key,
  "sessionId" uuid not null unique references session on delete cascade
);

create table "pushTicket" (
  id text primary key,
  token text not null references "deviceToken" on delete cascade,
  "createdAt" timestamptz(3) not null
);
create index push_ticket_token on "pushTicket" (token);

create table "mutedPushGroup" (
  "userId" uuid not null references "user" on delete cascade,
  "pushGroup" text not null,
  primary key ("userId", "pushGroup")
);

create table report (
  id uuid primary key default gen_random_uuid(),
  "reporterId" uuid references "user" on delete set null,
  "targetType" text not null check ("targetType" in ('spot', 'comment', 'user')),
  "targetId" uuid not null,
  "targetUserId" uuid not null references "user" on delete cascade,
  reason text not null,
  text text,
  snapshot jsonb not null,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  "createdAt" timestamptz(3) not null
);
create unique index report_open_repeat on report ("targetType", "targetId", "reporterId") where status = 'open';
create index report_status_created on report (status, "createdAt", id);
create index report_reporter on report ("reporterId");
create index report_target_user on report ("targetUserId");
`;
