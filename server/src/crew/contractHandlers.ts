import type { contractRoutes } from '@walkboard/domain/api/contract';
import { can, SEES_PRICES } from '@walkboard/domain/permissions';
import { editTime } from '../db/records';
import type { Handlers } from '../http/handlers';
import { forbidden, notFound } from '../http/refusal';
import { visibleJob } from '../jobs/access';
import { announce } from '../live/events';
import { linkHolder } from '../media/fileLinks';
import {
  DEFAULT_TEXT,
  draftContract,
  readContractText,
  signatureKey,
  signaturesOf,
  withSignatureLink,
} from './contracts';
import { storeSignature } from './storeSignature';

const UNSIGNED = { id: null, signerName: null, signatureUrl: null, signedAt: null, late: false };

export const contractHandlers: Handlers<typeof contractRoutes> = {
  getContractText: readContractText,

  async updateContractText(call) {
    const { db, company, body } = call;
    await db
      .insertInto('contract_texts')
      .values({ ...DEFAULT_TEXT, companyId: company.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const stored = await db
      .selectFrom('contract_texts')
      .select('updatedAt')
      .forUpdate()
      .executeTakeFirstOrThrow();
    await announce(call, 'contract');
    return db
      .updateTable('contract_texts')
      .set({ ...body, updatedAt: editTime(stored, body.updatedAt) })
      .returningAll()
      .executeTakeFirstOrThrow();
  },

  async getContract(call) {
    const job = await visibleJob(call, call.params.id);
    const rows = await signaturesOf(call, job.id).selectAll().execute();
    const [first, ...others] = rows.map((row) => withSignatureLink(call, row));
    return first ? { ...first, others } : { ...UNSIGNED, jobId: job.id, ...(await draftContract(call, job)) };
  },

  signContract: storeSignature,

  async getSignatureFile(call) {
    const holder = await linkHolder(call);
    if (!can(holder.actor, SEES_PRICES)) throw forbidden();
    const row = await holder.db
      .selectFrom('contracts')
      .selectAll()
      .where('id', '=', call.params.id)
      .executeTakeFirstOrThrow(notFound);
    await visibleJob(holder, row.jobId);
    return call.services.files.read(signatureKey(row));
  },
};
