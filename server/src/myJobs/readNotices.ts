import type { Notice } from '@walkboard/domain/api/myJobs';
import { groupBy } from '@walkboard/domain/groupBy';
import { newsOfChanges, type CrewChange, type News } from '@walkboard/domain/notices';
import { laterOf, overlaps, type PlainDate } from '@walkboard/domain/time';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { isAnyOf, overlapsSpan } from '../db/expressions';
import { todayOf, type Acting, type Scope } from '../scope';

/** The changes that still matter, oldest first. */
export function selectChanges(db: Db, today: PlainDate) {
  return db
    .selectFrom('crew_changes')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['crew_changes.id', 'jobId', 'userId', 'before', 'after', 'changedAt', 'answeredAt'])
    .select('jobs.number as jobNumber')
    .where('lastDate', '>=', today)
    .orderBy('position');
}

/** For each person and job, the latest change with the news that all of them add up to. */
export function sumUp<Change extends CrewChange & { jobId: string; userId: string }>(
  changes: Change[],
  today: PlainDate,
) {
  return [...groupBy(changes, ({ jobId, userId }) => jobId + userId).values()]
    .flatMap((group) => {
      const [latest, news] = [group.at(-1), newsOfChanges(group, today)];
      return latest && news ? [{ ...latest, ...news }] : [];
    })
    .sort((a, b) => a.shift.start.localeCompare(b.shift.start));
}

const unansweredBy = compiledOnce((db, { userId, today }: { userId: string; today: PlainDate }) =>
  selectChanges(db, today).where('userId', '=', userId).where('answeredAt', 'is', null),
);

export async function readOwnNotices(acting: Acting, today: PlainDate): Promise<Notice[]> {
  const changes = await unansweredBy(acting, { userId: acting.actor.id, today });
  return sumUp(changes, today).map(
    ({ id, kind, jobId, jobNumber, formerDate, shift: { date, start, end } }) => ({
      id,
      kind,
      jobNumber,
      date,
      ...(kind !== 'removed' && { jobId, start, end, formerDate }),
    }),
  );
}

const unansweredOn = compiledOnce((db, { jobId, today }: { jobId: string; today: PlainDate }) =>
  selectChanges(db, today)
    .innerJoin('users', 'users.id', 'userId')
    .select('users.name')
    .where('jobId', '=', jobId)
    .where('answeredAt', 'is', null)
    .where('users.active', '=', true),
);

/** Someone who was taken off because they are absent will not turn up, so nobody waits for their answer. */
async function withoutAbsentees<Item extends News & { userId: string }>({ db }: Scope, news: Item[]) {
  const removals = news.filter(({ kind }) => kind === 'removed');
  const [earliest] = removals;
  if (!earliest) return news;
  const userIds = removals.map(({ userId }) => userId);
  const end = removals.map(({ shift }) => shift.end).reduce(laterOf);
  const absences = await db
    .selectFrom('absences')
    .select(['userId', 'start', 'end'])
    .where(isAnyOf('userId', userIds))
    .where(overlapsSpan('absences', { start: earliest.shift.start, end }))
    .execute();
  return news.filter(
    ({ kind, userId, shift }) =>
      kind !== 'removed' || !absences.some((away) => away.userId === userId && overlaps(away, shift)),
  );
}

export async function readUnanswered(scope: Scope, jobId: string) {
  const today = todayOf(scope);
  const changes = await unansweredOn(scope, { jobId, today });
  const news = await withoutAbsentees(scope, sumUp(changes, today));
  return news.map(({ userId, name, kind, shift }) => ({
    userId,
    name,
    kind,
    date: shift.date,
  }));
}
