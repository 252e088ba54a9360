import type { truckRoutes } from '@walkboard/domain/api/trucks';
import { readPage } from '../db/paging';
import { createRecord, editRecord, lockRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { announce } from '../live/events';
import { releaseHolder } from '../plan/releaseHolder';
import { upcomingWork } from './upcomingWork';

export const truckHandlers: Handlers<typeof truckRoutes> = {
  listTrucks: ({ db, query }) =>
    readPage(db.selectFrom('trucks').selectAll(), { ...query, by: ['name', 'id'] }),

  async createTruck(call) {
    await announce(call, 'trucks');
    return createRecord(call, 'trucks', call.body);
  },

  async updateTruck(call) {
    const stored = await lockRecord(call, 'trucks', call.params.id);
    const truck = await editRecord(call, 'trucks', stored, call.body);
    if (stored.active && !truck.active) await releaseHolder(call, { truckId: truck.id });
    await announce(call, 'trucks');
    return truck;
  },

  async listTruckUpcoming(call) {
    const { id } = call.params;
    await call.db.selectFrom('trucks').select('id').where('id', '=', id).executeTakeFirstOrThrow();
    return upcomingWork(call, id, call.query);
  },
};
