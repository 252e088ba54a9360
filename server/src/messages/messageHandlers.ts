import type { messageRoutes } from '@walkboard/domain/api/messages';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const messageHandlers: Handlers<typeof messageRoutes> = {};
