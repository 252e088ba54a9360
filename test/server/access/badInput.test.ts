import { routes } from '@walkboard/domain/api/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../support/serverForFile';
import { BROKEN_JSON, brokenUploads, fieldsOf, withValue } from './badValues';
import { ask, validInput } from './requests';
import { furnish, SETTINGS } from './world';

const SEED = Number(process.env.TEST_SEED ?? 2027);
const MIXES_A_ROUTE = 12;

const server = await serverForFile({ settings: SETTINGS });
async function newWorld() {
  const company = await server.newCompany();
  return furnish(server, company, [company.owner, await company.hire('foreman')]);
}
const neighbour = await newWorld();
const worlds = [await newWorld()];

/** Odd input that was taken may have cancelled the job or filled its plan. Then a new world takes over. */
async function worldFor(name) {
  for (const isLastTry of [false, true]) {
    const world = worlds.at(-1);
    const input = await validInput(name, world, world.owner).catch(() => ({}));
    const answer = await ask(server, world.owner, name, input);
    if (answer.status < 300) return world;
    if (isLastTry) throw new Error(`Valid input was refused: ${answer.text}`);
    worlds.push(await newWorld());
  }
}

const isRefusal = ({ status, text }) =>
  status >= 400 && status < 500 && /^\{"code":"[a-z_]+","message":"[^"]/.test(text);
const isSound = (answer) => answer.status < 300 || isRefusal(answer);
/** A filter matches no record, and the photo of an unknown item stays with its job alone. */
const findsNothing = (answer, [[path]]) =>
  isRefusal(answer) ||
  answer.text.startsWith('{"items":[]') ||
  (path[1] === 'inventoryItemId' && answer.text.includes('"inventoryItemId":null'));
const brief = (value) => JSON.stringify(value)?.slice(0, 120);

function readEverything(world) {
  const read = async (name) => ({
    name,
    ...(await ask(server, world.owner, name, await validInput(name, world, world.owner))),
  });
  return Promise.all(
    Object.keys(routes)
      .filter((name) => routes[name].reads)
      .map(read),
  );
}

const PERSON_FIELDS = /user|lead|driver/i;
const RECORD_NAMED_BY = {
  jobDayId: 'day',
  inventoryItemId: 'item',
  addresses: 'address',
  assignments: 'assignment',
};

/** Another company's record of the kind that this field names. */
async function neighboursId(name, path) {
  if (path.join() === 'body,id') {
    const made = await ask(server, neighbour.owner, name, await validInput(name, neighbour, neighbour.owner));
    return JSON.parse(made.text).id;
  }
  const field = path.findLast((key) => key !== 'id' && key !== 0);
  if (PERSON_FIELDS.test(field)) return neighbour.colleague.id;
  return neighbour[RECORD_NAMED_BY[field] ?? field.replace(/Id$/, '')].id;
}

test.each(Object.keys(routes))('%s refuses bad input clearly', async (name) => {
  const route = routes[name];
  const world = await worldFor(name);
  const valid = await validInput(name, world, world.owner);
  const faults = [];
  async function check(isRight, changes, raw) {
    const input = changes.reduce((changed, [path, value]) => withValue(changed, path, value), valid);
    const answer = await ask(server, world.owner, name, { ...input, raw });
    // The customer's page tells a person in HTML that its link is dead.
    const isPage = name === 'getChatPage' && answer.status === 404;
    if (!isPage && !isRight(answer, changes)) faults.push(`${brief(raw ?? changes)} got ${brief(answer)}`);
  }

  for (const param of Object.keys(valid.params ?? {})) {
    for (const value of ['nonsense', '\0', 'é'.repeat(600)])
      await check(isRefusal, [[['params', param], value]]);
  }
  if (route.body) for (const raw of BROKEN_JSON) await check(isRefusal, [], raw);
  if (route.upload) for (const raw of await brokenUploads(valid)) await check(isRefusal, [], raw);

  const fields = fieldsOf(route, valid);
  for (const { path, isId, wrong } of fields) {
    for (const value of wrong) await check(isRefusal, [[path, value]]);
    // The SMS gateway serves every company.
    if (isId && name !== 'takeSmsReceipt')
      await check(findsNothing, [[path, await neighboursId(name, path)]]);
  }

  // What the schema takes reaches the handler, which may store it or refuse it: alone, and in seeded mixes.
  const odd = fields.flatMap(({ path, odd: values }) => values.map((value) => [path, value]));
  const mixes =
    odd.length > 4
      ? fc.sample(fc.shuffledSubarray(odd, { minLength: 2, maxLength: 4 }), {
          seed: SEED,
          numRuns: MIXES_A_ROUTE,
        })
      : [];
  for (const changes of [...odd.map((change) => [change]), ...mixes]) await check(isSound, changes);
  expect(faults).toEqual([]);
});

test('nothing that was stored breaks a later read', async () => {
  for (const world of worlds)
    expect((await readEverything(world)).filter((answer) => !isSound(answer))).toEqual([]);
});

test('the socket answers each bad frame with an error, and closes on an oversized one', async () => {
  const { owner, job } = await newWorld();
  const valid = { type: 'message.send', jobId: job.id, body: 'Hello', channel: 'chat' };
  const frames = [
    ...['', '{', 'null', '7', '[]', '"text"', '\0', '['.repeat(20_000) + ']'.repeat(20_000)],
    ...['type', 'id', 'jobId', 'body', 'channel'].flatMap((field) =>
      [null, 7, {}, '', 'a\0b', '\ud800', 'x'.repeat(20_000)].map((value) => ({ ...valid, [field]: value })),
    ),
    { ...valid, jobId: neighbour.job.id },
    { ...valid, id: neighbour.message.id },
  ];
  const socket = await owner.socket();
  [...frames, valid].forEach(socket.send);
  await socket.heard({ type: 'message.new' });

  const refusal = {
    code: expect.stringMatching(/^(invalid|not_found|id_in_use)$/),
    message: expect.any(String),
  };
  expect(socket.frames.filter(({ type }) => type === 'error')).toMatchObject(frames.map(() => refusal));
  socket.send('x'.repeat(100_000));
  expect(await socket.closed).toBe(1009);
});
