import { recordTable } from './recordTable';

export default `
${recordTable(
  'customers',
  `
  name text not null,
  phone text,
  email text,
  -- It begins with the name, so it also gives the list its order, without case or accents.
  "searchText" text collate "C" not null generated always as
    (fold(' ' || name || chr(10) || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''))) stored`,
)}
-- Every query names a company. A condition keeps such an index to the queries that compare its own column too.
create index on customers ("companyId", "searchText", id) where "searchText" is not null;
create index on customers ("companyId", phone) where phone is not null;
create index on customers ("companyId", email) where email is not null;
create index on customers using gin ("searchText" gin_trgm_ops, "companyId") with (gin_pending_list_limit = 128)
  where "searchText" is not null;

create table job_numbers (
  "companyId" uuid primary key references companies,
  last int not null
);

${recordTable(
  'jobs',
  `
  number int not null,
  "customerId" uuid not null,
  status text not null check (status in ('lead', 'estimated', 'booked', 'in_progress', 'completed', 'cancelled')),
  "moveSize" text,
  "volumeCuFt" int check ("volumeCuFt" >= 0),
  "moversCount" int check ("moversCount" >= 0),
  "estHours" numeric(7, 3) check ("estHours" >= 0),
  packing boolean not null default false,
  "arrivalStart" timestamptz(3),
  "arrivalEnd" timestamptz(3),
  "messageMode" text not null default 'sms_chat' check ("messageMode" in ('sms_chat', 'chat_only')),
  "taxRateBps" int not null check ("taxRateBps" between 0 and 10000),
  "closedAt" timestamptz(3),
  "searchText" text collate "C" not null,
  check ("arrivalEnd" >= "arrivalStart"),
  foreign key ("companyId", "customerId") references customers ("companyId", id)`,
)}
create unique index on jobs ("companyId", number) where number is not null;
create index on jobs ("companyId", status, number) where status is not null and number is not null;
create index on jobs ("customerId", number);
create index on jobs using gin ("searchText" gin_trgm_ops, "companyId") with (gin_pending_list_limit = 128)
  where "searchText" is not null;

${recordTable(
  'addresses',
  `
  "jobId" uuid not null,
  position int not null,
  kind text not null check (kind in ('origin', 'stop', 'destination')),
  line text not null,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  floor int,
  access text check (access in ('ground', 'stairs', 'elevator')),
  "accessNote" text,
  check ((lat is null) = (lng is null)),
  foreign key ("companyId", "jobId") references jobs ("companyId", id)`,
)}
create index on addresses ("jobId", position);

-- A job is found by its number, its addresses and its customer. Contacts stand after the first line break.
create function fill_job_search_text() returns trigger language plpgsql as $$
begin
  new."searchText" := concat(
    ' #', new.number, ' ',
    (select fold(replace(string_agg(line, ' '), chr(10), ' ')) from addresses where "jobId" = new.id),
    (select "searchText" from customers where id = new."customerId" for share));
  return new;
end $$;
create trigger search_text before insert or update of "customerId", "searchText" on jobs
  for each row execute function fill_job_search_text();

create function renew_job_search_text() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'customers' then
    update jobs set "searchText" = '' where "customerId" = new.id;
  else
    update jobs set "searchText" = '' where id = any (array(select "jobId" from changed));
  end if;
  return null;
end $$;
create trigger search_text after update on customers
  for each row when (old."searchText" <> new."searchText") execute function renew_job_search_text();
create trigger search_text_added after insert on addresses
  referencing new table as changed execute function renew_job_search_text();
create trigger search_text_edited after update on addresses
  referencing new table as changed execute function renew_job_search_text();
create trigger search_text_removed after delete on addresses
  referencing old table as changed execute function renew_job_search_text();
`;
