import { done } from './answers';
import { route } from './route';

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is ready',
    roles: 'public',
    response: done,
  }),
};
