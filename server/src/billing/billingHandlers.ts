import type { billingRoutes } from '@walkboard/domain/api/billing';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const billingHandlers: Handlers<typeof billingRoutes> = {};
