import { defineRoutes } from './route';

// TO BUILD
export const mapRoutes = defineRoutes({});
