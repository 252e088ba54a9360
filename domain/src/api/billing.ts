import { z } from 'zod';
import { LINE_KINDS, PAYMENT_METHODS, type LineKind } from '../money';
import { JOB_STATUSES } from '../status';
import { creatable, editable, field, out, pageable, pageOf } from './fields';
import { problem } from './problems';
import { defineRoutes } from './route';

// Together these keep the largest total, at a tax of 100%, an exact integer.
export const MOST_LINES = 400;
const MOST_QTY = 100_000;
const MOST_UNIT_CENTS = 100_000_000;

const MOST_PAYMENT_CENTS = 10_000_000;

export const lineFields = z.object({
  kind: z.enum(LINE_KINDS),
  label: field.text(200),
  qty: field.decimal(MOST_QTY),
  unitCents: z
    .int()
    .refine(
      (cents) => Math.abs(cents) <= MOST_UNIT_CENTS,
      problem({ en: 'At most 1,000,000.00', es: 'Como máximo 1,000,000.00' }),
    ),
  taxable: z.boolean(),
});
export type LineFields = z.output<typeof lineFields>;

/** The rules between a line's fields, which also hold after an edit to only one of them. */
export const wholeLine = lineFields
  .refine(
    ({ kind, unitCents }) => kind !== 'discount' || unitCents <= 0,
    problem({ en: 'A discount has a negative price', es: 'Un descuento lleva precio negativo' }, 'unitCents'),
  )
  .refine(
    ({ kind, unitCents }) => kind === 'discount' || unitCents >= 0,
    problem(
      { en: 'Only a discount can be negative', es: 'Solo un descuento puede ser negativo' },
      'unitCents',
    ),
  );

export const kindBySign = (unitCents: number): LineKind => (unitCents < 0 ? 'discount' : 'labor');

export const taxRateFields = z.object({
  taxRateBps: z
    .int()
    .refine(
      (bps) => bps >= 0 && bps <= 10_000,
      problem({ en: 'Use a rate from 0% to 100%', es: 'Usa una tasa entre 0 % y 100 %' }),
    ),
});

export const paymentFields = z.object({
  amountCents: z
    .int()
    .refine((cents) => cents > 0, problem({ en: 'Enter more than zero', es: 'Debe ser mayor que cero' }))
    .refine(
      (cents) => cents <= MOST_PAYMENT_CENTS,
      problem({ en: 'One payment is at most 100,000.00', es: 'Un pago es de 100,000.00 como máximo' }),
    ),
  method: z.enum(PAYMENT_METHODS).default('cash'),
  note: field.anyText(500).nullable().optional(),
});

export const voidFields = z.object({ reason: field.text(500) });

export const estimateLine = z.object({
  id: out.id,
  jobId: out.id,
  kind: z.enum(LINE_KINDS),
  label: z.string(),
  qty: z.number(),
  unitCents: z.number(),
  amountCents: z.number(),
  taxable: z.boolean(),
  /** An extra that arrived after its job was closed out or cancelled. */
  late: z.boolean(),
  createdAt: out.instant,
  updatedAt: out.instant,
});
export type EstimateLine = z.output<typeof estimateLine>;

const estimate = z.object({
  lines: z.array(estimateLine),
  taxRateBps: z.number(),
  subtotalCents: z.number(),
  taxCents: z.number(),
  totalCents: z.number(),
  paidCents: z.number(),
  /** Below zero when the job is overpaid. */
  dueCents: z.number(),
});
export type Estimate = z.output<typeof estimate>;

const payment = z.object({
  id: out.id,
  jobId: out.id,
  amountCents: z.number(),
  method: z.enum(PAYMENT_METHODS),
  paidAt: out.instant,
  note: z.string().nullable(),
  recordedBy: out.id.nullable(),
  recordedByName: z.string().nullable(),
  voidedAt: out.instant.nullable(),
  voidReason: z.string().nullable(),
});
export type Payment = z.output<typeof payment>;

const ofJob = { jobNumber: z.number(), customerName: z.string() };

/** Any date of the month that is wanted. Without it, this month. */
const monthly = { month: field.date.optional() };

export const billingRoutes = defineRoutes({
  getEstimate: {
    method: 'GET',
    path: '/jobs/:id/estimate',
    summary: "A job's lines and totals, with what is paid and due",
    access: 'finance',
    reply: estimate,
    reads: ['estimate', 'payments'],
  },
  updateEstimate: {
    method: 'PATCH',
    path: '/jobs/:id/estimate',
    summary: "Change one job's tax rate",
    access: 'finance',
    body: taxRateFields.extend(editable),
    reply: estimate,
  },
  createEstimateLine: {
    method: 'POST',
    path: '/jobs/:id/estimate-lines',
    summary: 'Add a line. With no kind, it is a discount if its price is negative, else labor.',
    access: 'finance',
    body: lineFields.extend({
      ...creatable,
      kind: lineFields.shape.kind.optional(),
      qty: lineFields.shape.qty.default(1),
      taxable: lineFields.shape.taxable.default(true),
    }),
    reply: estimateLine,
    status: 201,
  },
  updateEstimateLine: {
    method: 'PATCH',
    path: '/estimate-lines/:id',
    summary: 'Edit a line',
    access: 'finance',
    body: lineFields.partial().extend(editable),
    reply: estimateLine,
  },
  removeEstimateLine: {
    method: 'DELETE',
    path: '/estimate-lines/:id',
    summary: 'Remove a line',
    access: 'finance',
    reply: out.done,
  },
  listPayments: {
    method: 'GET',
    path: '/jobs/:id/payments',
    summary: "A job's payments, newest first, voided ones too",
    access: 'finance',
    query: z.object(pageable),
    reply: pageOf(payment),
    reads: ['payments'],
  },
  createPayment: {
    method: 'POST',
    path: '/jobs/:id/payments',
    summary: 'Record a payment. More than is due gets 409 `overpayment` without `force`.',
    access: 'finance',
    body: paymentFields.extend({
      ...creatable,
      paidAt: field.instant.optional(),
      force: z.boolean().optional(),
    }),
    reply: payment,
    status: 201,
  },
  voidPayment: {
    method: 'POST',
    path: '/payments/:id/void',
    summary: 'Void a wrong payment, with the reason',
    access: 'finance',
    body: voidFields,
    reply: payment,
  },
  getSummary: {
    method: 'GET',
    path: '/summary',
    summary: 'Money received in a month, money owed, and the number of leads',
    access: 'finance',
    query: z.object(monthly),
    reply: z.object({ receivedCents: z.number(), owedCents: z.number(), newLeads: z.number() }),
    reads: ['payments', 'estimate', 'jobs'],
  },
  listReceived: {
    method: 'GET',
    path: '/summary/received',
    summary: 'The payments of this month, or of the one that holds the date `month`, newest first',
    access: 'finance',
    query: z.object({ ...pageable, ...monthly }),
    reply: pageOf(payment.extend(ofJob)),
    reads: ['payments', 'customers'],
  },
  listOwed: {
    method: 'GET',
    path: '/summary/owed',
    summary: 'Booked, running and completed jobs with money due, oldest first',
    access: 'finance',
    query: z.object(pageable),
    reply: pageOf(
      z.object({
        id: out.id,
        ...ofJob,
        status: z.enum(JOB_STATUSES),
        totalCents: z.number(),
        dueCents: z.number(),
      }),
    ),
    reads: ['payments', 'estimate', 'jobs', 'customers'],
  },
});
