import type { Route, RouteTable } from '@walkboard/domain/api/route';
import { z } from 'zod';

const refusal = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const describe = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });
const json = (schema: z.ZodType, io: 'input' | 'output') => ({
  'application/json': { schema: describe(schema, io) },
});

function parameters({ path, query = z.object({}) }: Route) {
  const { properties = {}, required = [] } = describe(query, 'input');
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestBody({ body, upload }: Route) {
  if (upload)
    return {
      content: { 'multipart/form-data': { schema: describe(upload.extend({ file: z.file() }), 'input') } },
    };
  return body && { content: json(body, 'input') };
}

function operation(operationId: string, route: Route) {
  const content = typeof route.reply === 'string' ? { [route.reply]: {} } : json(route.reply, 'output');
  return {
    operationId,
    summary: route.summary,
    description: `Access: ${[route.access].flat().join(' or ')}`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: parameters(route),
    requestBody: requestBody(route),
    responses: {
      [route.status ?? 200]: { description: 'Success', content },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(table: RouteTable) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(table)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(
      name,
      route,
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Walkboard', version: '1.1.0' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Refusal: { description: 'A refusal', content: json(refusal, 'output') } },
    },
  };
}
