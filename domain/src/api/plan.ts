import { defineRoutes } from './route';

// TO BUILD
export const planRoutes = defineRoutes({});
