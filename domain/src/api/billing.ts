import { defineRoutes } from './route';

// TO BUILD
export const billingRoutes = defineRoutes({});
