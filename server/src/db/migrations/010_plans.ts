export default `
-- Every query names a company, and on a table without statistics PostgreSQL takes that to be as rare as an id.
-- It would then find one job by reading the company's whole list. With these conditions, an index serves only
-- the queries that also compare its own column.
alter table jobs drop constraint "jobs_companyId_number_key";
drop index "jobs_companyId_status_number_idx", "jobs_searchText_companyId_idx",
  "customers_companyId_searchText_id_idx", "customers_companyId_phone_idx", "customers_companyId_email_idx",
  "customers_searchText_companyId_idx", "job_days_companyId_date_idx", "assignments_tstzrange_companyId_idx",
  "absences_tstzrange_companyId_idx", "notes_companyId_receivedAt_id_idx",
  "payments_companyId_paidAt_id_amountCents_idx";
create unique index on jobs ("companyId", number) where number is not null;
create index on jobs ("companyId", status, number) where status is not null and number is not null;
create index on jobs using gin ("searchText" gin_trgm_ops, "companyId") with (gin_pending_list_limit = 128)
  where "searchText" is not null;
create index on customers ("companyId", "searchText", id) where "searchText" is not null;
create index on customers ("companyId", phone) where phone is not null;
create index on customers ("companyId", email) where email is not null;
create index on customers using gin ("searchText" gin_trgm_ops, "companyId") with (gin_pending_list_limit = 128)
  where "searchText" is not null;
create index on job_days ("companyId", date) where date is not null;
create index on assignments using gist (tstzrange(start, "end"), "companyId") where tstzrange(start, "end") is not null;
create index on absences using gist (tstzrange(start, "end"), "companyId") where tstzrange(start, "end") is not null;
create index on notes ("companyId", "receivedAt", id) where "receivedAt" is not null;
create index on payments ("companyId", "paidAt", id) include ("amountCents")
  where "voidedAt" is null and "paidAt" is not null;

-- One plan serves all companies. This has it made for the largest of them, and not for the average one.
do $$
declare
  name text;
begin
  for name in select table_name from information_schema.columns
    where table_schema = current_schema and column_name = 'companyId'
  loop
    execute format('alter table %I alter "companyId" set (n_distinct = 1)', name);
  end loop;
end $$;

-- In the order in which a job lists its crews.
drop index "assignments_jobId_start_idx";
create index on assignments ("jobId", start, "createdAt");

-- A crew member's newest jobs are found without reading the company's history, or their own.
alter table crew_stints add "jobNumber" int;
update crew_stints set "jobNumber" = (select number from jobs where id = "jobId");
alter table crew_stints alter "jobNumber" set not null;
create index on crew_stints ("userId", "jobNumber") include ("companyId")
  where "removedAt" is null and "jobNumber" is not null;

create function copy_job_number() returns trigger language plpgsql as $$
begin
  select number into new."jobNumber" from jobs where id = new."jobId";
  return new;
end $$;
create trigger job_number before insert on crew_stints for each row execute function copy_job_number();
`;
