import type { peopleRoutes } from '@walkboard/domain/api/people';
import { readPage } from '../db/paging';
import { findRepeat } from '../db/records';
import type { Handlers } from '../http/handlers';
import { addPerson, editPerson } from './savePerson';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  listUsers: ({ db, query }) =>
    readPage(db.selectFrom('users').selectAll(), { ...query, by: ['name', 'id'] }),

  getUser: ({ db, params }) =>
    db.selectFrom('users').selectAll().where('id', '=', params.id).executeTakeFirstOrThrow(),

  createUser: async (call) => (await findRepeat(call, 'users', call.body.id)) ?? addPerson(call, call.body),

  updateUser: (call) => editPerson(call, call.params.id, call.body),
};
