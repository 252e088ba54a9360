import type { calendarRoutes } from '@walkboard/domain/api/calendar';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const calendarHandlers: Handlers<typeof calendarRoutes> = {};
