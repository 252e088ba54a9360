import type { Instant } from '@walkboard/domain/time';
import { sql } from 'kysely';
import type { Scope } from '../scope';
import type { Services } from '../services';

/** Work that is retried, with growing waits, until it returns or runs out of attempts. */
export interface Task<Payload> {
  /** Stored with each queued task, so it never changes. */
  name: string;
  maxAttempts: number;
  run(context: Scope & { services: Services; isLastAttempt: boolean }, payload: Payload): Promise<void>;
}

/** Work for the whole server that one of its processes does on a schedule. */
export interface Chore {
  name: string;
  /** As in a crontab, in UTC. */
  schedule: string;
  run(services: Services): Promise<void>;
}

/** Queues a task as part of the transaction. One that still waits under the same `key` is replaced. */
export async function enqueue<Payload>(
  { db, company }: Scope,
  task: Task<Payload>,
  payload: Payload,
  { key, runAt }: { key?: string; runAt?: Instant } = {},
): Promise<void> {
  const stored = JSON.stringify({ companyId: company.id, payload });
  await sql`select graphile_worker.add_job(${task.name}, ${stored},
    max_attempts => ${task.maxAttempts}, job_key => ${key ?? null}, run_at => ${runAt ?? null})`.execute(db);
}
