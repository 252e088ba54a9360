import { z } from 'zod';
import { creatable, editable, field, orBlank, pageable, pageOf, searchable } from './fields';
import { customer } from './records/job';
import { defineRoutes } from './route';

export const customerFields = z.object({
  name: field.text(200),
  phone: orBlank(field.text(40)).optional(),
  email: orBlank(field.email).optional(),
});

/** `isLead` follows the customer's jobs. */
const CUSTOMER_TOPICS = ['customers', 'jobs'] as const;

export const customerRoutes = defineRoutes({
  listCustomers: {
    method: 'GET',
    path: '/customers',
    summary:
      'Customers by name. `q` searches names, phones and emails; `phone` and `email` find those who have either.',
    access: 'jobs.viewAll',
    query: z.object({
      ...pageable,
      ...searchable,
      phone: field.anyText(40).optional(),
      email: field.anyText(254).toLowerCase().optional(),
    }),
    reply: pageOf(customer),
    reads: CUSTOMER_TOPICS,
  },
  getCustomer: {
    method: 'GET',
    path: '/customers/:id',
    summary: 'One customer',
    access: 'jobs.viewAll',
    reply: customer,
    reads: CUSTOMER_TOPICS,
  },
  createCustomer: {
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: 'jobs.edit',
    body: customerFields.extend(creatable),
    reply: customer,
    status: 201,
  },
  updateCustomer: {
    method: 'PATCH',
    path: '/customers/:id',
    summary: 'Edit a customer',
    access: 'jobs.edit',
    body: customerFields.partial().extend(editable),
    reply: customer,
  },
});
