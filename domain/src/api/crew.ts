import { defineRoutes } from './route';

// TO BUILD
export const crewRoutes = defineRoutes({});
