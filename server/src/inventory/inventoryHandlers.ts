import type { inventoryRoutes } from '@walkboard/domain/api/inventory';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const inventoryHandlers: Handlers<typeof inventoryRoutes> = {};
