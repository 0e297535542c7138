import { z } from 'zod';
import { isEditRoute, type Route } from '@shared/contracts/route';
import { editFields } from './input';

type Schema = z.core.JSONSchema.JSONSchema;

const BINARY: Schema = { type: 'string', format: 'binary' };
const errorBody = z.object({ message: z.string(), fields: z.record(z.string(), z.string()).optional() });

function schemaOf(shape: z.ZodType | undefined, io: 'input' | 'output'): Schema {
  const { $schema, ...schema } = shape ? z.toJSONSchema(shape, { io, unrepresentable: 'any' }) : ({} as Schema);
  return schema;
}

function parametersIn(place: 'path' | 'query', shape: z.ZodType | undefined): object[] {
  const { properties = {}, required = [] } = schemaOf(shape, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf(route: Route): object | undefined {
  const { body, upload } = route;
  const schema = schemaOf(body, 'input');
  if (isEditRoute(route) && !schema.required?.includes('version'))
    schema.properties = { ...schema.properties, ...schemaOf(editFields, 'input').properties };
  if (!upload) return body && { content: { 'application/json': { schema } } };
  const file = { ...BINARY, description: `At most ${upload.maxBytes} bytes` };
  const form = {
    type: 'object',
    properties: { ...schema.properties, file },
    required: [...(schema.required ?? []), 'file'],
  };
  return { required: true, content: { 'multipart/form-data': { schema: form } } };
}

function operationOf(route: Route): object {
  const { method, path, summary, roles, response, status = 200 } = route;
  const content =
    typeof response === 'string'
      ? { [response]: { schema: BINARY } }
      : { 'application/json': { schema: schemaOf(response, 'output') } };
  const repeatable = method !== 'GET' && roles !== 'public' ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : [];
  return {
    summary,
    description: roles === 'public' ? 'Needs no token.' : `Roles: ${roles.join(', ')}.`,
    tags: [path.split('/')[1]],
    security: roles === 'public' ? [] : [{ bearer: [] }],
    parameters: [...parametersIn('path', route.params), ...parametersIn('query', route.query), ...repeatable],
    requestBody: requestBodyOf(route),
    responses: { [status]: { description: 'Success', content }, default: { $ref: '#/components/responses/Error' } },
  };
}

export function describeApi(routes: Route[], version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Client portal', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          description: 'A repeat within 7 days gets the first answer and changes nothing.',
          schema: { type: 'string' },
        },
      },
      responses: {
        Error: {
          description: "A refusal. A record outside the caller's scope is a 404, and a 422 names its fields.",
          content: { 'application/json': { schema: schemaOf(errorBody, 'output') } },
        },
      },
    },
  };
}
