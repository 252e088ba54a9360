import { PAGE_SIZE, type Page } from '@walkboard/domain/api/fields';
import type { jobRoutes } from '@walkboard/domain/api/jobs';
import type { Job } from '@walkboard/domain/api/records/job';
import { jobAsSeenBy } from '@walkboard/domain/jobView';
import { can } from '@walkboard/domain/permissions';
import { searchedJobNumber, jobSearchWords } from '@walkboard/domain/search';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { isAnyOf, listedBy } from '../db/expressions';
import { readPage } from '../db/paging';
import { holdsWords, readMatches } from '../db/readMatches';
import type { Call } from '../http/handlers';
import { stintsOf } from './access';
import { selectJobs } from './readJobs';

type Listing = Call<typeof jobRoutes.listJobs>;

const ABOVE_EVERY_NUMBER = 2 ** 31 - 1;
/** A crew that could search by contacts could work them out, a character at a time. */
const WITHOUT_CONTACTS = sql<string>`split_part("searchText", chr(10), 1)`;

function hasDayOn(db: Db, date: string) {
  const days = db.selectFrom('job_days').select('jobId').where('date', '=', date);
  return sql<boolean>`jobs.id = any (array${days})`;
}

function numbersWorkedBy(db: Db, userId: string) {
  return stintsOf(db, userId)
    .select('jobNumber')
    .distinct()
    .where(listedBy('jobNumber'))
    .orderBy('jobNumber', 'desc')
    .as('worked');
}

const jobsOnDate = compiledOnce((db, { date }: { date: string }) =>
  selectJobs(db)
    .where(hasDayOn(db, date))
    .orderBy('number', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

const jobsByIds = compiledOnce((db, { ids }: { ids: string[] }) =>
  selectJobs(db).where(isAnyOf('jobs.id', ids)),
);

function findIds({ db, actor, company, query }: Listing): Promise<Page<{ id: string }>> {
  const { cursor, date, status, customerId, q = '' } = query;
  const isOffice = can(actor, 'jobs.viewAll');
  let jobs = db
    .selectFrom('jobs')
    .select('id')
    .$if(!isOffice, (all) => all.innerJoin(numbersWorkedBy(db, actor.id), 'worked.jobNumber', 'number'));
  if (status) jobs = jobs.where('status', '=', status);
  if (customerId) jobs = jobs.where('customerId', '=', customerId);
  if (date) jobs = jobs.where(hasDayOn(db, date));

  const paging = { cursor, by: ['number'], direction: 'desc' } as const;
  const words = jobSearchWords(q, company.country);
  const named = searchedJobNumber(q);
  if (named?.isCertain) return readPage(jobs.select('number').where('number', '=', named.number), paging);

  const rows = jobs.select(['searchText', 'number']);
  const search = { ...paging, words, matches: holdsWords(words, isOffice ? undefined : WITHOUT_CONTACTS) };
  if (!named) return readMatches(db, { ...search, rows });
  return readMatches(db, {
    ...search,
    rows: rows.where('number', '<>', named.number),
    also: jobs
      .select(['searchText', sql.lit(ABOVE_EVERY_NUMBER).as('number')])
      .where('number', '=', named.number),
  });
}

async function readJobs(call: Listing): Promise<Page<Job>> {
  const { date, ...filters } = call.query;
  // The office asks for a whole date more than for anything else, so that takes one query.
  if (date && !Object.values(filters).some(Boolean) && can(call.actor, 'jobs.viewAll')) {
    const items = await jobsOnDate(call, { date });
    if (items.length <= PAGE_SIZE) return { items, nextCursor: null };
  }
  const page = await findIds(call);
  const ids = page.items.map(({ id }) => id);
  const jobs = ids.length > 0 ? await jobsByIds(call, { ids }) : [];
  return { ...page, items: jobs.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)) };
}

export async function listJobs(call: Listing): Promise<Page<Job>> {
  const page = await readJobs(call);
  return { ...page, items: page.items.map((job) => jobAsSeenBy(call.actor, job)) };
}
