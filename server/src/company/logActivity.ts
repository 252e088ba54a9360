import { randomUUID } from 'node:crypto';
import type { Happening } from '@walkboard/domain/api/records/activity';
import { nowInstant } from '@walkboard/domain/time';
import { announce } from '../live/events';
import type { Acting } from '../scope';

export async function logActivity(acting: Acting, { kind, ...details }: Happening): Promise<void> {
  const { db, company, actor } = acting;
  await db
    .insertInto('activity')
    .values({
      id: randomUUID(),
      companyId: company.id,
      actorId: actor.id,
      kind,
      details,
      createdAt: nowInstant(),
    })
    .execute();
  await announce(acting, 'activity');
}
