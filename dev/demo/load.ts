import { createCompany } from '@walkboard/server/company/createCompany';
import type { Db } from '@walkboard/server/db/connection';
import type { SignedIn } from '../apiClient';
import type { Demo } from './demo';
import { DEMO_COMPANY, DEMO_PEOPLE, EMPTY_COMPANY, EMPTY_OWNER, loginOf } from './people';
import { addAbsences } from './absences';
import { addBilling } from './billing';
import { addInventory } from './inventory';
import { addJobs } from './jobs';
import { addMessages } from './messages';
import { addNotes } from './notes';
import { answerNotices } from './notices';
import { addPlans } from './plans';
import { addStaff } from './staff';
import { addTrucks } from './trucks';
import { addWork } from './work';

const STEPS: ((demo: Demo) => Promise<void>)[] = [
  // In order: each step builds on those before it.
  addStaff,
  addTrucks,
  addJobs,
  addPlans,
  addAbsences,
  addInventory,
  addBilling,
  addNotes,
  addWork,
  answerNotices,
  addMessages,
];

/** Fills a database that has no company yet, so test logins can never join real ones. It goes through the API. */
export async function loadDemoOnce(db: Db, signIn: (email: string) => Promise<SignedIn>): Promise<void> {
  if (await db.selectFrom('companies').select('id').executeTakeFirst()) return;
  console.log('Loading the demo company...');
  const timezone = 'America/New_York';
  await createCompany(db, {
    name: EMPTY_COMPANY,
    timezone,
    'owner-name': 'Robin Ellis',
    'owner-email': EMPTY_OWNER,
  });
  await createCompany(db, {
    name: DEMO_COMPANY,
    timezone,
    'owner-name': DEMO_PEOPLE.owner[0],
    'owner-email': loginOf('owner'),
  });

  const signIns = new Map<string, Promise<SignedIn>>();
  function as(email: string) {
    const person = signIns.get(email) ?? signIn(email);
    signIns.set(email, person);
    return person;
  }
  const demo: Demo = { db, as, owner: await as(loginOf('owner')), trucks: [], people: [], jobs: [] };
  for (const step of STEPS) await step(demo);
  for (const person of signIns.values()) await (await person).call('signOut');
}
