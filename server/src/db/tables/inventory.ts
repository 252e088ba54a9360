import type { Generated } from 'kysely';
import type { RecordColumns } from './columns';

export interface InventoryTables {
  catalog_items: RecordColumns & {
    name: string;
    room: string;
    volumeCuFt: number;
    active: Generated<boolean>;
  };
  inventory_items: RecordColumns & { jobId: string; catalogItemId: string; room: string; qty: number };
}
