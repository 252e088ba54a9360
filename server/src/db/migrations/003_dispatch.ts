import { recordTable } from './recordTable';

export default `
${recordTable(
  'job_days',
  `
  "jobId" uuid not null,
  date date not null,
  stage text not null check (stage in ('packing', 'loading', 'driving', 'unloading')),
  "startTime" text not null,
  "endTime" text not null,
  start timestamptz(3) not null,
  "end" timestamptz(3) not null,
  "endSetByHand" boolean not null default false,
  "addressId" uuid,
  "overnightOnTruck" boolean not null default false,
  "holdUntil" timestamptz(3),
  "priceCents" int check ("priceCents" >= 0),
  check ("end" > start),
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "addressId") references addresses ("companyId", id) on delete set null ("addressId")`,
)}
create index on job_days ("jobId", start);
create index on job_days ("companyId", date) where date is not null;
create index on job_days ("addressId");
create index on job_days using gist (tstzrange("end", "holdUntil"), "companyId") where "holdUntil" is not null;

${recordTable(
  'assignments',
  `
  "jobId" uuid not null,
  "jobDayId" uuid not null,
  "truckId" uuid,
  "userIds" uuid[] not null,
  "leadId" uuid check ("leadId" is null or "leadId" = any ("userIds")),
  "driverId" uuid check ("driverId" is null or "driverId" = any ("userIds")),
  start timestamptz(3) not null,
  "end" timestamptz(3) not null,
  check ("end" > start),
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "jobDayId") references job_days ("companyId", id) on delete cascade,
  foreign key ("companyId", "truckId") references trucks ("companyId", id)`,
)}
create index on assignments ("jobId", start, "createdAt");
create index on assignments ("jobDayId");
create index on assignments using gist (tstzrange(start, "end"), "companyId") where tstzrange(start, "end") is not null;

-- Who is or was on each assignment. It decides which jobs a crew member sees, and outlives the assignment.
create table crew_stints (
  id bigint primary key generated always as identity,
  "companyId" uuid not null,
  "jobId" uuid not null,
  "jobNumber" int not null,
  "assignmentId" uuid not null,
  "userId" uuid not null,
  "addedAt" timestamptz(3) not null default now(),
  "removedAt" timestamptz(3),
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "userId") references users ("companyId", id)
);
alter table crew_stints alter "companyId" set (n_distinct = 1);
create unique index on crew_stints ("assignmentId", "userId") where "removedAt" is null;
create index on crew_stints ("userId", "jobId");
create index on crew_stints ("userId", "jobNumber") include ("companyId") where "removedAt" is null and "jobNumber" is not null;
create index on crew_stints ("jobId");

create function keep_crew_stints() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    update crew_stints set "removedAt" = now()
    where "assignmentId" = old.id and "removedAt" is null and "userId" <> all (coalesce(new."userIds", '{}'));
  end if;
  insert into crew_stints ("companyId", "jobId", "jobNumber", "assignmentId", "userId")
  select new."companyId", new."jobId", (select number from jobs where id = new."jobId"), new.id, unnest(new."userIds")
  on conflict do nothing;
  return null;
end $$;
create trigger stints after insert or update of "userIds" or delete on assignments
  for each row execute function keep_crew_stints();

${recordTable(
  'absences',
  `
  "userId" uuid,
  "truckId" uuid,
  start timestamptz(3) not null,
  "end" timestamptz(3) not null,
  reason text not null,
  check ("end" > start),
  check (("userId" is null) <> ("truckId" is null)),
  foreign key ("companyId", "userId") references users ("companyId", id),
  foreign key ("companyId", "truckId") references trucks ("companyId", id)`,
)}
create index on absences using gist (tstzrange(start, "end"), "companyId") where tstzrange(start, "end") is not null;
`;
