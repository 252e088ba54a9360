import type { Instant } from '@walkboard/domain/time';
import { sql } from 'kysely';
import type { Task } from '../background/task';
import { tellPerson } from '../company/tellPerson';
import { isAnyOf } from '../db/expressions';
import { todayOf, type Scope } from '../scope';
import type { Services } from '../services';
import { noticeLetter } from './noticeLetter';
import { selectChanges, sumUp } from './readNotices';

async function sendTo(scope: Scope, services: Services, userId: string, changedAt: Instant): Promise<void> {
  const { db, company } = scope;
  // Two tasks never tell the same news. Locking no row keeps a slow mail server out of dispatch's way.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`notices ${userId}`}, 0))`.execute(db);
  const today = todayOf(scope);
  const changes = await selectChanges(db, today)
    .where('userId', '=', userId)
    .where('awaitsSending', '=', true)
    .execute();
  // The burst has gone on, and the task of its last edit tells all of it.
  if (changes.some((change) => change.changedAt > changedAt)) return;

  const news = sumUp(changes, today).filter(({ isUrgent }) => isUrgent);
  const person = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  if (news.length > 0 && person.active) {
    const truckIds = news.flatMap(({ shift }) => shift.truckId ?? []);
    const trucks = await db
      .selectFrom('trucks')
      .select(['id', 'name'])
      .where(isAnyOf('id', truckIds))
      .execute();
    await tellPerson(
      scope,
      services,
      person,
      noticeLetter(company, news, trucks, services.settings.PUBLIC_URL),
    );
  }
  const ids = changes.map(({ id }) => id);
  await db.updateTable('crew_changes').set({ awaitsSending: false }).where(isAnyOf('id', ids)).execute();
  await db.deleteFrom('crew_changes').where('userId', '=', userId).where('lastDate', '<', today).execute();
}

export const sendNotices: Task<{ userIds: string[]; changedAt: Instant }> = {
  name: 'send_crew_notices',
  maxAttempts: 10,
  async run({ db, company, services }, { userIds, changedAt }) {
    const failures: unknown[] = [];
    for (const userId of userIds) {
      await db
        .transaction()
        .execute((transaction) => sendTo({ db: transaction, company }, services, userId, changedAt))
        .catch((error: unknown) => failures.push(error));
    }
    // One bad address holds up nobody else, and the retry finds the others already told.
    if (failures.length > 0) throw failures[0];
  },
};

export const noticeTasks: Task<never>[] = [sendNotices];
