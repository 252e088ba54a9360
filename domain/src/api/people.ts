import { defineRoutes } from './route';

// TO BUILD
export const peopleRoutes = defineRoutes({});
