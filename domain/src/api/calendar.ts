import { defineRoutes } from './route';

// TO BUILD
export const calendarRoutes = defineRoutes({});
