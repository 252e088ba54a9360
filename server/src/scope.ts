import type { Company, User } from '@walkboard/domain/api/records/company';
import { nowInstant, toWallClock, type PlainDate } from '@walkboard/domain/time';
import pg from 'pg';
import { scopedTo } from './db/companyScope';
import type { Db } from './db/connection';

/** One company, and a database handle that reaches no other. */
export interface Scope {
  db: Db;
  company: Required<Company>;
}

/** A signed-in person, with rights as the database holds them now. */
export interface Actor extends User {
  signInId: string;
}

export interface Acting extends Scope {
  actor: Actor;
}

/** For work that no signed-in person started: background tasks, callbacks and the customer's page. */
export async function scopeOf(db: Db, companyId: string) {
  const scoped = scopedTo(db, companyId);
  return { db: scoped, company: await scoped.selectFrom('companies').selectAll().executeTakeFirstOrThrow() };
}

export function todayOf({ company }: Scope): PlainDate {
  return toWallClock(nowInstant(), company.timezone).date;
}

export function isIdCollision(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && !!error.constraint?.endsWith('_pkey');
}

const TRIES = 3;

/** Runs `work` again after a deadlock or a race for one id, so it must do nothing outside the database. */
export async function inTransaction<Outer extends { db: Db }, Result>(
  scope: Outer,
  work: (scope: Outer) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await scope.db.transaction().execute((db) => work({ ...scope, db }));
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === '40P01';
      if (attempt === TRIES || !(isDeadlock || isIdCollision(error))) throw error;
    }
  }
}
