import { recordTable } from './recordTable';

export default `
${recordTable(
  'catalog_items',
  `
  name text not null,
  room text not null,
  "volumeCuFt" numeric(9, 3) not null check ("volumeCuFt" >= 0),
  active boolean not null default true`,
)}
create index on catalog_items ("companyId", room, name, id);

${recordTable(
  'inventory_items',
  `
  "jobId" uuid not null,
  "catalogItemId" uuid not null,
  room text not null,
  qty int not null check (qty > 0),
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "catalogItemId") references catalog_items ("companyId", id)`,
)}
create unique index on inventory_items ("jobId", room, "catalogItemId");
`;
