// The contract as an OpenAPI 3.1 document.

import { z, type ZodType } from 'zod';
import { contract } from '@domain/contract';
import { errorBody } from '@domain/contract/fields';
import type { RouteSpec } from '@domain/contract/route';
import { apiBase, splitRouteKey } from '@domain/rules/addresses';

const schemaOf = (type: ZodType) => z.toJSONSchema(type, { io: 'input' });
const content = (type: ZodType, mediaType = 'application/json') => ({
  [mediaType]: { schema: schemaOf(type) },
});

function parametersOf(path: string, { query }: RouteSpec) {
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries<ZodType>(query?.shape ?? {}).map(([name, type]) => ({
      name,
      in: 'query',
      required: !type.safeParse(undefined).success,
      schema: schemaOf(type),
    })),
  ];
}

function operationOf(path: string, spec: RouteSpec) {
  const sent = spec.upload
    ? content(z.object({ file: z.file() }), 'multipart/form-data')
    : spec.body && content(spec.body);
  const answer = spec.produces ? { [spec.produces]: {} } : spec.response && content(spec.response);
  return {
    summary: spec.summary,
    description: `Access: ${spec.access}`,
    security: spec.access === 'public' ? [] : [{ session: [] }],
    parameters: parametersOf(path, spec),
    requestBody: sent && { required: true, content: sent },
    responses: {
      [spec.status ?? (answer ? 200 : 204)]: { description: 'Success', content: answer },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

export function describeApi() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [key, spec] of Object.entries<RouteSpec>(contract)) {
    const { method, path } = splitRouteKey(key);
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method] = operationOf(path, spec);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Verandah', version: '1' },
    servers: [{ url: apiBase }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'A refusal or failure', content: content(errorBody) } },
    },
  };
}
