import { z } from 'zod';
import { route } from './route';

const newsSetting = z.object({ wantsEmails: z.boolean({ error: 'Send true or false.' }) });

export const newsRoutes = {
  getSetting: route({
    method: 'GET',
    path: '/me/news',
    summary: 'Whether the client is emailed about new advice, their actions and new reports',
    roles: ['client'],
    response: newsSetting,
  }),
  setSetting: route({
    method: 'PUT',
    path: '/me/news',
    summary: 'Turn those emails on or off',
    roles: ['client'],
    body: newsSetting,
    response: newsSetting,
  }),
};
