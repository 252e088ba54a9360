import { defineRoutes } from './route';

// TO BUILD
export const noteRoutes = defineRoutes({});
