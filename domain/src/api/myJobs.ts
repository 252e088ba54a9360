import { defineRoutes } from './route';

// TO BUILD
export const myJobRoutes = defineRoutes({});
