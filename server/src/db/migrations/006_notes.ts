import { recordTable } from './recordTable';

export default `
-- Folded text with a space before each word, and no punctuation.
create function words_of(text) returns text language sql immutable parallel safe
  return regexp_replace(' ' || fold($1), '[[:space:][:punct:]]+', ' ', 'g');

${recordTable(
  'notes',
  `
  "jobId" uuid not null,
  audience text not null check (audience in ('office', 'crew')),
  text text not null,
  words text not null generated always as (words_of(text)) stored,
  "receivedAt" timestamptz(3) not null,
  "editedAt" timestamptz(3),
  "pinnedAt" timestamptz(3),
  "removedAt" timestamptz(3),
  foreign key ("companyId", "jobId") references jobs ("companyId", id)`,
)}
create index on notes ("jobId", "createdAt", id);
create index on notes ("companyId", "receivedAt", id) where "receivedAt" is not null;
create index on notes using gin (words gin_trgm_ops);

create table note_versions (
  id bigint primary key generated always as identity,
  "companyId" uuid not null,
  "noteId" uuid not null,
  text text not null,
  "writtenAt" timestamptz(3) not null,
  foreign key ("companyId", "noteId") references notes ("companyId", id)
);
create index on note_versions ("noteId");

create table note_reads (
  "companyId" uuid not null,
  "userId" uuid not null,
  "jobId" uuid not null,
  "readAt" timestamptz(3) not null,
  primary key ("userId", "jobId"),
  foreign key ("companyId", "userId") references users ("companyId", id),
  foreign key ("companyId", "jobId") references jobs ("companyId", id)
);

${recordTable(
  'media',
  `
  "jobId" uuid not null,
  "noteId" uuid,
  "inventoryItemId" uuid,
  audience text not null check (audience in ('office', 'crew')),
  type text not null check (type in ('photo', 'video')),
  "mimeType" text not null,
  extension text not null,
  bytes int not null,
  caption text,
  tag text check (tag in ('before', 'after', 'damage', 'paperwork')),
  "capturedAt" timestamptz(3) not null,
  "removedAt" timestamptz(3),
  foreign key ("companyId", "jobId") references jobs ("companyId", id),
  foreign key ("companyId", "noteId") references notes ("companyId", id),
  foreign key ("companyId", "inventoryItemId") references inventory_items ("companyId", id)
    on delete set null ("inventoryItemId")`,
)}
create index on media ("jobId", "capturedAt", id);
create index on media ("noteId") where "noteId" is not null;
create index on media ("inventoryItemId") where "inventoryItemId" is not null;
`;
