import type { Message } from '@walkboard/domain/api/messages';
import type { Insertable, Updateable } from 'kysely';
import type { Db } from '../db/connection';
import type { Tables } from '../db/tables';
import { announce, publish } from '../live/events';
import type { Scope } from '../scope';

export function selectMessages(db: Db) {
  return db
    .selectFrom('messages')
    .select(['id', 'jobId', 'customerId', 'direction', 'channel', 'body', 'status', 'failure', 'createdAt'])
    .select((eb) =>
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'messages.createdBy').as('senderName'),
    );
}

export function readMessage({ db }: Scope, id: string): Promise<Message> {
  return selectMessages(db).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function addMessage(scope: Scope, message: Insertable<Tables['messages']>): Promise<void> {
  await scope.db.insertInto('messages').values(message).execute();
  await publish(scope, { kind: 'message.new', companyId: scope.company.id, id: message.id });
  await announce(scope, 'messages', { jobId: message.jobId });
}

const updateMessages = (db: Db, changes: Updateable<Tables['messages']>) =>
  db.updateTable('messages').set(changes);
type Update = ReturnType<typeof updateMessages>;

/** Changes the status of the messages that `which` picks, and tells the office. */
export async function changeStatus(
  scope: Scope,
  changes: Updateable<Tables['messages']>,
  which: (update: Update) => Update,
): Promise<void> {
  const changed = await which(updateMessages(scope.db, { failure: null, ...changes }))
    .returning(['id', 'jobId', 'status', 'failure'])
    .execute();
  for (const { jobId, ...news } of changed) {
    await publish(scope, { kind: 'message.status', companyId: scope.company.id, news });
    await announce(scope, 'messages', { jobId });
  }
}
