import { eq } from 'drizzle-orm';
import type { Article, ArticleInput } from '@shared/contracts/articles';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { only } from '../../platform/db/sql';
import { getArticle } from './queries';
import { articles } from './tables';

export async function writeArticle(db: Db, author: Caller, { published, ...fields }: ArticleInput): Promise<Article> {
  const written = db.insert(articles).values({ publishedAt: published ? NOW : null, ...fields, authorId: author.id });
  return { ...only(await written.returning()), authorName: author.name };
}

export async function changeArticle(
  db: Db,
  caller: Caller,
  id: string,
  { published, ...fields }: Partial<ArticleInput>,
): Promise<Article> {
  const article = await getArticle(db, caller, id);
  // A correction keeps the day of first publication.
  const publishedAt = published ? (article.publishedAt ?? NOW) : null;
  await db
    .update(articles)
    .set({ ...(published !== undefined && { publishedAt }), ...fields })
    .where(eq(articles.id, id));
  return getArticle(db, caller, id);
}

export async function deleteArticle(db: Db, caller: Caller, id: string): Promise<void> {
  await getArticle(db, caller, id);
  await db.delete(articles).where(eq(articles.id, id));
}
