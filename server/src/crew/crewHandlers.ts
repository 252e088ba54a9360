import type { crewRoutes } from '@walkboard/domain/api/crew';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const crewHandlers: Handlers<typeof crewRoutes> = {};
