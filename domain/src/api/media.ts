import { defineRoutes } from './route';

// TO BUILD
export const mediaRoutes = defineRoutes({});
