import type { PersonFields } from '@walkboard/domain/api/people';
import type { User } from '@walkboard/domain/api/records/company';
import { can, type Rights } from '@walkboard/domain/permissions';
import { isOwnerWhoCanSignIn, permissionsAfter, whyNotAllowed } from '@walkboard/domain/staffing';
import pg from 'pg';
import { actingAs } from '../auth/acting';
import { endAllSignIns } from '../auth/signIns';
import { enqueue } from '../background/task';
import { lastTapOf, stopClock } from '../crew/recordTap';
import { editRecord, lockRecord, newRecord } from '../db/records';
import { forbidden, invalid, Refusal } from '../http/refusal';
import { announce } from '../live/events';
import { releaseHolder } from '../plan/releaseHolder';
import type { Acting, Scope } from '../scope';
import { logActivity } from './logActivity';
import { personHappenings } from './personHappenings';
import { storedPhone } from './storedPhone';
import { welcomeMail } from './tasks';

function explainTakenEmail(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || error.constraint !== 'users_active_email') throw error;
  throw new Refusal(409, 'email_in_use', {
    en: 'This email already belongs to an active account.',
    es: 'Este correo ya pertenece a una cuenta activa.',
  });
}

/** The fields that decide a person's rights, as they will stand. Refuses what the actor may not do. */
function allowedStanding(
  actor: Rights,
  before: User | null,
  asked: Partial<PersonFields> & Pick<User, 'role'>,
) {
  const { role, email = before?.email ?? null, phone = before?.phone ?? null } = asked;
  const { permissions, problem } = permissionsAfter(before, role, asked.permissions);
  const after = { role, email, phone, permissions, active: asked.active ?? before?.active ?? true };
  // A try for a permission that the role cannot have is still a try, and only an owner's is told why it fails.
  const reason = whyNotAllowed(
    actor,
    before,
    problem ? { ...after, permissions: asked.permissions ?? [] } : after,
  );
  if (reason) throw forbidden(reason);
  if (problem) throw invalid('permissions', problem);
  return after;
}

/**
 * Edits of a company's people take turns, and each is judged by its author's rights as the one before left
 * them. So two owners cannot remove each other.
 */
async function takeTurn({ db, actor }: Acting): Promise<Rights> {
  await db.selectFrom('companies').select('id').forNoKeyUpdate().execute();
  const current = (await actingAs(db, actor.signInId)).actor;
  if (!can(current, 'company.manage')) throw forbidden();
  return current;
}

async function checkAnOwnerRemains({ db }: Scope): Promise<void> {
  const owners = await db.selectFrom('users').selectAll().where('role', '=', 'owner').execute();
  if (owners.some(isOwnerWhoCanSignIn)) return;
  throw new Refusal(409, 'last_owner', {
    en: 'The company needs an active owner with an email. Make someone else an owner first.',
    es: 'La empresa necesita un propietario activo con correo. Nombra primero a otra persona.',
  });
}

async function takeOffWork(acting: Acting, userId: string): Promise<void> {
  await releaseHolder(acting, { userId });
  const clock = (await lastTapOf(acting, userId))?.clock;
  if (clock) await stopClock(acting, clock.jobId, userId);
}

async function publish(acting: Acting, before: User | null, after: User): Promise<User> {
  for (const happening of personHappenings(before, after)) await logActivity(acting, happening);
  if (after.email && after.email !== before?.email)
    await enqueue(acting, welcomeMail, { userId: after.id }, { key: `welcome ${after.id}` });
  await announce(acting, 'people', before?.name === after.name ? { needs: 'jobs.viewAll' } : {});
  return after;
}

export async function addPerson(acting: Acting, { id, ...fields }: PersonFields & { id?: string }) {
  const { db, company, actor } = acting;
  const standing = allowedStanding(actor, null, { ...fields, phone: storedPhone(company, fields.phone) });
  const usual = { canDrive: fields.role === 'driver', language: actor.language };
  const person = await db
    .insertInto('users')
    .values({ ...usual, ...fields, ...standing, ...newRecord(acting, id) })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(explainTakenEmail);
  return publish(acting, null, person);
}

export async function editPerson(
  acting: Acting,
  id: string,
  changes: Partial<PersonFields> & { updatedAt?: string },
) {
  const actor = await takeTurn(acting);
  const before = await lockRecord(acting, 'users', id);
  const phone = storedPhone(acting.company, changes.phone);
  const standing = allowedStanding(actor, before, { role: before.role, ...changes, phone });
  const after = await editRecord(acting, 'users', before, { ...changes, ...standing }).catch(
    explainTakenEmail,
  );
  if (before.role === 'owner') await checkAnOwnerRemains(acting);
  if (!after.active || after.email !== before.email) await endAllSignIns(acting, id);
  if (before.active && !after.active) await takeOffWork(acting, id);
  return publish(acting, before, after);
}
