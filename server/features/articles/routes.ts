import { DONE } from '@shared/contracts/responses';
import { articleRoutes } from '@shared/contracts/articles';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { getArticle, listArticles, listTags } from './queries';
import { changeArticle, deleteArticle, writeArticle } from './service';

export const articleEndpoints = [
  endpoint(articleRoutes.list, ({ db, caller, query }) => listArticles(db, caller, query)),
  endpoint(articleRoutes.tags, async ({ db }) => wholeList(await listTags(db))),
  endpoint(articleRoutes.get, ({ db, caller, params }) => getArticle(db, caller, params.id)),

  endpoint(articleRoutes.create, ({ db, caller, body }) => writeArticle(db, caller, body)),
  endpoint(articleRoutes.update, ({ db, caller, params, body }) => changeArticle(db, caller, params.id, body)),

  endpoint(articleRoutes.remove, async ({ db, caller, params }) => {
    await deleteArticle(db, caller, params.id);
    return DONE;
  }),
];
