const IS_PUBLIC_ACCOUNT = `not "isPrivate" and handle is not null and "suspendedAt" is null and "deletedAt" is null`;

export const locationPrivacyMigration = /* sql */ `
create table "privacyZone" (
  "userId" uuid not null references "user" on delete cascade,
  id uuid not null,
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  "radiusMeters" integer not null check ("radiusMeters" > 0),
  "createdAt" timestamptz(3) not null,
  primary key ("userId", id)
);

alter table spot
  add column "isInPrivacyZone" boolean not null default false,
  add column "locationDelayedUntil" timestamptz(3),
  add check (not "isInPrivacyZone" or "publicLatThousandths" is null),
  add check ("locationDelayedUntil" is null or num_nonnulls("publicLatThousandths", "publicCountryCode") = 0);
create index spot_location_delayed on spot ("locationDelayedUntil") where "locationDelayedUntil" is not null;

alter table "user"
  add column "isPinDelayEnabled" boolean not null default false,
  add column "hpWeekStartDate" date,
  add column "weeklyHp" integer not null default 0;
create index user_public_hp on "user" (hp desc, id) include (country) where ${IS_PUBLIC_ACCOUNT};
create index user_public_weekly_hp on "user" ("hpWeekStartDate", "weeklyHp" desc, id) include (country)
  where ${IS_PUBLIC_ACCOUNT};
create index user_public_country on "user" (country) where ${IS_PUBLIC_ACCOUNT};

create table "hpCalendar" ("timeZone" text not null);
create unique index hp_calendar_single_row on "hpCalendar" ((true));
insert into "hpCalendar" values ('Europe/Amsterdam');

create or replace function update_user_hp() returns trigger language plpgsql as $$
declare
  difference integer := coalesce(new.amount, 0) - coalesce(old.amount, 0);
  week_start_date date := (
    select date_trunc('week', coalesce(new."createdAt", old."createdAt") at time zone "timeZone") from "hpCalendar"
  );
begin
  update "user" set
    hp = hp + difference,
    "weeklyHp" = case
      when week_start_date < "hpWeekStartDate" then "weeklyHp"
      when week_start_date = "hpWeekStartDate" then "weeklyHp" + difference
      else difference
    end,
    "hpWeekStartDate" = greatest("hpWeekStartDate", week_start_date)
  where id = coalesce(new."userId", old."userId");
  return null;
end $$;

create function rebuild_weekly_hp() returns void language sql as $$
  update "user" set "hpWeekStartDate" = latest.week_start_date, "weeklyHp" = latest.total
  from (
    select distinct on ("userId") "userId", date_trunc('week', "createdAt" at time zone "timeZone") as week_start_date,
      sum(amount) as total
    from "hpEntry", "hpCalendar"
    group by "userId", week_start_date
    order by "userId", week_start_date desc
  ) as latest
  where id = latest."userId"
$$;
select rebuild_weekly_hp();

create materialized view "hpDistribution" as
  select period, region, hp, (sum(count(*)) over (partition by period, region order by hp desc))::integer as "userCount"
  from (
    select 'overall' as period, country, hp from "user" where ${IS_PUBLIC_ACCOUNT}
    union all
    select to_char("hpWeekStartDate", 'YYYY-MM-DD'), country, "weeklyHp" from "user"
    where ${IS_PUBLIC_ACCOUNT} and "hpWeekStartDate" = (select max("hpWeekStartDate") from "user")
  ) as score, unnest(array['world', country]) as region
  where hp > 0 and region is not null
  group by period, region, hp;
create unique index hp_distribution_key on "hpDistribution" (period, region, hp);
`;
