import { expect, test } from 'vitest';
import { decimalText, parseDecimal } from './decimals';

test.each([
  ['19.99', 1999],
  ['$1,250', 125000],
  ['1 250.5', 125050],
  ['19,99', 1999],
  ['1.250,50 €', 125050],
  ['110.06', 11006],
  ['.5', 50],
  ['8.25%', 825],
  ['-$10', -1000],
])('the amount typed as "%s" is %i cents', (typed, cents) => {
  expect(parseDecimal(typed, 2)).toBe(cents);
  expect(parseDecimal(decimalText(cents, 2), 2)).toBe(cents);
});

test.each([
  ['', 2],
  ['ten', 2],
  ['1.250', 2],
  ['1,2,3', 2],
  ['1e3', 2],
  ['2.5', 0],
  ['1,250', 3],
])('"%s" is refused for %i places, not guessed', (typed, places) =>
  expect(parseDecimal(typed, places)).toBeNull(),
);
