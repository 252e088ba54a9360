import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { holdsTyped } from './expressions';

/** What a search looks for. */
export interface Sought {
  words: string[];
  matches: Expression<SqlBool>;
  /** The column whose `search_keys` are indexed. */
  column: string;
  /** Folded text that the column of every match holds. A leading space marks the start of a word. */
  pieces: Expression<string>[];
}

/** An accent that was typed apart from its letter is no character of its own. */
const THREE_CHARACTERS = /(\P{M}\p{M}*){3}/u;

/** Every word, in a `searchText` or in the part of it that `text` gives. */
export function allWords(words: string[], text: Expression<string> = sql.ref('searchText')): Sought {
  // The index finds fewer than three characters only at the start of a word.
  const lead = words.some((word) => THREE_CHARACTERS.test(word)) ? '' : ' ';
  return {
    words,
    matches: expressionBuilder().and(words.map((word) => holdsTyped(text, lead + word))),
    column: 'searchText',
    pieces: words.map((word) => sql`fold(${lead + word})`),
  };
}

/** Narrows a search to text where these digits are a number of their own: 14 or 14B, and not 140 or 214. */
export function withWholeNumber(sought: Sought, digits: string, text: Expression<string>): Sought {
  return {
    ...sought,
    matches: sql`${sought.matches} and ${text} ~ ${` ${digits}(?![0-9])`}`,
    pieces: [...sought.pieces, sql.val(` ${digits}`)],
  };
}
