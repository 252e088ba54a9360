export const LINE_KINDS = ['labor', 'truck', 'packing', 'material', 'extra', 'discount'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'check', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

interface Priced {
  /** At most three decimals. */
  qty: number;
  unitCents: number;
}

interface Line extends Priced {
  taxable: boolean;
}

interface Totals {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

/** A half rounds away from zero. */
function roundedQuotient(dividend: bigint, divisor: bigint): number {
  const half = divisor / 2n;
  return Number((dividend < 0n ? dividend - half : dividend + half) / divisor);
}

/** The quantity is read by its digits, since 1.15 * 12550 in floating point falls short of its half cent. */
export function lineAmount({ qty, unitCents }: Priced): number {
  const thousandths = BigInt(qty.toFixed(3).replace('.', ''));
  return roundedQuotient(thousandths * BigInt(unitCents), 1000n);
}

const sumOf = (lines: readonly Priced[]) => lines.reduce((sum, line) => sum + lineAmount(line), 0);

/** Each line is rounded by itself. Tax is rounded once, on a base that is never below zero. */
export function totalsOf(lines: readonly Line[], taxRateBps: number): Totals {
  const subtotalCents = sumOf(lines);
  const taxBase = Math.max(0, sumOf(lines.filter((line) => line.taxable)));
  const taxCents = roundedQuotient(BigInt(taxBase) * BigInt(taxRateBps), 10_000n);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** How much of a payment is more than is due. */
export function overpaidBy(amountCents: number, dueCents: number): number {
  return Math.max(0, amountCents - Math.max(0, dueCents));
}

interface Figures extends Totals {
  lines: readonly (Line & { amountCents: number })[];
  taxRateBps: number;
  paidCents: number;
  dueCents: number;
}

/** Whether every figure of an estimate is what its lines give. */
export function addsUp(figures: Figures): boolean {
  const own = totalsOf(figures.lines, figures.taxRateBps);
  return (
    figures.lines.every((line) => line.amountCents === lineAmount(line)) &&
    figures.subtotalCents === own.subtotalCents &&
    figures.taxCents === own.taxCents &&
    figures.totalCents === own.totalCents &&
    figures.dueCents === own.totalCents - figures.paidCents
  );
}
