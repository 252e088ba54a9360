import { DONE } from '@walkboard/domain/api/fields';
import type { templateRoutes } from '@walkboard/domain/api/templates';
import { readPage } from '../db/paging';
import { editRecord, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { announce } from '../live/events';

export const templateHandlers: Handlers<typeof templateRoutes> = {
  listTemplates: ({ db, query }) =>
    readPage(db.selectFrom('templates').selectAll(), { ...query, by: ['name', 'id'] }),

  async createTemplate(call) {
    const { id, ...fields } = call.body;
    const repeat = await findRepeat(call, 'templates', id);
    if (repeat) return repeat;
    await announce(call, 'templates');
    return call.db
      .insertInto('templates')
      .values({ ...fields, ...newRecord(call, id) })
      .returningAll()
      .executeTakeFirstOrThrow();
  },

  async updateTemplate(call) {
    const stored = await lockRecord(call, 'templates', call.params.id);
    await announce(call, 'templates');
    return editRecord(call, 'templates', stored, call.body);
  },

  async deleteTemplate(call) {
    await call.db
      .deleteFrom('templates')
      .where('id', '=', call.params.id)
      .returning('id')
      .executeTakeFirstOrThrow();
    await announce(call, 'templates');
    return DONE;
  },
};
