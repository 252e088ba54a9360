import { starterTemplates } from '@walkboard/domain/starterTemplates';
import { takeSms } from '@walkboard/server/messages/incomingSms';
import { sendMessage } from '@walkboard/server/messages/sendMessage';
import { scopeOf } from '@walkboard/server/scope';
import type { Demo } from './demo';

export const DEMO_SMS_NUMBER = '+17185550100';

const EXCHANGES = [
  [
    'Your move is booked. Is there anything we should know about the building?',
    'The freight elevator is ours from 9 to 1. The super needs your insurance certificate.',
  ],
  [
    'Just confirming your move. Will someone be there to let the crew in?',
    'Yes, my sister will. Could you bring four more wardrobe boxes?',
  ],
] as const;

export async function addMessages({ db, owner, jobs }: Demo): Promise<void> {
  await db
    .updateTable('companies')
    .set({ smsNumber: DEMO_SMS_NUMBER })
    .where('id', '=', owner.company.id)
    .execute();
  for (const body of starterTemplates(owner.company.name, 'en')) await owner.call('createTemplate', { body });

  const scope = await scopeOf(db, owner.company.id);
  const acting = { ...scope, actor: { ...owner.user, signInId: '' } };
  const coming = jobs.filter(
    ({ status, arrivalStart, customer }) =>
      status === 'booked' && customer.phone && Date.parse(arrivalStart ?? '') > Date.now(),
  );
  for (const [index, [body, text]] of EXCHANGES.entries()) {
    const job = coming[index];
    if (!job?.customer.phone) return;
    await sendMessage(acting, { type: 'message.send', jobId: job.id, body });
    await takeSms(scope, { from: job.customer.phone, text });
  }
}
