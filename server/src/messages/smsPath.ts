import type { Scope } from '../scope';
import type { Services } from '../services';

/** The way for this company to text a number, or why there is none. Every text goes through it. */
export async function smsPathTo({ db, company }: Scope, { sms }: Services, to: string | null) {
  const from = company.smsNumber;
  if (!sms) return 'no_gateway';
  if (!from) return 'no_number';
  if (!to) return 'no_phone';
  if (await db.selectFrom('sms_opt_outs').select('phone').where('phone', '=', to).executeTakeFirst())
    return 'opted_out';
  return { send: (content: { text: string; receiptUrl?: string }) => sms.send({ from, to, ...content }) };
}
