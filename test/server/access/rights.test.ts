import { routes } from '@walkboard/domain/api/routes';
import { expect, test } from 'vitest';
import { assign } from '../../support/moves';
import { serverForFile } from '../../support/serverForFile';
import { CUSTOMER_SIDE, EXPECTED, SECRETS } from './expected';
import { ask, routeOf, validInput } from './requests';
import { furnish, SETTINGS } from './world';

const server = await serverForFile({ settings: SETTINGS });
const company = await server.newCompany();
const { owner, hire } = company;
const office = (role, more) => hire(role, { permissions: ['jobs.viewAll', 'dispatch', ...more] });

const crew = {
  foreman: await hire('foreman'),
  driver: await hire('driver'),
  helper: await hire('helper'),
  runningHelper: await hire('helper', { permissions: ['jobs.run'] }),
};
const signedIn = {
  ...crew,
  foremanElsewhere: await hire('foreman'),
  foremanTakenOff: await hire('foreman'),
  otherOwner: (await server.newCompany()).owner,
  dispatcher: await hire('dispatcher'),
  adminDispatcher: await office('dispatcher', ['jobs.edit', 'company.manage']),
  cashierDispatcher: await office('dispatcher', ['notes.office', 'finance']),
  managerNoFinance: await office('manager', ['jobs.edit', 'notes.office', 'company.manage']),
  manager: await hire('manager'),
  owner,
};
const callers = { ...signedIn, deactivatedManager: await hire('manager'), signedOut: server.guest };

async function forEach(people, find) {
  const found = {};
  for (const [who, person] of Object.entries(people)) found[who] = await find(person, who);
  return found;
}

const sockets = await forEach(signedIn, (person) => person.socket());
const world = await furnish(server, company, Object.values(crew));
await world.add('deleteAssignment', await assign(owner, world.job, [callers.foremanTakenOff]));
await world.add('updateUser', callers.deactivatedManager, { active: false });

const seenByOwner = new Set();

function leaksIn(text, who) {
  const found = Object.keys(SECRETS).filter((secret) => SECRETS[secret][0].test(text));
  if (who === 'owner') found.forEach((secret) => seenByOwner.add(secret));
  return found.filter((secret) => !SECRETS[secret][1].includes(who)).map((secret) => `${who} got ${secret}`);
}

test('every route has an expectation', () => {
  const expected = EXPECTED.map(([name]) => name).filter((name) => !name.includes(':'));
  expect(expected.sort()).toEqual(Object.keys(routes).sort());
});

test.each(EXPECTED)('%s answers each caller as the rules say, and leaks nothing', async (name, expected) => {
  const leaks = [];
  const answers = await forEach(callers, async (caller, who) => {
    const { status, text } = await ask(server, caller, name, await validInput(name, world, caller));
    leaks.push(...leaksIn(CUSTOMER_SIDE.includes(name) ? text.replaceAll('Threadword', '') : text, who));
    return status === (routeOf(name).status ?? 200) ? 'ok' : status;
  });
  expect(answers).toEqual(await forEach(callers, (_caller, who) => expected(who)));
  expect(leaks).toEqual([]);
});

test('the search finds every secret in what the owner was sent', () => {
  expect([...seenByOwner].sort()).toEqual(Object.keys(SECRETS).sort());
});

test('no socket frame leaks, and those who are not on a job hear nothing of it', async () => {
  // Events arrive in order, so a socket that this closes has heard all the others.
  await server.db.updateTable('companies').set({ active: false }).execute();
  const heard = await forEach(sockets, ({ closed, frames }) => closed.then(() => JSON.stringify(frames)));

  expect(Object.entries(heard).flatMap(([who, text]) => leaksIn(text, who))).toEqual([]);
  expect(heard.manager).toContain('Threadword');
  expect(heard.helper).toContain(world.job.id);
  expect(heard.helper + heard.dispatcher).not.toMatch(/"(payments|estimate|messages|activity)"/);
  expect(heard.foremanElsewhere + heard.otherOwner).not.toContain(world.job.id);
});
