import { PAGE_SIZE, type Page } from '@walkboard/domain/api/fields';
import type { jobRoutes } from '@walkboard/domain/api/jobs';
import type { Job } from '@walkboard/domain/api/records/job';
import { jobAsSeenBy } from '@walkboard/domain/jobView';
import { can } from '@walkboard/domain/permissions';
import { jobSearchWords, searchedHouseNumber, searchedJobNumber } from '@walkboard/domain/search';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { isAnyOf, listedBy } from '../db/expressions';
import { readPage, withRecords } from '../db/paging';
import { readMatches } from '../db/readMatches';
import { allWords, withWholeNumber } from '../db/sought';
import type { Call } from '../http/handlers';
import { stintsOf } from './access';
import { selectJobs } from './readJobs';

type Listing = Call<typeof jobRoutes.listJobs>;

const PART_SIZE = Math.ceil(PAGE_SIZE / 3);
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

/** Putting jobs together is most of a page's cost, so a full page is read on three connections at once. */
async function readInParts(call: Listing, ids: string[]): Promise<Job[]> {
  const parts = [];
  for (let at = 0; at < ids.length; at += PART_SIZE)
    parts.push(jobsByIds(call, { ids: ids.slice(at, at + PART_SIZE) }));
  return (await Promise.all(parts)).flat();
}

async function findIds(call: Listing): Promise<Page<{ id: string }>> {
  const { db, actor, company, query } = call;
  const { cursor, date, status, customerId, q = '' } = query;
  const isOffice = can(actor, 'jobs.viewAll');
  let rows = db
    .selectFrom('jobs')
    .select(['id', 'companyId', 'number', 'searchText'])
    .$if(!isOffice, (all) => all.innerJoin(numbersWorkedBy(db, actor.id), 'worked.jobNumber', 'number'));
  if (status) rows = rows.where('status', '=', status);
  if (customerId) rows = rows.where('customerId', '=', customerId);
  if (date) rows = rows.where(hasDayOn(db, date));

  const paging = { cursor, by: ['number'], direction: 'desc' } as const;
  const words = jobSearchWords(q, company.country);
  const named = searchedJobNumber(q);
  if (named?.isCertain) return readPage(rows.where('number', '=', named.number), paging);

  const text = isOffice ? sql.ref<string>('searchText') : WITHOUT_CONTACTS;
  const search = { ...paging, rows, sought: allWords(words, text) };
  const house = searchedHouseNumber(words);
  if (house) {
    const page = await readMatches(call, { ...search, sought: withWholeNumber(search.sought, house, text) });
    if (page.items.length > 0) return page;
  }
  if (!named) return readMatches(call, search);
  return readMatches(call, {
    ...search,
    first: rows.where('number', '=', named.number),
    rows: rows.where('number', '<>', named.number),
  });
}

async function readJobs(call: Listing): Promise<Page<Job>> {
  const { date, ...filters } = call.query;
  // The office asks for a whole date more than for anything else, so that takes one query.
  if (date && !Object.values(filters).some(Boolean) && can(call.actor, 'jobs.viewAll')) {
    const items = await jobsOnDate(call, { date });
    if (items.length <= PAGE_SIZE) return { items, nextCursor: null };
  }
  return withRecords(await findIds(call), (ids) => readInParts(call, ids));
}

export async function listJobs(call: Listing): Promise<Page<Job>> {
  const page = await readJobs(call);
  return { ...page, items: page.items.map((job) => jobAsSeenBy(call.actor, job)) };
}
