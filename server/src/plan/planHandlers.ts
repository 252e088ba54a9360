import type { planRoutes } from '@walkboard/domain/api/plan';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const planHandlers: Handlers<typeof planRoutes> = {};
