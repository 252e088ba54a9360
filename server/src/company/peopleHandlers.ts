import type { peopleRoutes } from '@walkboard/domain/api/people';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const peopleHandlers: Handlers<typeof peopleRoutes> = {};
