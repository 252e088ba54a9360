import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimalText } from './decimals';
import { addsUp, lineAmount, overpaidBy, totalsOf } from './money';

const line = (qty: number, unitCents: number, taxable = true) => ({ qty, unitCents, taxable });

test.each([
  [1.15, 12550, 14433],
  [0.57, 4950, 2822],
  [0.5, 1001, 501],
  [0.5, -1001, -501],
  [0.001, -499, 0],
  [99_999.999, 99_999_999, 9_999_999_800_000],
])('%d x %i cents is %i', (qty, unitCents, amount) => expect(lineAmount({ qty, unitCents })).toBe(amount));

test('each line is rounded by itself, and tax once', () => {
  expect(totalsOf([line(0.5, 1001), line(0.5, 1001)], 0).totalCents).toBe(1002);
  expect(totalsOf([line(1, 1005), line(1, 1005), line(1, 1005)], 1000).taxCents).toBe(302);
});

test('the tax base leaves out untaxed lines, and is never below zero', () => {
  expect(totalsOf([line(1, 10000, false), line(1, 500)], 1000).taxCents).toBe(50);
  expect(totalsOf([line(1, 10000, false), line(1, -500)], 1000).taxCents).toBe(0);
});

test('on a job that is already overpaid, the whole payment is too much', () => {
  expect([overpaidBy(500, 500), overpaidBy(501, 500), overpaidBy(500, -200)]).toEqual([0, 1, 500]);
});

test.each(['subtotalCents', 'taxCents', 'totalCents', 'dueCents'] as const)(
  'a cent off in %s is noticed',
  (name) => {
    const lines = [{ ...line(1, 10005), amountCents: 10005 }];
    const totals = { subtotalCents: 10005, taxCents: 1001, totalCents: 11006, paidCents: 6, dueCents: 11000 };
    const figures = { lines, taxRateBps: 1000, ...totals };
    expect(addsUp(figures)).toBe(true);
    expect(addsUp({ ...figures, [name]: figures[name] + 1 })).toBe(false);
  },
);

/** Checks with no division: within a half of the fraction, and on a tie the one farther from zero. */
function isNearest(cents: number, numerator: bigint, denominator: bigint): boolean {
  const twiceBeyond = 2n * (BigInt(cents) * denominator - numerator) * (numerator < 0n ? -1n : 1n);
  return -denominator < twiceBeyond && twiceBeyond <= denominator;
}

test('totals agree with exact fractions', () => {
  const drawnLine = fc.record({
    // Quarters land on a half cent often.
    thousandths: fc.oneof(
      fc.nat(100_000_000),
      fc.nat(20_000),
      fc.nat(80).map((quarters) => quarters * 250),
    ),
    unitCents: fc.oneof(fc.integer({ min: -100_000_000, max: 100_000_000 }), fc.nat(30_000)),
    taxable: fc.boolean(),
  });
  const drawnRate = fc.oneof(fc.nat(10_000), fc.constantFrom(1000, 5000));
  const holds = fc.property(fc.array(drawnLine, { maxLength: 30 }), drawnRate, (drawn, bps) => {
    const lines = drawn.map((each) => ({ ...each, qty: Number(decimalText(each.thousandths, 3)) }));
    let [subtotal, base] = [0n, 0n];
    for (const each of lines) {
      const amount = lineAmount(each);
      expect(isNearest(amount, BigInt(each.thousandths) * BigInt(each.unitCents), 1000n)).toBe(true);
      subtotal += BigInt(amount);
      if (each.taxable) base += BigInt(amount);
    }
    const { subtotalCents, taxCents, totalCents } = totalsOf(lines, bps);
    expect(BigInt(subtotalCents)).toBe(subtotal);
    expect(isNearest(taxCents, base < 0n ? 0n : base * BigInt(bps), 10_000n)).toBe(true);
    expect(BigInt(totalCents)).toBe(subtotal + BigInt(taxCents));
  });
  fc.assert(holds, { seed: 20270108, numRuns: 2000 });
});
