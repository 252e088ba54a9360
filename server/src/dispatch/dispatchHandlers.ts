import type { dispatchRoutes } from '@walkboard/domain/api/dispatch';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const dispatchHandlers: Handlers<typeof dispatchRoutes> = {};
