import { recordTable } from './recordTable';

export default `
${recordTable(
  'customers',
  `
  name text not null,
  phone text,
  email text,
  "searchText" text not null generated always as
    (fold(name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''))) stored`,
)}
create index on customers ("companyId", name, id);
create index on customers ("companyId", phone);
create index on customers ("companyId", email);
create index on customers using gin ("searchText" gin_trgm_ops);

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
  unique ("companyId", number),
  check ("arrivalEnd" >= "arrivalStart"),
  foreign key ("companyId", "customerId") references customers ("companyId", id)`,
)}
create index on jobs ("companyId", status, number);
create index on jobs ("customerId", number);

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
`;
