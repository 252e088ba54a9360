import { recordTable } from './recordTable';

export default `
${recordTable(
  'clock_taps',
  `
  "jobId" uuid not null,
  "userId" uuid not null,
  action text not null check (action in ('start', 'loading', 'driving', 'unloading', 'break', 'resume', 'stop')),
  at timestamptz(3) not null,
  position text collate "C" not null,
  clock jsonb,
  late boolean not null default false,
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "userId") references users ("companyId", id)`,
)}
create index on clock_taps ("userId", position);

-- Derived from the taps.
create table time_entries (
  id uuid primary key,
  "companyId" uuid not null,
  "jobId" uuid not null,
  "userId" uuid not null,
  kind text not null check (kind in ('work', 'loading', 'driving', 'unloading', 'break')),
  start timestamptz(3) not null,
  "end" timestamptz(3) check ("end" >= start),
  late boolean not null default false,
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "userId") references users ("companyId", id)
);
alter table time_entries alter "companyId" set (n_distinct = 1);
create unique index one_open_entry on time_entries ("companyId", "userId") where "end" is null;
create index on time_entries ("userId", start);
create index on time_entries ("jobId", start, id);

create table contract_texts (
  "companyId" uuid primary key references companies,
  body text not null,
  language text not null check (language in ('en', 'es')),
  "updatedAt" timestamptz(3) not null
);

${recordTable(
  'contracts',
  `
  "jobId" uuid not null,
  "bodyText" text not null,
  "signerName" text not null,
  "signedAt" timestamptz(3) not null,
  late boolean not null default false,
  foreign key ("companyId", "jobId") references jobs ("companyId", id)`,
)}
create index on contracts ("jobId", "createdAt");
`;
