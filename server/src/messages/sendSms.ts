import type { SmsFailure } from '@walkboard/domain/messages';
import type { Task } from '../background/task';
import { SmsRefused } from '../outside/sms';
import { inTransaction } from '../scope';
import type { Services } from '../services';
import { smsPathTo } from './smsPath';
import { changeStatus } from './store';

function receiptUrlOf({ settings }: Services, id: string, round: number) {
  const query = new URLSearchParams({ secret: settings.SMS_CALLBACK_SECRET ?? '', id, round: String(round) });
  return `${settings.PUBLIC_URL}/sms/receipt?${query.toString()}`;
}

/** All is checked anew at each attempt: the mode or the customer's consent may have changed while the text waited. */
export const sendSms: Task<{ id: string }> = {
  name: 'send_sms',
  maxAttempts: 5,
  async run({ services, isLastAttempt, ...scope }, { id }) {
    const text = await scope.db
      .selectFrom('messages')
      .innerJoin('jobs', 'jobs.id', 'messages.jobId')
      .innerJoin('customers', 'customers.id', 'messages.customerId')
      .select(['body', 'round', 'messageMode', 'phone'])
      .where('messages.id', '=', id)
      .where('messages.status', '=', 'queued')
      .executeTakeFirst();
    if (!text) return;

    // A receipt may have overtaken the gateway's own answer.
    const settle = (
      outcome: { status: 'sent'; channel?: 'chat' } | { status: 'failed'; failure: SmsFailure },
    ) =>
      inTransaction(scope, (inside) =>
        changeStatus(inside, outcome, (all) => all.where('id', '=', id).where('status', '=', 'queued')),
      );
    if (text.messageMode === 'chat_only') return settle({ status: 'sent', channel: 'chat' });
    const path = await smsPathTo(scope, services, text.phone);
    if (typeof path === 'string') return settle({ status: 'failed', failure: path });

    try {
      await path.send({ text: text.body, receiptUrl: receiptUrlOf(services, id, text.round) });
    } catch (error) {
      if (!(error instanceof SmsRefused || isLastAttempt)) throw error;
      services.log.warn({ err: error }, 'a text to a customer failed');
      return settle({ status: 'failed', failure: error instanceof SmsRefused ? 'refused' : 'gateway_down' });
    }
    await settle({ status: 'sent' });
  },
};
