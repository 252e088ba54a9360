import { scrawl } from '../../dev/demo/signature';
import { assign, bookMove } from './moves';

/** A booked move with a foreman and a helper on it, and four hours of labor at $150. */
export async function crewedMove({ owner, hire }, fields = {}) {
  const [foreman, helper] = await Promise.all([hire('foreman'), hire('helper')]);
  const job = await bookMove(owner, fields);
  const params = { id: job.id };
  const assignment = await assign(owner, job, [foreman, helper]);
  await owner.call('createEstimateLine', {
    params,
    body: { kind: 'labor', label: 'Movers', qty: 4, unitCents: 15_000 },
  });
  return { owner, foreman, helper, job, params, assignment };
}

export const tap = (person, job, action, at, id) =>
  person.call('tapClock', { params: { id: job.id }, body: { id, action, at } });

export const entriesOf = async (person, job) =>
  (await person.call('listTimeEntries', { params: { id: job.id } })).items;

/** Gives the answer, whatever its status. */
export async function sign(person, job, fields = {}, picture) {
  const input = { params: { id: job.id }, body: { signerName: 'Carla Customer', ...fields } };
  return person.attempt('signContract', input, picture ?? (await scrawl()));
}
