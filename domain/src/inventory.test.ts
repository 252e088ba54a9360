import { expect, test } from 'vitest';
import { belongsIn, knownRoom, loadOf } from './inventory';

test("a job's volume is the exact sum, rounded up", () => {
  const tenths = Array.from({ length: 30 }, () => ({ qty: 1, volumeCuFt: 0.1 }));
  expect(loadOf(tenths)).toEqual({ pieces: 30, volumeCuFt: 3, jobVolumeCuFt: 3 });
  expect(loadOf([{ qty: 3, volumeCuFt: 1.1 }])).toEqual({ pieces: 3, volumeCuFt: 3.3, jobVolumeCuFt: 4 });
});

test('rooms are matched as people name them', () => {
  expect(belongsIn('Master bedroom', { room: 'Bedroom' })).toBe(true);
  expect(belongsIn('Bedroom', { room: 'Living room' })).toBe(false);
  expect(knownRoom('kitchen', ['Kitchen'])).toBe('Kitchen');
  expect(knownRoom('Attic', ['Kitchen'])).toBe('Attic');
});
