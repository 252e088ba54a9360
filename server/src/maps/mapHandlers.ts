import type { mapRoutes } from '@walkboard/domain/api/maps';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const mapHandlers: Handlers<typeof mapRoutes> = {};
