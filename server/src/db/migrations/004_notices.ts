export default `
-- The latest change to a person's place on a job, until they answer "Got it".
create table crew_notices (
  id uuid primary key,
  "companyId" uuid not null,
  "jobId" uuid not null,
  "userId" uuid not null,
  kind text not null check (kind in ('added', 'moved', 'removed')),
  date date not null,
  "changedAt" timestamptz(3) not null,
  "answeredAt" timestamptz(3),
  unique ("jobId", "userId"),
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "userId") references users ("companyId", id)
);
create index on crew_notices ("userId") where "answeredAt" is null;
`;
