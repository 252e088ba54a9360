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
create index on payments ("companyId", "paidAt", id);
`;
