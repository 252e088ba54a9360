import type { customerRoutes } from '@walkboard/domain/api/customers';
import { storedPhone } from '../company/storedPhone';
import { editRecord, findRepeat, lockRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { announce } from '../live/events';
import { addCustomer, readCustomer } from './customers';
import { listCustomers } from './listCustomers';

export const customerHandlers: Handlers<typeof customerRoutes> = {
  listCustomers,

  getCustomer: (call) => readCustomer(call, call.params.id),

  async createCustomer(call) {
    const repeat = await findRepeat(call, 'customers', call.body.id);
    return repeat ? readCustomer(call, repeat.id) : addCustomer(call, call.body);
  },

  async updateCustomer(call) {
    const stored = await lockRecord(call, 'customers', call.params.id);
    await editRecord(call, 'customers', stored, {
      ...call.body,
      phone: storedPhone(call.company, call.body.phone),
    });
    // Crews do not hear of customers, but their jobs carry the name and the phone.
    await announce(call, ['customers', 'jobs']);
    return readCustomer(call, stored.id);
  },
};
