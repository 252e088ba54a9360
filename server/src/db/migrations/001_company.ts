import { recordTable } from './recordTable';

export default `
create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists btree_gin;
create extension if not exists btree_gist;

-- Text without case or accents. It names its dictionary, which makes it safe to index.
create function fold(text) returns text language sql immutable parallel safe
  return lower(public.unaccent('public.unaccent', $1));

-- An instant as JavaScript writes it, for use inside JSON.
create function iso(timestamptz) returns text language sql stable parallel safe
  return to_char($1 at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Names in the order that people expect: "Truck 2" before "Truck 10", and "Ángel" beside "Ana".
create collation by_name (provider = icu, locale = 'und-u-kn-true');

create table companies (
  id uuid primary key,
  name text not null,
  country text not null default 'US',
  timezone text not null,
  currency text not null check (length(currency) = 3),
  "taxRateBps" int not null default 0 check ("taxRateBps" between 0 and 10000),
  phone text,
  "smsEnabled" boolean not null default false,
  "smsNumber" text unique,
  active boolean not null default true,
  "createdAt" timestamptz(3) not null,
  "updatedAt" timestamptz(3) not null
);

${recordTable(
  'users',
  `
  name text collate by_name not null,
  email text check (email = lower(email)),
  phone text,
  role text not null check (role in ('owner', 'manager', 'dispatcher', 'foreman', 'driver', 'helper')),
  permissions text[] not null,
  "canDrive" boolean not null default false,
  language text not null default 'en',
  active boolean not null default true,
  "lastSeenAt" timestamptz(3)`,
)}
create unique index users_active_email on users (email) where active;
create index on users ("companyId", name, id);

${recordTable(
  'trucks',
  `
  name text collate by_name not null,
  "capacityCuFt" int check ("capacityCuFt" >= 0),
  active boolean not null default true`,
)}
create index on trucks ("companyId", name, id);

create table sign_in_codes (
  id uuid primary key,
  "companyId" uuid not null,
  "userId" uuid not null,
  position bigint generated always as identity,
  hash text not null,
  "wrongTries" int not null default 0,
  spent boolean not null default false,
  "createdAt" timestamptz(3) not null,
  foreign key ("companyId", "userId") references users ("companyId", id)
);
create index on sign_in_codes ("userId");

create table sign_ins (
  id uuid primary key,
  "companyId" uuid not null,
  "userId" uuid not null,
  "deviceName" text,
  "createdAt" timestamptz(3) not null,
  "lastSeenAt" timestamptz(3) not null,
  foreign key ("companyId", "userId") references users ("companyId", id)
);
create index on sign_ins ("userId");

create table activity (
  id uuid primary key,
  "companyId" uuid not null,
  position bigint generated always as identity,
  "actorId" uuid not null,
  kind text not null,
  details jsonb not null,
  "personId" uuid generated always as ((details ->> 'personId')::uuid) stored,
  "createdAt" timestamptz(3) not null,
  foreign key ("companyId", "actorId") references users ("companyId", id)
);
alter table activity alter "companyId" set (n_distinct = 1);
create index on activity ("companyId", position);
create index on activity ("companyId", kind, position);
create index on activity ("actorId", position);
create index on activity ("personId", position) where "personId" is not null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% can only be added to', tg_table_name;
end $$;
create trigger append_only before update or delete or truncate on activity execute function refuse_change();

-- Open sockets hold a copy of their person's rights. These triggers tell every server process to read them
-- again, whichever program made the change. The arguments name the row's company column and person column.
create function announce_rights() returns trigger language plpgsql as $$
begin
  perform pg_notify('walkboard_events', json_strip_nulls(json_build_object(
    'kind', 'rights', 'companyId', to_jsonb(old) ->> tg_argv[0], 'userId', to_jsonb(old) ->> tg_argv[1]))::text);
  return null;
end $$;
create trigger rights after update on companies for each row execute function announce_rights('id');
create trigger rights after update of name, email, role, permissions, active on users
  for each row execute function announce_rights('companyId', 'id');
create trigger rights after delete on sign_ins for each row execute function announce_rights('companyId', 'userId');
`;
