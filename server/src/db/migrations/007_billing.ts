import { recordTable } from './recordTable';

export default `
${recordTable(
  'estimate_lines',
  `
  "jobId" uuid not null,
  kind text not null check (kind in ('labor', 'truck', 'packing', 'material', 'extra', 'discount')),
  label text not null,
  qty numeric(12, 3) not null check (qty >= 0),
  "unitCents" int not null,
  "amountCents" bigint not null,
  taxable boolean not null default true,
  late boolean not null default false,
  foreign key ("companyId", "jobId") references jobs ("companyId", id)`,
)}
create index on estimate_lines ("jobId", "createdAt", id);

${recordTable(
  'payments',
  `
  "jobId" uuid not null,
  "amountCents" int not null check ("amountCents" between 1 and 10000000),
  method text not null check (method in ('cash', 'card', 'check', 'transfer')),
  "paidAt" timestamptz(3) not null,
  note text,
  "voidedAt" timestamptz(3),
  "voidReason" text,
  check (("voidedAt" is null) = ("voidReason" is null)),
  foreign key ("companyId", "jobId") references jobs ("companyId", id)`,
)}
create index on payments ("jobId", "paidAt", id);
create index on payments ("companyId", "paidAt", id) include ("amountCents") where "voidedAt" is null and "paidAt" is not null;

-- One row for each job. The server writes the two amounts, and a trigger copies the status.
create table job_balances (
  "jobId" uuid primary key,
  "companyId" uuid not null,
  "jobNumber" int not null,
  status text not null,
  "totalCents" bigint not null default 0,
  "paidCents" bigint not null default 0,
  "owedCents" bigint not null generated always as (
    case when status in ('booked', 'in_progress', 'completed') then greatest("totalCents" - "paidCents", 0) else 0 end
  ) stored,
  foreign key ("companyId", "jobId") references jobs ("companyId", id)
);
alter table job_balances alter "companyId" set (n_distinct = 1);
create index on job_balances ("companyId", "jobNumber") where "owedCents" > 0;

create function copy_job_status() returns trigger language plpgsql as $$
begin
  insert into job_balances ("jobId", "companyId", "jobNumber", status)
  values (new.id, new."companyId", new.number, new.status)
  on conflict ("jobId") do update set status = excluded.status where job_balances.status <> excluded.status;
  return null;
end $$;
create trigger copy_job_status after insert or update of status on jobs
  for each row execute function copy_job_status();

-- Running sums of job_balances, so that the tiles cost the same however many jobs there are. A company's
-- sums are spread over 256 rows, so that writes to different jobs seldom wait for each other.
create table balance_tallies (
  "companyId" uuid not null references companies,
  slot int not null,
  "owedCents" bigint not null,
  leads int not null,
  primary key ("companyId", slot)
) with (fillfactor = 50);

create function tally_balance() returns trigger language plpgsql as $$
declare
  more_owed bigint := new."owedCents" - coalesce(old."owedCents", 0);
  more_leads int := (new.status = 'lead')::int - coalesce(old.status = 'lead', false)::int;
begin
  if more_owed <> 0 or more_leads <> 0 then
    insert into balance_tallies as tally values (new."companyId", new."jobNumber" % 256, more_owed, more_leads)
    on conflict ("companyId", slot) do update
      set "owedCents" = tally."owedCents" + more_owed, leads = tally.leads + more_leads;
  end if;
  return null;
end $$;
create trigger tally_balance after insert or update on job_balances
  for each row execute function tally_balance();
`;
