import { recordTable } from './recordTable';

export default `
${recordTable(
  'messages',
  `
  "jobId" uuid not null,
  "customerId" uuid not null,
  direction text not null check (direction in ('in', 'out')),
  channel text not null check (channel in ('sms', 'chat')),
  body text not null,
  status text not null check (status in ('queued', 'sent', 'delivered', 'failed')),
  failure text,
  round int not null default 0,
  "readAt" timestamptz(3),
  unread boolean not null generated always as (direction = 'in' and "readAt" is null) stored,
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "customerId") references customers ("companyId", id)`,
)}
create index on messages ("jobId", "createdAt", id);
create index on messages ("companyId", "jobId") where unread;

${recordTable(
  'templates',
  `
  name text not null,
  body text not null`,
)}
create index on templates ("companyId", name, id);

create table chat_links (
  "jobId" uuid primary key,
  "companyId" uuid not null,
  "customerId" uuid not null,
  token text not null unique,
  "openedAt" timestamptz(3),
  foreign key ("companyId", "customerId") references customers ("companyId", id),
  foreign key ("companyId", "jobId") references jobs ("companyId", id)
);

create table sms_opt_outs (
  "companyId" uuid not null references companies,
  phone text not null,
  "createdAt" timestamptz(3) not null,
  primary key ("companyId", phone)
);
`;
