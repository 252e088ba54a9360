import { DONE } from '@walkboard/domain/api/fields';
import type { peopleRoutes } from '@walkboard/domain/api/people';
import { can } from '@walkboard/domain/permissions';
import { governs, maySignOut } from '@walkboard/domain/staffing';
import { addMinutes, nowInstant } from '@walkboard/domain/time';
import { forgetCodes, isLockedOut } from '../auth/codes';
import { endAllSignIns, endSignIn, idleSince } from '../auth/signIns';
import { readPage } from '../db/paging';
import { findRepeat, lockRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { forbidden } from '../http/refusal';
import type { Acting, Scope } from '../scope';
import { logActivity } from './logActivity';
import { about } from './personHappenings';
import { addPerson, editPerson } from './savePerson';
import { upcomingWork } from './upcomingWork';

function readPerson({ db }: Scope, id: string) {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

async function personToSignOut(acting: Acting, id: string) {
  const person = await lockRecord(acting, 'users', id);
  if (!maySignOut(acting.actor, person)) throw forbidden();
  return person;
}

/** Unlocking without end would let a manager guess an owner's code without end. */
async function checkFirstUnlockToday({ db }: Scope, personId: string): Promise<void> {
  const earlier = await db
    .selectFrom('activity')
    .select('id')
    .where('personId', '=', personId)
    .where('kind', '=', 'sign_in_unlocked')
    .where('createdAt', '>', addMinutes(nowInstant(), -24 * 60))
    .executeTakeFirst();
  if (!earlier) return;
  throw forbidden({
    en: 'This office user was already unlocked in the last 24 hours. Only an owner can do it again.',
    es: 'A esta persona de oficina ya se la desbloqueó en las últimas 24 horas. Solo un propietario puede repetirlo.',
  });
}

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  listUsers: ({ db, query }) =>
    readPage(db.selectFrom('users').selectAll(), { ...query, by: ['name', 'id'] }),

  getUser: async (call) => ({
    ...(await readPerson(call, call.params.id)),
    lockedOut: await isLockedOut(call, call.params.id),
  }),

  createUser: async (call) => (await findRepeat(call, 'users', call.body.id)) ?? addPerson(call, call.body),

  updateUser: (call) => editPerson(call, call.params.id, call.body),

  async listUserUpcoming(call) {
    const { id } = await readPerson(call, call.params.id);
    return upcomingWork(call, id, call.query);
  },

  async unlockUser(call) {
    const person = await lockRecord(call, 'users', call.params.id);
    if (!governs(call.actor, person.role)) await checkFirstUnlockToday(call, person.id);
    await forgetCodes(call, person.id);
    await logActivity(call, { kind: 'sign_in_unlocked', ...about(person) });
    return DONE;
  },

  async listDevices(call) {
    const { db, actor, params, query } = call;
    if (params.id !== actor.id && !can(actor, 'company.manage')) throw forbidden();
    await readPerson(call, params.id);
    const page = await readPage(
      db
        .selectFrom('sign_ins')
        .selectAll()
        .where('userId', '=', params.id)
        .where('lastSeenAt', '>=', idleSince()),
      { ...query, by: ['createdAt', 'id'], direction: 'desc' },
    );
    return { ...page, items: page.items.map((each) => ({ ...each, isCurrent: each.id === actor.signInId })) };
  },

  async signOutDevice(call) {
    const person = await personToSignOut(call, call.params.id);
    await endSignIn(call, person.id, call.params.deviceId);
    await logActivity(call, { kind: 'device_signed_out', ...about(person) });
    return DONE;
  },

  async signOutEverywhere(call) {
    const person = await personToSignOut(call, call.params.id);
    await endAllSignIns(call, person.id);
    await logActivity(call, { kind: 'signed_out_everywhere', ...about(person) });
    return DONE;
  },
};
