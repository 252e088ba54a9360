import type { Job } from './api/records/job';

export const CHANNELS = ['sms', 'chat'] as const;
type Channel = (typeof CHANNELS)[number];

/** In the order in which a status may advance. Receipts arrive in any order, and one of delivery outranks all. */
export const MESSAGE_STATUSES = ['queued', 'sent', 'failed', 'delivered'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const SMS_FAILURES = [
  'no_gateway',
  'no_number',
  'no_phone',
  'opted_out',
  'gateway_down',
  'refused',
  'undelivered',
] as const;
export type SmsFailure = (typeof SMS_FAILURES)[number];

/** Ten parts of a long SMS, less their headers. */
export const LONGEST_MESSAGE = 1500;

export function statusesBefore(status: MessageStatus): MessageStatus[] {
  return MESSAGE_STATUSES.slice(0, MESSAGE_STATUSES.indexOf(status));
}

export function channelFor(mode: Job['messageMode'], asked: Channel = 'sms'): Channel {
  return mode === 'chat_only' ? 'chat' : asked;
}

/** A lead made from a text is named by its number, which is nothing to greet someone by. */
export const nameToGreet = ({ name }: { name: string }) => (/\p{L}/u.test(name) ? name : null);

const STOP_WORDS = ['STOP', 'QUIT', 'END', 'REVOKE', 'OPTOUT', 'CANCEL', 'UNSUBSCRIBE'];

/** Only a text that is the word alone counts: "please stop at the bank" is a message. */
export function consentIn(text: string): 'stop' | 'start' | null {
  const word = text.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
  if (STOP_WORDS.includes(word)) return 'stop';
  return word === 'START' ? 'start' : null;
}
