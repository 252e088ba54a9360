import type { truckRoutes } from '@walkboard/domain/api/trucks';
import { readPage } from '../db/paging';
import { editRecord, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { announce } from '../live/events';

export const truckHandlers: Handlers<typeof truckRoutes> = {
  listTrucks: ({ db, query }) =>
    readPage(db.selectFrom('trucks').selectAll(), { ...query, by: ['name', 'id'] }),

  async createTruck(call) {
    const { id, ...fields } = call.body;
    const repeat = await findRepeat(call, 'trucks', id);
    if (repeat) return repeat;
    await announce(call, 'trucks');
    return call.db
      .insertInto('trucks')
      .values({ ...fields, ...newRecord(call, id) })
      .returningAll()
      .executeTakeFirstOrThrow();
  },

  async updateTruck(call) {
    const stored = await lockRecord(call, 'trucks', call.params.id);
    await announce(call, 'trucks');
    return editRecord(call, 'trucks', stored, call.body);
  },
};
