import type { crewRoutes } from '@walkboard/domain/api/crew';
import type { Handlers } from '../http/handlers';
import { clockHandlers } from './clockHandlers';

export const crewHandlers: Handlers<typeof crewRoutes> = { ...clockHandlers };
