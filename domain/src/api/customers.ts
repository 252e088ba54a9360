import { defineRoutes } from './route';

// TO BUILD
export const customerRoutes = defineRoutes({});
