import type { Message } from '@walkboard/domain/api/messages';
import type { Topic } from '@walkboard/domain/api/topics';
import type { Requirement } from '@walkboard/domain/permissions';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Scope } from '../scope';

export const EVENT_CHANNEL = 'walkboard_events';

/** Narrows who hears of a change, beyond its topic's own audience. */
interface Reach {
  /** Only those who see this job. */
  jobId?: string;
  /** People who hear of it although they no longer see the job. */
  alsoUserIds?: string[];
  onlyUserIds?: string[];
  needs?: Requirement;
}

export interface ChangeEvent extends Reach {
  kind: 'change';
  companyId: string;
  topics: Topic[];
}

/** Sent by database triggers. Without a person, it concerns the whole company. */
interface RightsEvent {
  kind: 'rights';
  companyId: string;
  userId?: string;
}

/** A new message goes by its id, since an event holds at most 8,000 bytes. */
export type MessageEvent = { companyId: string } & (
  | { kind: 'message.new'; id: string }
  | { kind: 'message.status'; news: Pick<Message, 'id' | 'status' | 'failure'> }
);

export type LiveEvent = ChangeEvent | RightsEvent | MessageEvent;

const notify = compiledOnce((db, { text }: { text: string }) =>
  db.selectNoFrom(sql`pg_notify(${EVENT_CHANNEL}, ${text})`.as('sent')),
);

/** It reaches every server process, when the transaction commits. */
export async function publish(scope: Scope, event: LiveEvent): Promise<void> {
  await notify(scope, { text: JSON.stringify(event) });
}

/** Tells open apps to ask again. */
export function announce(scope: Scope, topics: Topic | Topic[], reach: Reach = {}): Promise<void> {
  return publish(scope, { kind: 'change', companyId: scope.company.id, topics: [topics].flat(), ...reach });
}
