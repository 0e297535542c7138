import { eq } from 'drizzle-orm';
import { DONE } from '@shared/contracts/answers';
import { articleRoutes } from '@shared/contracts/articles';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { NOW } from '../../platform/db/columns';
import { only } from '../../platform/db/sql';
import { getArticle, listArticles, listTags } from './queries';
import { articles } from './tables';

export const articleEndpoints = [
  endpoint(articleRoutes.list, ({ db, caller, query }) => listArticles(db, caller, query)),
  endpoint(articleRoutes.tags, async ({ db }) => wholeList(await listTags(db))),
  endpoint(articleRoutes.get, ({ db, caller, params }) => getArticle(db, caller, params.id)),

  endpoint(articleRoutes.create, async ({ db, caller, body: { published, ...fields } }) => {
    const written = db.insert(articles).values({ ...fields, authorId: caller.id, publishedAt: published ? NOW : null });
    return { ...only(await written.returning()), authorName: caller.name };
  }),

  endpoint(articleRoutes.update, async ({ db, caller, params, body: { published, ...fields } }) => {
    const article = await getArticle(db, caller, params.id);
    // A correction keeps the day of first publication.
    const publishedAt = published ? (article.publishedAt ?? NOW) : null;
    await db
      .update(articles)
      .set({ ...fields, ...(published !== undefined && { publishedAt }) })
      .where(eq(articles.id, article.id));
    return getArticle(db, caller, article.id);
  }),

  endpoint(articleRoutes.remove, async ({ db, caller, params }) => {
    const { id } = await getArticle(db, caller, params.id);
    await db.delete(articles).where(eq(articles.id, id));
    return DONE;
  }),
];
