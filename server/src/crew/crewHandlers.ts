import type { crewRoutes } from '@walkboard/domain/api/crew';
import type { Handlers } from '../http/handlers';
import { clockHandlers } from './clockHandlers';
import { closeOutHandlers } from './closeOutHandlers';
import { contractHandlers } from './contractHandlers';

export const crewHandlers: Handlers<typeof crewRoutes> = {
  ...clockHandlers,
  ...contractHandlers,
  ...closeOutHandlers,
};
