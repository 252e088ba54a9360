import { DONE } from '@walkboard/domain/api/fields';
import { routes } from '@walkboard/domain/api/routes';
import type { serviceRoutes } from '@walkboard/domain/api/service';
import { sql } from 'kysely';
import type { Handlers } from './handlers';
import { openApiDocument } from './openApi';

let description: string | undefined;

export const serviceHandlers: Handlers<typeof serviceRoutes> = {
  async getHealth({ services }) {
    await sql`select 1`.execute(services.unscopedDb);
    return DONE;
  },
  getOpenApi: () => Promise.resolve((description ??= JSON.stringify(openApiDocument(routes)))),
};
