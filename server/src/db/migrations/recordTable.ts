/**
 * A table of records that people create: `columns`, plus those of `RecordColumns`. Other tables refer to it
 * by company and id together, so no row can point into another company. Released migrations use this, so
 * its output must never change.
 */
export function recordTable(name: string, columns: string): string {
  return `create table ${name} (
  id uuid primary key,
  "companyId" uuid not null references companies,
  "createdBy" uuid,
  "createdAt" timestamptz(3) not null,
  "updatedAt" timestamptz(3) not null,
  ${columns},
  constraint ${name}_company_pkey unique (id, "companyId"),
  foreign key ("companyId", "createdBy") references users ("companyId", id)
);
alter table ${name} alter "companyId" set (n_distinct = 1);`;
}
