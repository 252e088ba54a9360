import { defineRoutes } from './route';

// TO BUILD
export const messageRoutes = defineRoutes({});
