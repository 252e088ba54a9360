import { kindBySign } from '@walkboard/domain/api/billing';
import { lineAmount, overpaidBy, totalsOf } from '@walkboard/domain/money';
import { nowInstant } from '@walkboard/domain/time';
import { found, page, refusal, type MemoryHandlers } from './records';

const priced = (line) => ({ ...line, amountCents: lineAmount(line) });

function estimateOf(data, jobId) {
  const { taxRateBps = 0 } = found(data.jobs, jobId);
  const lines = data.estimateLines.filter((line) => line.jobId === jobId).map(priced);
  const totals = totalsOf(lines, taxRateBps);
  const paidCents = data.payments
    .filter((payment) => payment.jobId === jobId && !payment.voidedAt)
    .reduce((sum, payment) => sum + payment.amountCents, 0);
  return { lines, taxRateBps, ...totals, paidCents, dueCents: totals.totalCents - paidCents };
}

export const handlers: MemoryHandlers = {
  getEstimate: ({ data, params }) => estimateOf(data, params.id),
  updateEstimate({ data, params, body }) {
    Object.assign(found(data.jobs, params.id), body);
    return estimateOf(data, params.id);
  },
  createEstimateLine: ({ data, params, body }) =>
    priced(
      data.add('estimateLines', { kind: kindBySign(body.unitCents), ...body, jobId: params.id, late: false }),
    ),
  updateEstimateLine: ({ data, params, body }) =>
    priced(Object.assign(found(data.estimateLines, params.id), body)),
  removeEstimateLine({ data, params }) {
    data.estimateLines = data.estimateLines.filter(({ id }) => id !== params.id);
    return { ok: true };
  },

  listPayments: ({ data, params }) => page(data.payments.filter(({ jobId }) => jobId === params.id)),
  createPayment({ data, actor, params, body }) {
    if (!body.force && overpaidBy(body.amountCents, estimateOf(data, params.id).dueCents))
      throw refusal(409, 'overpayment');
    const usual = { paidAt: nowInstant(), note: null, voidedAt: null, voidReason: null };
    return data.add('payments', {
      ...usual,
      ...body,
      jobId: params.id,
      recordedBy: actor.id,
      recordedByName: actor.name,
    });
  },
  voidPayment: ({ data, params, body }) =>
    Object.assign(found(data.payments, params.id), { voidedAt: nowInstant(), voidReason: body.reason }),

  // The database works these out, so a test stores what they answer.
  getSummary: ({ data }) => ({ receivedCents: 0, owedCents: 0, newLeads: 0, ...data.summary }),
  listReceived: ({ data }) => page(data.received),
  listOwed: ({ data }) => page(data.owed),
};
