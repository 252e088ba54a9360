import type { authRoutes, Me } from '@walkboard/domain/api/auth';
import { DONE } from '@walkboard/domain/api/fields';
import { companyAsSeenBy } from '@walkboard/domain/companyView';
import { tellPerson } from '../company/tellPerson';
import type { Db } from '../db/connection';
import type { Handlers } from '../http/handlers';
import { companyInactive, Refusal } from '../http/refusal';
import { announce } from '../live/events';
import { inTransaction, scopeOf, type Acting } from '../scope';
import { CODE_MINUTES, issueCode, spendCode, withdrawCode } from './codes';
import { endSignIn, startSignIn } from './signIns';
import { issueToken } from './tokens';

async function findAccount(unscopedDb: Db, email: string) {
  const user = await unscopedDb
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where((eb) => eb.ref('active'))
    .executeTakeFirst();
  if (!user) {
    throw new Refusal(404, 'unknown_email', {
      en: 'No account for this email',
      es: 'No hay una cuenta con este correo',
    });
  }
  const scope = await scopeOf(unscopedDb, user.companyId);
  if (!scope.company.active) throw companyInactive();
  return { user, scope };
}

function meOf({ actor, company }: Acting): Me {
  return { user: actor, company: companyAsSeenBy(actor, company) };
}

function codeLetter(company: string, code: string) {
  return {
    subject: { en: `Your ${company} sign-in code`, es: `Tu código de acceso de ${company}` },
    text: {
      en: `${code} is your Walkboard code for ${company}. It works once, for ${CODE_MINUTES} minutes. Do not share it.`,
      es: `${code} es tu código de Walkboard para ${company}. Sirve una vez, durante ${CODE_MINUTES} minutos. No lo compartas.`,
    },
  };
}

export const authHandlers: Handlers<typeof authRoutes> = {
  async requestCode({ body, services }) {
    const { user, scope } = await findAccount(services.unscopedDb, body.email);
    const { id, code, person } = await inTransaction(scope, (locked) =>
      issueCode(locked, services.settings.JWT_SECRET, user.id),
    );
    const addressee = body.channel === 'email' ? { ...person, phone: null } : person;
    try {
      return {
        channel:
          (await tellPerson(scope, services, addressee, codeLetter(scope.company.name, code))) ?? 'email',
      };
    } catch (error) {
      services.log.error({ err: error }, 'a sign-in code could not be sent');
      await withdrawCode(scope, id);
      throw new Refusal(503, 'mail_failed', {
        en: 'The code could not be sent, because the mail server did not take it. Try again in a moment.',
        es: 'No se pudo enviar el código porque el servidor de correo no lo aceptó. Inténtalo en un momento.',
      });
    }
  },

  async verifyCode({ body, services, request }) {
    const { user, scope } = await findAccount(services.unscopedDb, body.email);
    const outcome = await inTransaction(scope, async (locked) => {
      const refusal = await spendCode(locked, services.settings.JWT_SECRET, user.id, body.code);
      return refusal ?? (await startSignIn(locked, user.id, body.deviceName || null));
    });
    if (outcome instanceof Refusal) throw outcome;
    return { ...meOf(outcome), token: issueToken(request.server, outcome.actor, 'api') };
  },

  async signOut(call) {
    await endSignIn(call, call.actor.id, call.actor.signInId);
    return DONE;
  },

  createSocketToken: ({ request, actor }) =>
    Promise.resolve({ token: issueToken(request.server, actor, 'socket') }),

  getMe: (call) => Promise.resolve(meOf(call)),

  async updateMe(call) {
    await call.db.updateTable('users').set(call.body).where('id', '=', call.actor.id).execute();
    await announce(call, 'people', { needs: 'company.manage' });
    return meOf({ ...call, actor: { ...call.actor, ...call.body } });
  },
};
