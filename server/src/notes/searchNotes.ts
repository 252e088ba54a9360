import type { noteRoutes } from '@walkboard/domain/api/notes';
import { MODERATES } from '@walkboard/domain/notes';
import { can } from '@walkboard/domain/permissions';
import { expressionBuilder, sql, type SqlBool } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { holdsTyped, isAnyOf } from '../db/expressions';
import { withRecords } from '../db/paging';
import { readMatches } from '../db/readMatches';
import type { Call } from '../http/handlers';
import { audiencesAsked } from './access';
import { selectNotes } from './readNotes';

const THREE_IN_A_ROW = /[\p{L}\p{N}]{3}/u;

/** The index knows runs of three letters and the starts of words. So a shorter word, such as "TV", must start one. */
const pieceOf = (word: string) =>
  sql<string>`${THREE_IN_A_ROW.test(word) ? '' : ' '} || trim(words_of(${word}))`;

const holdsWord = (word: string) =>
  sql<SqlBool>`(words like (select '%' || ${pieceOf(word)} || '%') and ${holdsTyped(sql`fold(text)`, word)})`;

const notesByIds = compiledOnce((db, { ids }: { ids: string[] }) =>
  selectNotes(db, { withRemoved: true })
    .innerJoin('jobs', 'jobs.id', 'notes.jobId')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .select(['jobs.number as jobNumber', 'customers.name as customerName'])
    .where(isAnyOf('notes.id', ids)),
);

export async function searchNotes(call: Call<typeof noteRoutes.searchNotes>) {
  const { db, actor, query } = call;
  const words = [...new Set(query.q?.split(/\s+/).filter(Boolean))];
  const page = await readMatches(call, {
    rows: db
      .selectFrom('notes')
      .select(['id', 'companyId', 'receivedAt', 'words', 'text'])
      .where(isAnyOf('audience', audiencesAsked(actor, query.audience)))
      .$if(!can(actor, MODERATES), (all) => all.where('removedAt', 'is', null)),
    sought: {
      words,
      matches: expressionBuilder().and(words.map(holdsWord)),
      column: 'words',
      pieces: words.map(pieceOf),
    },
    cursor: query.cursor,
    by: ['receivedAt', 'id'],
    direction: 'desc',
  });
  return withRecords(page, (ids) => notesByIds(call, { ids }));
}
