import { createHash, timingSafeEqual } from 'node:crypto';
import type { customerSideRoutes } from '@walkboard/domain/api/customerSide';
import { languageOf } from '@walkboard/domain/language';
import { statusesBefore } from '@walkboard/domain/messages';
import { nowInstant } from '@walkboard/domain/time';
import { isAnyOf } from '../db/expressions';
import { readPage } from '../db/paging';
import { newRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { forbidden, Refusal } from '../http/refusal';
import { announce } from '../live/events';
import { inTransaction, scopeOf } from '../scope';
import type { Services } from '../services';
import { chatOf } from './chatLinks';
import { chatPage, endedChatPage } from './chatPage';
import { takeSms } from './incomingSms';
import { addMessage, changeStatus, readMessage, selectMessages } from './store';

const RECEIPTS = { 1: 'delivered', 2: 'failed', 4: 'sent', 8: 'sent', 16: 'failed' } as const;

/** Kannel would text any other answer back to the sender. */
const NO_ANSWER = '';

function requireGateway({ settings: { SMS_CALLBACK_SECRET: expected } }: Services, given = '') {
  const digest = (secret: string) => createHash('sha256').update(secret).digest();
  if (!expected || !timingSafeEqual(digest(given), digest(expected))) {
    throw forbidden({ en: 'This needs the shared secret.', es: 'Hace falta el secreto compartido.' });
  }
}

const selectConversation = ({ db, link }: Awaited<ReturnType<typeof chatOf>>) =>
  selectMessages(db).where('jobId', '=', link.jobId).where('customerId', '=', link.customerId);

export const customerSideHandlers: Handlers<typeof customerSideRoutes> = {
  async getChatPage({ services, params, request, reply }) {
    const language = languageOf(request.headers['accept-language']);
    try {
      return chatPage((await chatOf(services, params.token)).company.name, language);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reply.status(404);
      return endedChatPage(language);
    }
  },

  // Opening is recorded here and not with the page, which mail scanners and link previews fetch too.
  listChatMessages: async ({ services, params, query }) =>
    inTransaction(await chatOf(services, params.token), async (chat) => {
      const { jobId, openedAt } = chat.link;
      if (!openedAt) {
        await chat.db
          .updateTable('chat_links')
          .set({ openedAt: nowInstant() })
          .where('jobId', '=', jobId)
          .execute();
        await announce(chat, 'messages', { jobId });
      }
      const page = await readPage(selectConversation(chat), {
        ...query,
        by: ['createdAt', 'id'],
        direction: 'desc',
      });
      const seen = page.items
        .filter(({ channel, status }) => channel === 'chat' && status === 'sent')
        .map(({ id }) => id);
      if (seen.length > 0)
        await changeStatus(chat, { status: 'delivered' }, (all) => all.where(isAnyOf('id', seen)));
      return page;
    }),

  sendChatMessage: async ({ services, params, body: { id, body } }) =>
    inTransaction(await chatOf(services, params.token), async (chat) => {
      const { jobId, customerId } = chat.link;
      const record = newRecord(chat, id);
      const repeat = await selectConversation(chat)
        .where('id', '=', record.id)
        .where('direction', '=', 'in')
        .executeTakeFirst();
      if (repeat) return repeat;
      await addMessage(chat, {
        ...record,
        jobId,
        customerId,
        body,
        direction: 'in',
        channel: 'chat',
        status: 'delivered',
      });
      return readMessage(chat, record.id);
    }),

  async takeSmsReceipt({ services, query: { secret, id, round, status: code } }) {
    requireGateway(services, secret);
    const status = RECEIPTS[code];
    const { companyId } = await services.unscopedDb
      .selectFrom('messages')
      .select('companyId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await inTransaction(await scopeOf(services.unscopedDb, companyId), (scope) =>
      changeStatus(scope, { status, failure: status === 'failed' ? 'undelivered' : null }, (all) => {
        const behind = all.where('id', '=', id).where(isAnyOf('status', statusesBefore(status)));
        // What became of a try before the last Retry matters only if the text arrived after all.
        return status === 'delivered' ? behind : behind.where('round', '=', round);
      }),
    );
    return NO_ANSWER;
  },

  async takeIncomingSms({ services, query }) {
    requireGateway(services, query.secret);
    const smsNumber = `+${query.to.replace(/\D/g, '')}`;
    const company = await services.unscopedDb
      .selectFrom('companies')
      .select('id')
      .where('smsNumber', '=', smsNumber)
      .executeTakeFirstOrThrow();
    await inTransaction(await scopeOf(services.unscopedDb, company.id), (scope) => takeSms(scope, query));
    return NO_ANSWER;
  },
};
