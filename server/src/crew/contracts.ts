import { contractRoutes } from '@walkboard/domain/api/contract';
import { DEFAULT_CONTRACT, fillContract } from '@walkboard/domain/contract';
import { instantOf } from '@walkboard/domain/time';
import { readPrices } from '../billing/estimate';
import type { Row } from '../db/tables';
import { readJob } from '../jobs/readJobs';
import { fileLink, type LinkMaker } from '../media/fileLinks';
import type { Acting, Scope } from '../scope';

export const DEFAULT_TEXT = { body: DEFAULT_CONTRACT.en, language: 'en', updatedAt: instantOf(0) } as const;

export async function readContractText({ db }: Scope) {
  return (await db.selectFrom('contract_texts').selectAll().executeTakeFirst()) ?? DEFAULT_TEXT;
}

/** What the customer would sign now. */
export async function draftContract(acting: Acting, job: Row<'jobs'>) {
  const template = await readContractText(acting);
  const whole = await readJob(acting, job.id);
  return { template, bodyText: fillContract(template, acting.company, whole, await readPrices(acting, job)) };
}

/** In order of arrival. Two devices with no signal can each take a signature, and neither is lost. */
export function signaturesOf({ db }: Scope, jobId: string) {
  return db.selectFrom('contracts').where('jobId', '=', jobId).orderBy('createdAt').orderBy('id');
}

export async function isSigned(scope: Scope, jobId: string): Promise<boolean> {
  return Boolean(await signaturesOf(scope, jobId).select('id').executeTakeFirst());
}

export const signatureKey = ({ companyId, jobId, id }: Row<'contracts'>) =>
  `${companyId}/${jobId}/signature-${id}.png`;

export function withSignatureLink(call: LinkMaker, row: Row<'contracts'>) {
  return { ...row, signatureUrl: fileLink(call, contractRoutes.getSignatureFile, { id: row.id }) };
}
