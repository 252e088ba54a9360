import type { Message } from '@walkboard/domain/api/messages';
import type { ClientFrame } from '@walkboard/domain/api/socket';
import { channelFor } from '@walkboard/domain/messages';
import { can } from '@walkboard/domain/permissions';
import { enqueue } from '../background/task';
import { findRepeat, newRecord } from '../db/records';
import { forbidden } from '../http/refusal';
import { visibleJob } from '../jobs/access';
import type { Acting } from '../scope';
import { sendSms } from './sendSms';
import { addMessage, readMessage } from './store';

/** Stores a message from the office. If it was sent before, nothing happens, and the stored one is given. */
export async function sendMessage(
  acting: Acting,
  { id, jobId, body, channel: asked }: ClientFrame,
): Promise<Message | null> {
  if (!can(acting.actor, 'messages')) throw forbidden();
  const { customerId, messageMode } = await visibleJob(acting, jobId);
  const repeat = await findRepeat(acting, 'messages', id);
  if (repeat) return readMessage(acting, repeat.id);

  const record = newRecord(acting, id);
  const channel = channelFor(messageMode, asked);
  await addMessage(acting, {
    ...record,
    jobId,
    customerId,
    body,
    channel,
    direction: 'out',
    status: channel === 'sms' ? 'queued' : 'sent',
  });
  if (channel === 'sms') await enqueue(acting, sendSms, { id: record.id });
  return null;
}
