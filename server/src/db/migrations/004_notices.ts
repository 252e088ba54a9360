export default `
-- Each edit to a person's shifts on a job. Notices are summed up from these rows when they are read, so an edit costs one insert.
create table crew_changes (
  id uuid primary key,
  position bigint not null generated always as identity,
  "companyId" uuid not null,
  "jobId" uuid not null,
  "userId" uuid not null,
  before jsonb not null,
  after jsonb not null,
  "lastDate" date not null,
  "changedAt" timestamptz(3) not null,
  "answeredAt" timestamptz(3),
  "awaitsSending" boolean not null,
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "userId") references users ("companyId", id)
);
create index on crew_changes ("userId", "lastDate");
create index on crew_changes ("jobId") where "answeredAt" is null;
`;
