import { assign, at, bookMove } from './moves';

/** A Tuesday far ahead, in weeks with no change of the clocks. */
export const TUESDAY = '2090-06-06';

/** A company with two helpers and a truck, and short ways to plan its work. Times are on `TUESDAY` unless a date is given. */
export async function newYard(server) {
  const company = await server.newCompany();
  const { owner } = company;
  const addPerson = (name, role = 'helper', fields = {}) =>
    owner.call('createUser', { body: { name, role, ...fields } });
  const addTruck = (name) => owner.call('createTruck', { body: { name } });
  const [ana, ben, truck] = await Promise.all([addPerson('Ana'), addPerson('Ben'), addTruck('Truck 1')]);
  return {
    ...company,
    ana,
    ben,
    truck,
    addPerson,
    addTruck,
    book: (fields = {}) => bookMove(owner, { date: TUESDAY, ...fields }),
    reread: ({ id }) => owner.call('getJob', { params: { id } }),
    assign: (job, people, fields) => assign(owner, job, people, fields),
    tryAssign: (job, people, fields) => assign({ call: owner.attempt }, job, people, fields),
    /** Calls a route on one record, and gives the answer whatever its status. */
    change: (route, { id }, body) => owner.attempt(route, { params: { id }, body }),
  };
}

export const hours = (from, to, date = TUESDAY) => ({ start: at(date, from), end: at(date, to) });
