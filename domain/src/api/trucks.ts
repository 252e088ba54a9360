import { z } from 'zod';
import { creatable, editable, field, pageable, pageOf } from './fields';
import { truck, upcomingWork } from './records/company';
import { defineRoutes } from './route';

export const truckFields = z.object({
  name: field.text(60),
  capacityCuFt: z.int().min(0).max(100_000).nullable().optional(),
  active: z.boolean().optional(),
});

export const truckRoutes = defineRoutes({
  listTrucks: {
    method: 'GET',
    path: '/trucks',
    summary: 'Trucks by name, inactive ones too',
    access: 'jobs.viewAll',
    query: z.object(pageable),
    reply: pageOf(truck),
    reads: ['trucks'],
  },
  createTruck: {
    method: 'POST',
    path: '/trucks',
    summary: 'Add a truck',
    access: 'company.manage',
    body: truckFields.extend(creatable),
    reply: truck,
    status: 201,
  },
  updateTruck: {
    method: 'PATCH',
    path: '/trucks/:id',
    summary: 'Edit, deactivate or reactivate a truck',
    access: 'company.manage',
    body: truckFields.partial().extend(editable),
    reply: truck,
  },
  listTruckUpcoming: {
    method: 'GET',
    path: '/trucks/:id/upcoming',
    summary: 'The assignments that deactivating a truck would take it off',
    access: 'company.manage',
    query: z.object(pageable),
    reply: pageOf(upcomingWork),
    reads: ['jobs'],
  },
});
