import { z } from 'zod';
import { done } from './responses';
import { route } from './route';

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is ready',
    roles: 'public',
    response: done,
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API, as an OpenAPI document',
    roles: 'public',
    response: z.looseObject({ openapi: z.string() }),
  }),
};
