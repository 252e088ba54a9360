import type { noteRoutes } from '@walkboard/domain/api/notes';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const noteHandlers: Handlers<typeof noteRoutes> = {};
