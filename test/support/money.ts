import { bookMove } from './moves';

/** Books a move with these `[qty, unitCents]` lines. Other fields go to the job. */
export async function pricedMove(office, lines, { taxRateBps = 0, ...fields } = {}) {
  const job = await bookMove(office, fields);
  const params = { id: job.id };
  if (taxRateBps) await office.call('updateEstimate', { params, body: { taxRateBps } });
  for (const [qty, unitCents] of lines)
    await office.call('createEstimateLine', { params, body: { label: 'Moving', qty, unitCents } });
  return {
    ...job,
    params,
    estimate: () => office.call('getEstimate', { params }),
    payments: async () => (await office.call('listPayments', { params })).items,
    pay: (amountCents, more) => office.attempt('createPayment', { params, body: { amountCents, ...more } }),
  };
}
