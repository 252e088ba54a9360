import { randomBytes } from 'node:crypto';
import { DONE } from '@walkboard/domain/api/fields';
import type { messageRoutes } from '@walkboard/domain/api/messages';
import { nowInstant } from '@walkboard/domain/time';
import { enqueue } from '../background/task';
import { readPage } from '../db/paging';
import { lockRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { invalid } from '../http/refusal';
import { visibleJob } from '../jobs/access';
import { readJob } from '../jobs/readJobs';
import { announce } from '../live/events';
import { chatUrlOf, mailChatLink, selectLinks } from './chatLinks';
import { sendSms } from './sendSms';
import { smsPathTo } from './smsPath';
import { changeStatus, readMessage, selectMessages } from './store';

export const messageHandlers: Handlers<typeof messageRoutes> = {
  async listMessages(call) {
    const job = await visibleJob(call, call.params.id);
    return readPage(selectMessages(call.db).where('jobId', '=', job.id), {
      ...call.query,
      by: ['createdAt', 'id'],
      direction: 'desc',
    });
  },

  async retryMessage(call) {
    const { id, status, round } = await lockRecord(call, 'messages', call.params.id);
    if (status === 'failed') {
      await changeStatus(call, { status: 'queued', round: round + 1 }, (all) => all.where('id', '=', id));
      await enqueue(call, sendSms, { id });
    }
    return readMessage(call, id);
  },

  async markRepliesRead(call) {
    const job = await visibleJob(call, call.params.id);
    await call.db
      .updateTable('messages')
      .set({ readAt: nowInstant() })
      .where('jobId', '=', job.id)
      .where((eb) => eb.ref('unread'))
      .where('createdAt', '<=', call.body.upTo)
      .execute();
    await announce(call, 'messages', { jobId: job.id });
    return DONE;
  },

  listUnreadReplies({ db, query }) {
    const unread = db
      .selectFrom('messages')
      .innerJoin('jobs', 'jobs.id', 'messages.jobId')
      .innerJoin('customers', 'customers.id', 'jobs.customerId')
      .select((eb) => [
        'jobs.id',
        'jobs.number',
        'customers.name as customerName',
        eb.fn.countAll<number>().as('count'),
      ])
      .where((eb) => eb.ref('unread'))
      .groupBy(['jobs.id', 'customers.id']);
    return readPage(unread, { ...query, by: ['jobs.number'], direction: 'desc' });
  },

  async getThread(call) {
    const job = await readJob(call, call.params.id);
    const path = await smsPathTo(call, call.services, job.customer.phone ?? null);
    const link = await selectLinks(call.db).where('jobId', '=', job.id).executeTakeFirst();
    return {
      smsObstacle: typeof path === 'string' ? path : null,
      link: link ? { url: chatUrlOf(call.services, link.token), openedAt: link.openedAt } : null,
    };
  },

  async setMessageMode(call) {
    const { id } = await lockRecord(call, 'jobs', call.params.id);
    await call.db.updateTable('jobs').set(call.body).where('id', '=', id).execute();
    await announce(call, 'jobs', { jobId: id });
    return DONE;
  },

  async createChatLink(call) {
    const { db, services } = call;
    const { id: jobId, customerId, companyId } = await lockRecord(call, 'jobs', call.params.id);
    const link = await selectLinks(db).where('jobId', '=', jobId).executeTakeFirst();
    const token = link?.token ?? randomBytes(24).toString('base64url');
    if (!link) {
      await db.deleteFrom('chat_links').where('jobId', '=', jobId).execute();
      await db.insertInto('chat_links').values({ jobId, customerId, companyId, token }).execute();
      await announce(call, 'messages', { jobId });
    }
    if (call.body.email) {
      const to = (await readJob(call, jobId)).customer.email;
      if (!to)
        throw invalid('email', { en: 'This customer has no email', es: 'Este cliente no tiene correo' });
      await enqueue(call, mailChatLink, { jobId, to, language: call.actor.language });
    }
    return { url: chatUrlOf(services, token) };
  },

  async revokeChatLink(call) {
    const { id: jobId } = await visibleJob(call, call.params.id);
    await call.db.deleteFrom('chat_links').where('jobId', '=', jobId).execute();
    await announce(call, 'messages', { jobId });
    return DONE;
  },
};
