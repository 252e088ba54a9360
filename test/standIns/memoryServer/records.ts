import { randomUUID } from 'node:crypto';
import type { Reply, RouteName } from '@walkboard/domain/api/routes';
import { presetOf } from '@walkboard/domain/permissions';
import { hoursSpan, nowInstant, toWallClock } from '@walkboard/domain/time';

/** Each gets `{ data, actor, params, query, body, file, emit }`. */
export type MemoryHandlers = { [Name in RouteName]?: (call) => Reply<Name> };

export const refusal = (status, code, message = code, details = {}) => ({
  status,
  body: { code, message, ...details },
});
export const page = (items) => ({ items, nextCursor: null });

export function found(records, id) {
  const record = records.find((each) => each.id === id);
  if (!record) throw refusal(404, 'not_found');
  return record;
}

/** One company's records. Any name gives a list of that name: `data.trucks`, `data.notes`. */
export function memoryData() {
  const place = { country: 'US', timezone: 'America/New_York', currency: 'USD', taxRateBps: 0 };
  const company = {
    id: randomUUID(),
    name: 'Atlas Movers',
    ...place,
    phone: null,
    smsEnabled: false,
    smsNumber: null,
    updatedAt: nowInstant(),
  };

  /** Stores a record, once per id. */
  function add(list, { id = randomUUID(), ...fields }) {
    if (!data[list].some((record) => record.id === id)) {
      data[list].push({
        id,
        companyId: company.id,
        createdAt: nowInstant(),
        updatedAt: nowInstant(),
        ...fields,
      });
    }
    return found(data[list], id);
  }

  function addUser(role, fields = {}) {
    const usual = {
      phone: null,
      canDrive: role === 'driver',
      language: 'en',
      active: true,
      lastSeenAt: null,
    };
    return add('users', {
      name: `The ${role}`,
      email: `${role}@example.com`,
      role,
      permissions: presetOf(role),
      ...usual,
      ...fields,
    });
  }

  /** A move booked for today from 09:00 to 13:00, with `crew` on it. */
  function addJob({ crew = [], ...fields } = {}) {
    const id = fields.id ?? randomUUID();
    const { date } = toWallClock(nowInstant(), company.timezone);
    const times = { ...hoursSpan(date, '09:00', '13:00', company.timezone), updatedAt: nowInstant() };
    const customer = add('customers', {
      id: fields.customerId,
      name: 'Carla Customer',
      phone: '+12125550142',
      email: null,
      isLead: false,
    });
    const day = {
      id: randomUUID(),
      jobId: id,
      date,
      stage: 'loading',
      startTime: '09:00',
      endTime: '13:00',
      addressId: null,
      overnightOnTruck: false,
      ...times,
    };
    const people = {
      userIds: crew.map((user) => user.id),
      userNames: crew.map((user) => user.name),
      leadId: null,
      driverId: null,
    };
    return add('jobs', {
      id,
      number: data.jobs.length + 1,
      status: 'booked',
      ...{
        moveSize: null,
        volumeCuFt: null,
        moversCount: null,
        estHours: null,
        packing: false,
        messageMode: 'sms_chat',
        closedAt: null,
      },
      ...{
        arrivalStart: times.start,
        arrivalEnd: times.start,
        customerId: customer.id,
        customer,
        addresses: [],
        days: [day],
      },
      assignments: crew.length
        ? [{ id: randomUUID(), jobDayId: day.id, truckId: null, truckName: null, ...people, ...times }]
        : [],
      ...fields,
    });
  }

  const data = new Proxy({ company, add, addUser, addJob }, { get: (lists, name) => (lists[name] ??= []) });
  return data;
}
