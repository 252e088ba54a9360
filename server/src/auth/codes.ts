import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH } from '@walkboard/domain/api/auth';
import { addMinutes, minutesBetween, nowInstant } from '@walkboard/domain/time';
import { lockRecord } from '../db/records';
import { Refusal } from '../http/refusal';
import { announce } from '../live/events';
import type { Scope } from '../scope';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const TRIES_PER_DAY = 30;
const CODES_PER_BURST = 5;
const BURST_MINUTES = 15;

const lockedOut = () =>
  new Refusal(429, 'locked_out', {
    en: 'Too many wrong codes today. Ask a manager to unlock your sign-in.',
    es: 'Demasiados códigos incorrectos hoy. Pide a un gerente que desbloquee tu acceso.',
  });

const tooManyTries = () =>
  new Refusal(429, 'too_many_tries', {
    en: 'Too many wrong tries. Request a new code.',
    es: 'Demasiados intentos fallidos. Pide un código nuevo.',
  });

/** Keyed, since a million codes are quickly tried. The addresses go in too, so a change of either kills the code. */
function hashOf(
  secret: string,
  person: { email: string | null; phone: string | null },
  code: string,
): Buffer {
  return createHmac('sha256', secret).update(`${person.email} ${person.phone} ${code}`).digest();
}

const dayAgo = () => addMinutes(nowInstant(), -24 * 60);

/** The last 24 hours' codes, newest first. */
async function codesOfDay({ db }: Scope, userId: string) {
  const codes = await db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('userId', '=', userId)
    .where('createdAt', '>=', dayAgo())
    .orderBy('position', 'desc')
    .execute();
  return { codes, triesLeftToday: TRIES_PER_DAY - codes.reduce((sum, code) => sum + code.wrongTries, 0) };
}

export async function isLockedOut(scope: Scope, userId: string): Promise<boolean> {
  return (await codesOfDay(scope, userId)).triesLeftToday <= 0;
}

/** Lifts both limits: on wrong tries, and on new codes. */
export async function forgetCodes({ db }: Scope, userId: string): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('userId', '=', userId).execute();
}

/** Takes back a code that could not be sent. Guesses made at it meanwhile still count. */
export async function withdrawCode({ db }: Scope, id: string): Promise<void> {
  await db.updateTable('sign_in_codes').set({ spent: true }).where('id', '=', id).execute();
  await db.deleteFrom('sign_in_codes').where('id', '=', id).where('wrongTries', '=', 0).execute();
}

/** Locks the person, so that requests at the same moment are counted one by one. */
async function recentCodes(scope: Scope, userId: string) {
  const person = await lockRecord(scope, 'users', userId);
  const day = await codesOfDay(scope, userId);
  if (day.triesLeftToday <= 0) throw lockedOut();
  return { person, ...day };
}

/** Stores a new code, which replaces the person's earlier ones. */
export async function issueCode(scope: Scope, secret: string, userId: string) {
  const { person, codes } = await recentCodes(scope, userId);
  const createdAt = nowInstant();
  const firstOfBurst = codes[CODES_PER_BURST - 1];
  const wait = firstOfBurst
    ? Math.ceil(BURST_MINUTES - minutesBetween(firstOfBurst.createdAt, createdAt))
    : 0;
  if (wait > 0) {
    throw new Refusal(429, 'too_many_codes', {
      en: `Too many codes were requested. Try again in ${wait} min.`,
      es: `Se pidieron demasiados códigos. Inténtalo de nuevo en ${wait} min.`,
    });
  }
  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = hashOf(secret, person, code).toString('hex');
  await scope.db
    .deleteFrom('sign_in_codes')
    .where('userId', '=', userId)
    .where('createdAt', '<', dayAgo())
    .execute();
  await scope.db
    .insertInto('sign_in_codes')
    .values({ id, companyId: scope.company.id, userId, hash, createdAt })
    .execute();
  return { id, code, person };
}

/** Uses up the person's latest code. A wrong try is returned, not thrown, so that its count is committed. */
export async function spendCode(
  scope: Scope,
  secret: string,
  userId: string,
  typed: string,
): Promise<Refusal | null> {
  const {
    person,
    codes: [code],
    triesLeftToday,
  } = await recentCodes(scope, userId);
  if (code && code.wrongTries >= TRIES_PER_CODE) return tooManyTries();
  if (!code || code.spent || minutesBetween(code.createdAt, nowInstant()) > CODE_MINUTES) {
    return new Refusal(401, 'code_expired', {
      en: 'This code has expired. Request a new code.',
      es: 'Este código ha caducado. Pide un código nuevo.',
    });
  }

  const spent = timingSafeEqual(hashOf(secret, person, typed), Buffer.from(code.hash, 'hex'));
  const wrongTries = code.wrongTries + (spent ? 0 : 1);
  await scope.db.updateTable('sign_in_codes').set({ spent, wrongTries }).where('id', '=', code.id).execute();
  if (spent) return null;
  if (triesLeftToday === 1) {
    await announce(scope, 'activity');
    return lockedOut();
  }
  const triesLeft = Math.min(TRIES_PER_CODE - wrongTries, triesLeftToday - 1);
  if (triesLeft === 0) return tooManyTries();
  const words =
    triesLeft === 1
      ? { en: 'Wrong code. 1 try left.', es: 'Código incorrecto. Queda 1 intento.' }
      : {
          en: `Wrong code. ${triesLeft} tries left.`,
          es: `Código incorrecto. Quedan ${triesLeft} intentos.`,
        };
  return new Refusal(401, 'wrong_code', words, { triesLeft });
}
