import { defineRoutes } from './route';

// TO BUILD
export const inventoryRoutes = defineRoutes({});
