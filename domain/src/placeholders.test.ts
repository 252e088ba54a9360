import { expect, test } from 'vitest';
import { problemsIn } from './api/problems';
import { fillPlaceholders, JOB_PLACEHOLDERS, textWithPlaceholders } from './placeholders';

test('values are filled in once, and a missing one stays in view', () => {
  const values = { customer: '{total} $&', total: '$5.00', date: null };
  expect(fillPlaceholders('{ Customer } owes {total} by {date} {constructor}', values)).toBe(
    '{total} $& owes $5.00 by {date} {constructor}',
  );
});

test('an unknown variable is refused by name', () => {
  const { error } = textWithPlaceholders(100, JOB_PLACEHOLDERS).safeParse(
    'Hi {name}, {Date}',
    problemsIn('en'),
  );
  expect(error.issues[0].message).toBe('Unknown variable {name}. Use {customer}, {date}, {window}, {total}.');
});
