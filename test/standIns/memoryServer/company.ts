import { DONE } from '@walkboard/domain/api/fields';
import { activityAsSeenBy, companyAsSeenBy } from '@walkboard/domain/companyView';
import { permissionsAfter } from '@walkboard/domain/staffing';
import { found, page, type MemoryHandlers } from './records';

const choice = (value) => ({ value, label: value, hint: value });

export const handlers: MemoryHandlers = {
  getCompany: ({ data, actor }) => companyAsSeenBy(actor, data.company),
  updateCompany: ({ data, body }) => Object.assign(data.company, body),
  getCompanyChoices: ({ data: { company } }) => ({
    countries: [{ ...choice(company.country), timezones: [choice(company.timezone)] }],
    currencies: [choice(company.currency)],
  }),
  getCompanySetup: ({ data }) => ({
    hasTruck: data.trucks.length > 0,
    hasPeople: data.users.length > 1,
    hasJob: data.jobs.length > 0,
  }),
  listActivity: ({ data, actor }) => page(data.activity.map((entry) => activityAsSeenBy(actor, entry))),

  listUsers: ({ data }) => page(data.users),
  getUser: ({ data, params }) => ({ lockedOut: false, ...found(data.users, params.id) }),
  createUser: ({ data, body }) => data.addUser(body.role, body),
  updateUser({ data, params, body }) {
    const user = found(data.users, params.id);
    const { permissions } = permissionsAfter(user, body.role ?? user.role, body.permissions);
    return Object.assign(user, body, { permissions });
  },
  unlockUser({ data, params }) {
    found(data.users, params.id).lockedOut = false;
    return DONE;
  },
  listUserUpcoming: ({ data }) => page(data.upcoming),

  listDevices: ({ data, params }) => page(data.devices.filter(({ userId }) => userId === params.id)),
  signOutDevice({ data, params }) {
    data.devices = data.devices.filter(({ id }) => id !== params.deviceId);
    return DONE;
  },
  signOutEverywhere({ data, params }) {
    data.devices = data.devices.filter(({ userId }) => userId !== params.id);
    return DONE;
  },

  listTrucks: ({ data }) => page(data.trucks),
  createTruck: ({ data, body }) => data.add('trucks', { capacityCuFt: null, active: true, ...body }),
  updateTruck: ({ data, params, body }) => Object.assign(found(data.trucks, params.id), body),
  listTruckUpcoming: ({ data }) => page(data.upcoming),
};
