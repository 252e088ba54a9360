import type { mediaRoutes } from '@walkboard/domain/api/media';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const mediaHandlers: Handlers<typeof mediaRoutes> = {};
