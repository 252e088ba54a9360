import type { Job } from '@walkboard/domain/api/records/job';
import type { Input } from '@walkboard/domain/api/routes';
import { PAYMENT_METHODS } from '@walkboard/domain/money';
import { addMinutes, earlierOf, nowInstant } from '@walkboard/domain/time';
import type { Demo } from './demo';

const DAY_MINUTES = 24 * 60;
const MOVER_HOUR_CENTS = 5950;
const DEPOSIT_CENTS = 20_000;

function linesFor({ number, moversCount, estHours, packing, days }: Job) {
  const movers = moversCount ?? 2;
  const dayCount = Math.max(days.length, 1);
  const lines: (Input<'createEstimateLine'>['body'] | false)[] = [
    {
      kind: 'labor',
      label: `${movers} movers, per hour`,
      qty: (estHours ?? 4) * dayCount,
      unitCents: movers * MOVER_HOUR_CENTS,
    },
    { kind: 'truck', label: 'Truck and fuel', qty: dayCount, unitCents: 14_500, taxable: false },
    packing && { kind: 'packing', label: 'Kitchen and fragile items', qty: 2.5, unitCents: 8900 },
    number % 3 !== 0 && { kind: 'material', label: 'Mattress bags', qty: movers - 1, unitCents: 1299 },
    number % 5 === 2 && { kind: 'discount', label: 'Referral', unitCents: -5000 },
  ];
  return lines.filter((line) => line !== false);
}

/** A deposit on each booked move, and the balance on most that are over. */
async function addPayments({ owner }: Demo, job: Job, totalCents: number) {
  const now = nowInstant();
  const end = job.days.at(-1)?.end ?? now;
  const pay = (body: Input<'createPayment'>['body']) =>
    owner.call('createPayment', { params: { id: job.id }, body });
  const paidAt = addMinutes(earlierOf(end, now), -(1 + (job.number % 9)) * DAY_MINUTES);
  const deposit = { amountCents: DEPOSIT_CENTS, paidAt, note: 'Deposit' };
  if (job.number % 20 === 2) {
    const { id } = await pay({ ...deposit, method: 'check' });
    await owner.call('voidPayment', { params: { id }, body: { reason: 'The bank returned the check' } });
  }
  await pay({ ...deposit, method: 'card' });
  if (addMinutes(end, DAY_MINUTES) < now && job.number % 6 !== 0)
    await pay({
      amountCents: totalCents - DEPOSIT_CENTS,
      paidAt: end,
      method: PAYMENT_METHODS[job.number % 4],
    });
}

async function splitOverDays({ owner }: Demo, { days }: Job, subtotalCents: number) {
  const share = Math.floor(subtotalCents / days.length);
  for (const [index, { id }] of days.entries()) {
    const priceCents = index === 0 ? share + (subtotalCents % days.length) : share;
    await owner.call('updateDay', { params: { id }, body: { priceCents } });
  }
}

async function bill(demo: Demo, job: Job) {
  const params = { id: job.id };
  for (const body of linesFor(job)) await demo.owner.call('createEstimateLine', { params, body });
  const { subtotalCents, totalCents } = await demo.owner.call('getEstimate', { params });
  if (job.days.length > 1) await splitOverDays(demo, job, subtotalCents);
  if (job.status === 'booked') await addPayments(demo, job, totalCents);
}

export async function addBilling(demo: Demo): Promise<void> {
  await Promise.all(demo.jobs.filter(({ status }) => status !== 'lead').map((job) => bill(demo, job)));
}
