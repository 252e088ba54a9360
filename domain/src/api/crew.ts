import { clockRoutes } from './clock';
import { closeOutRoutes } from './closeOut';
import { contractRoutes } from './contract';

export const crewRoutes = { ...clockRoutes, ...contractRoutes, ...closeOutRoutes };
