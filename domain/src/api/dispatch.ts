import { defineRoutes } from './route';

// TO BUILD
export const dispatchRoutes = defineRoutes({});
