import { DONE } from '@walkboard/domain/api/fields';
import type { templateRoutes } from '@walkboard/domain/api/templates';
import { readPage } from '../db/paging';
import { createRecord, editRecord, lockRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { announce } from '../live/events';

export const templateHandlers: Handlers<typeof templateRoutes> = {
  listTemplates: ({ db, query }) =>
    readPage(db.selectFrom('templates').selectAll(), { ...query, by: ['name', 'id'] }),

  async createTemplate(call) {
    await announce(call, 'templates');
    return createRecord(call, 'templates', call.body);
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
