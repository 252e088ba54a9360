import type { noteRoutes } from '@walkboard/domain/api/notes';
import { MODERATES } from '@walkboard/domain/notes';
import { can } from '@walkboard/domain/permissions';
import { expressionBuilder, sql, type SqlBool } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { holdsTyped, isAnyOf } from '../db/expressions';
import { readMatches } from '../db/readMatches';
import type { Call } from '../http/handlers';
import { audiencesAsked } from './access';
import { selectNotes } from './readNotes';

const TRIGRAM = /[\p{L}\p{N}]{3}/u;

/** The index knows runs of three letters and the starts of words. So a shorter word, such as "TV", must start one. */
function holdsWord(word: string) {
  const before = TRIGRAM.test(word) ? '%' : '% ';
  return sql<SqlBool>`(words like (select ${before} || trim(words_of(${word})) || '%')
    and ${holdsTyped(sql`fold(text)`, word)})`;
}

const notesByIds = compiledOnce((db, { ids }: { ids: string[] }) =>
  selectNotes(db, { withRemoved: true })
    .innerJoin('jobs', 'jobs.id', 'notes.jobId')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .select(['jobs.number as jobNumber', 'customers.name as customerName'])
    .where(isAnyOf('notes.id', ids))
    .orderBy('notes.receivedAt', 'desc')
    .orderBy('notes.id', 'desc'),
);

export async function searchNotes(call: Call<typeof noteRoutes.searchNotes>) {
  const { db, actor, query } = call;
  const words = [...new Set(query.q?.split(/\s+/).filter(Boolean))];
  const page = await readMatches(db, {
    rows: db
      .selectFrom('notes')
      .select(['id', 'receivedAt', 'words', 'text'])
      .where(isAnyOf('audience', audiencesAsked(actor, query.audience)))
      .$if(!can(actor, MODERATES), (all) => all.where('removedAt', 'is', null)),
    words,
    matches: expressionBuilder().and(words.map(holdsWord)),
    cursor: query.cursor,
    by: ['receivedAt', 'id'],
    direction: 'desc',
  });
  return { ...page, items: await notesByIds(call, { ids: page.items.map(({ id }) => id) }) };
}
