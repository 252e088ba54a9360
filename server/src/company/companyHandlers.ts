import type { companyRoutes } from '@walkboard/domain/api/company';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const companyHandlers: Handlers<typeof companyRoutes> = {};
