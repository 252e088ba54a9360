import type { customerRoutes } from '@walkboard/domain/api/customers';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const customerHandlers: Handlers<typeof customerRoutes> = {};
