import { out } from './fields';
import { defineRoutes } from './route';

export const serviceRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the database does',
    access: 'public',
    reply: out.done,
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    access: 'public',
    reply: 'application/json',
  },
});
