import { loadOf } from '@walkboard/domain/inventory';
import type { Demo } from './demo';

/** Each room with the smallest move, in cubic feet, that has it. */
const HOME: [string, number, Record<string, number>][] = [
  ['Living room', 0, { 'Sofa, three seats': 1, 'Coffee table': 1, 'Flat TV': 1, Bookcase: 1 }],
  ['Bedroom', 0, { 'Queen bed': 1, 'Dresser, double': 1, Nightstand: 2 }],
  ['Kitchen', 400, { 'Kitchen table': 1, 'Kitchen chair or bar stool': 4, Microwave: 1, 'Dish pack': 4 }],
  ['Dining room', 700, { 'Dining table': 1, 'Dining chair': 6, 'China cabinet': 1 }],
  ['Bedroom 2', 700, { 'Twin bed': 2, 'Chest of drawers': 1, 'Desk, small': 1, 'Wardrobe box': 3 }],
  ['Den', 1000, { 'Piano, upright': 1, 'Sleeper or four-seat sofa': 1, Desk: 1, Bookcase: 3 }],
  ['Garage', 1000, { Bicycle: 3, Workbench: 1, Washer: 1, Dryer: 1, Treadmill: 1 }],
];
const OFFICE: typeof HOME = [
  ['Office', 0, { Desk: 8, 'Office chair': 12, 'File cabinet, four drawers': 6, 'Computer with monitor': 8 }],
];

export async function addInventory({ owner, db, jobs }: Demo): Promise<void> {
  await owner.call('loadStarterCatalog', { body: { language: 'en' } });
  const catalog = await db
    .selectFrom('catalog_items')
    .select(['id as catalogItemId', 'name', 'volumeCuFt'])
    .where('companyId', '=', owner.company.id)
    .execute();
  const countsIn = (room: string, quantities: Record<string, number>) =>
    catalog.map((item) => ({ ...item, room, qty: quantities[item.name] ?? 0 })).filter(({ qty }) => qty > 0);

  for (const { id, status, moveSize, volumeCuFt } of jobs) {
    if (status === 'lead' || !volumeCuFt) continue;
    const furniture = (moveSize?.includes('office') ? OFFICE : HOME)
      .filter(([, smallest]) => volumeCuFt >= smallest)
      .flatMap(([room, , quantities]) => countsIn(room, quantities));
    // Boxes make up the rest of the job's volume.
    const rest = volumeCuFt - loadOf(furniture).volumeCuFt;
    const boxes = countsIn('Boxes', {
      'Medium box': Math.floor(rest / 6),
      'Large box': Math.floor(rest / 9),
    });
    await owner.call('countInventory', { params: { id }, body: { counts: [...furniture, ...boxes] } });
  }
}
