import { expect, test } from 'vitest';
import { PERMISSIONS, presetOf, settlePermissions } from './permissions';

test('each role starts from its preset', () => {
  expect(presetOf('manager')).toEqual(PERMISSIONS);
  expect(presetOf('dispatcher')).toEqual(['jobs.viewAll', 'jobs.edit', 'dispatch', 'notes.office']);
  expect(presetOf('foreman')).toEqual(['jobs.run']);
  expect(presetOf('helper')).toEqual([]);
});

test('an owner loses nothing, and a helper gains only the running of jobs', () => {
  expect(settlePermissions('owner', [])).toEqual(PERMISSIONS);
  expect(settlePermissions('helper', PERMISSIONS)).toEqual(['jobs.run']);
});

test('an office role loses messages and the running of jobs with finance', () => {
  expect(settlePermissions('dispatcher', ['messages', 'jobs.run'])).toEqual(['jobs.viewAll', 'dispatch']);
});
