import { kindBySign, type billingRoutes } from '@walkboard/domain/api/billing';
import { DONE } from '@walkboard/domain/api/fields';
import { readPage } from '../db/paging';
import { editRecord, lockRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { visibleJob } from '../jobs/access';
import { readEstimate } from './estimate';
import { addLine, editLine, estimateChanged, removeLine } from './lines';
import { recordPayment, selectPayments, voidPayment } from './payments';
import { listOwed, listReceived, readSummary } from './summary';

export const billingHandlers: Handlers<typeof billingRoutes> = {
  getEstimate: async (call) => readEstimate(call, await visibleJob(call, call.params.id)),

  async updateEstimate(call) {
    const job = await editRecord(call, 'jobs', await lockRecord(call, 'jobs', call.params.id), call.body);
    await estimateChanged(call, job);
    return readEstimate(call, job);
  },

  createEstimateLine: (call) =>
    addLine(call, call.params.id, { ...call.body, kind: call.body.kind ?? kindBySign(call.body.unitCents) }),

  updateEstimateLine: (call) => editLine(call, call.params.id, call.body),

  async removeEstimateLine(call) {
    await removeLine(call, call.params.id);
    return DONE;
  },

  async listPayments(call) {
    const job = await visibleJob(call, call.params.id);
    return readPage(selectPayments(call.db).where('jobId', '=', job.id), {
      ...call.query,
      by: ['paidAt', 'id'],
      direction: 'desc',
    });
  },

  createPayment: (call) => recordPayment(call, call.params.id, call.body),
  voidPayment: (call) => voidPayment(call, call.params.id, call.body.reason),

  getSummary: (call) => readSummary(call, call.query.month),
  listReceived: (call) => listReceived(call, call.query),
  listOwed: (call) => listOwed(call, call.query.cursor),
};
