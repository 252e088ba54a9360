import type { companyRoutes } from '@walkboard/domain/api/company';
import { activityEntry, kindsIn, PROFILE_FIELDS } from '@walkboard/domain/api/records/activity';
import { activityAsSeenBy, companyAsSeenBy } from '@walkboard/domain/companyView';
import { compiledOnce } from '../db/compiledOnce';
import { listedBy } from '../db/expressions';
import { readPage } from '../db/paging';
import { editTime } from '../db/records';
import type { Handlers } from '../http/handlers';
import { invalid } from '../http/refusal';
import type { Scope } from '../scope';
import { checkCurrencyExists, choicesIn } from './choices';
import { logActivity } from './logActivity';
import { storedPhone } from './storedPhone';

const readSetup = compiledOnce((db) =>
  db.selectNoFrom((eb) => [
    eb.exists(eb.selectFrom('trucks').select('id')).as('hasTruck'),
    eb.exists(eb.selectFrom('users').select('id').offset(1)).as('hasPeople'),
    eb
      .selectFrom('jobs')
      .select('number')
      .where(listedBy('number'))
      .orderBy('number')
      .limit(1)
      .as('firstJob'),
  ]),
);

async function setupOf(scope: Scope) {
  const [row] = await readSetup(scope, {});
  return { hasTruck: !!row?.hasTruck, hasPeople: !!row?.hasPeople, hasJob: !!row?.firstJob };
}

export const companyHandlers: Handlers<typeof companyRoutes> = {
  getCompany: ({ actor, company }) => Promise.resolve(companyAsSeenBy(actor, company)),

  async updateCompany(call) {
    const { db, body } = call;
    if (body.currency) checkCurrencyExists(body.currency);
    // The full lock also waits for a first job that is being saved.
    const stored = await db.selectFrom('companies').selectAll().forUpdate().executeTakeFirstOrThrow();
    const changes = { ...body, phone: storedPhone({ country: body.country ?? stored.country }, body.phone) };
    const fields = PROFILE_FIELDS.filter(
      (name) => changes[name] !== undefined && changes[name] !== stored[name],
    );
    const fixed = fields.find((name) => name === 'timezone' || name === 'currency');
    if (fixed && (await setupOf(call)).hasJob) {
      throw invalid(fixed, {
        en: 'This cannot change once the company has a job',
        es: 'No se puede cambiar cuando la empresa ya tiene un trabajo',
      });
    }
    if (fields.length > 0) await logActivity(call, { kind: 'profile_changed', fields });
    return db
      .updateTable('companies')
      .set({ ...changes, updatedAt: editTime(stored, body.updatedAt) })
      .returningAll()
      .executeTakeFirstOrThrow();
  },

  getCompanyChoices: ({ query }) => Promise.resolve(choicesIn(query.language)),

  getCompanySetup: setupOf,

  async listActivity({ db, actor, query: { cursor, userId, group } }) {
    let entries = db
      .selectFrom('activity')
      .innerJoin('users', 'users.id', 'activity.actorId')
      .selectAll('activity')
      .select('users.name as actorName');
    if (group) entries = entries.where('kind', 'in', kindsIn(group));
    if (userId) entries = entries.where((eb) => eb.or({ actorId: userId, personId: userId }));
    const page = await readPage(entries, { cursor, by: ['activity.position'], direction: 'desc' });
    const items = page.items.map((row) => activityEntry.parse({ ...row.details, ...row }));
    return { ...page, items: items.map((entry) => activityAsSeenBy(actor, entry)) };
  },
};
