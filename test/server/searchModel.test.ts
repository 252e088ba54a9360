import { newRecord } from '@walkboard/server/db/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { owner } = await server.newCompany();

// More than a search reads from the top of the list at first, with words from the commonest to the rarest.
const syllable = fc.constantFrom('ma', 'rí', 'A', 'son', 'Lee', 'ñu', "o'", 'k', '李', '🚚');
const word = fc.string({ unit: syllable, minLength: 1, maxLength: 4 });
const NAMES = fc
  .sample(fc.array(word, { minLength: 1, maxLength: 3 }), { seed: 7, numRuns: 700 })
  .map((words) => words.join(' '));
await server.db
  .insertInto('customers')
  .values(NAMES.map((name) => ({ ...newRecord(owner), name })))
  .execute();

const fold = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

async function everyPage(q, cursor) {
  const { items, nextCursor } = await owner.call('listCustomers', { query: { q, cursor } });
  return [...items.map(({ name }) => name), ...(nextCursor ? await everyPage(q, nextCursor) : [])];
}

test('a search finds what reading every name would, and lists names that start with it first', async () => {
  const partOfAName = fc
    .tuple(
      fc.constantFrom(...NAMES),
      fc.nat(3),
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom('NFC', 'NFD'),
    )
    .map(([name, from, length, form]) =>
      [...name]
        .slice(from, from + length)
        .join('')
        .trim()
        .normalize(form),
    )
    .filter(Boolean);
  await fc.assert(
    fc.asyncProperty(partOfAName, async (typed) => {
      const words = [...new Set(typed.split(' '))].map(fold);
      const lead = words.some((part) => [...part].length >= 3) ? '' : ' ';
      const expected = NAMES.filter((name) => words.every((part) => ` ${fold(name)}`.includes(lead + part)));

      const found = await everyPage(typed);
      expect(found.toSorted()).toEqual(expected.toSorted());
      const isLeading = found.map((name) => fold(name).startsWith(words.join(' ')));
      expect(isLeading).toEqual(isLeading.toSorted().reverse());
    }),
    { seed: 11, numRuns: 120 },
  );
});
