import { LANGUAGES, type Language } from '@walkboard/domain/language';
import { STARTER_CATALOG } from '@walkboard/domain/starterCatalog';
import { newRecord } from '../db/records';
import { announce } from '../live/events';
import type { Acting } from '../scope';

/** Skips each item that the company has by either of its names, so loading twice adds nothing. */
export async function loadStarterCatalog(acting: Acting, language: Language): Promise<void> {
  const { db } = acting;
  await db.selectFrom('companies').select('id').forNoKeyUpdate().execute();
  const stored = await db.selectFrom('catalog_items').select('name').execute();
  const names = new Set(stored.map(({ name }) => name.toLowerCase()));
  const missing = STARTER_CATALOG.flatMap(({ room, items }) =>
    items
      .filter((item) => !LANGUAGES.some((each) => names.has(item[each].toLowerCase())))
      .map((item) => ({
        ...newRecord(acting),
        room: room[language],
        name: item[language],
        volumeCuFt: item.cuFt,
      })),
  );
  if (missing.length === 0) return;
  await db.insertInto('catalog_items').values(missing).execute();
  await announce(acting, 'catalog');
}
