import { addDays, nowInstant, toWallClock } from '@walkboard/domain/time';
import type { Demo } from './demo';
import { loginOf } from './people';

/** Crews have answered everything, but for tomorrow's work of the foreman's and the helper's test logins. */
export async function answerNotices({ db, owner, people }: Demo): Promise<void> {
  const tomorrow = addDays(toWallClock(nowInstant(), owner.company.timezone).date, 1);
  const slowToAnswer = people
    .filter(({ email }) => email === loginOf('foreman') || email === loginOf('helper'))
    .map(({ id }) => id);
  const changes = db.updateTable('crew_changes').where('companyId', '=', owner.company.id);
  // Otherwise the whole plan is mailed a minute from now, which buries the sign-in codes in the inbox.
  await changes.set({ awaitsSending: false, answeredAt: nowInstant() }).execute();
  for (const userId of slowToAnswer)
    await changes
      .set({ answeredAt: null })
      .where('userId', '=', userId)
      .where('lastDate', '=', tomorrow)
      .execute();
}
