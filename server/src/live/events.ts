import type { Topic } from '@walkboard/domain/api/topics';
import type { Requirement } from '@walkboard/domain/permissions';
import { sql } from 'kysely';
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
export interface RightsEvent {
  kind: 'rights';
  companyId: string;
  userId?: string;
}

export type LiveEvent = ChangeEvent | RightsEvent;

/** Tells open apps, on every server process, to ask again. It goes out when the transaction commits. */
export async function announce(
  { db, company }: Scope,
  topics: Topic | Topic[],
  reach: Reach = {},
): Promise<void> {
  const event: LiveEvent = { kind: 'change', companyId: company.id, topics: [topics].flat(), ...reach };
  await sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(db);
}
