import { newsRoutes as routes } from '@shared/contracts/news';
import { endpoint } from '../../http/endpoint';
import { setWantsNews, wantsNews } from './queue';

export const newsEndpoints = [
  endpoint(routes.getSetting, async ({ db, caller }) => ({ wantsEmails: await wantsNews(db, caller.id) })),

  endpoint(routes.setSetting, async ({ db, caller, body }) => {
    await setWantsNews(db, caller.id, body.wantsEmails);
    return body;
  }),
];
