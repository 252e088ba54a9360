import type { Selectable } from 'kysely';
import type { BillingTables } from './billing';
import type { RecordColumns } from './columns';
import type { CompanyTables } from './company';
import type { CrewTables } from './crew';
import type { DispatchTables } from './dispatch';
import type { InventoryTables } from './inventory';
import type { JobTables } from './jobs';
import type { MessageTables } from './messages';
import type { NoteTables } from './notes';
import type { NoticeTables } from './notices';

export interface Tables
  extends
    CompanyTables,
    JobTables,
    DispatchTables,
    NoticeTables,
    InventoryTables,
    NoteTables,
    BillingTables,
    CrewTables,
    MessageTables {}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export type RecordTable = {
  [Name in keyof Tables]: Tables[Name] extends RecordColumns ? Name : never;
}[keyof Tables];
