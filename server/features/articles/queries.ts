import { and, arrayOverlaps, desc, eq, getTableColumns, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import type { List } from '@shared/contracts/responses';
import type { Article } from '@shared/contracts/articles';
import { resolveClient } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import { type PageRequest, pagingByTime } from '../../http/paging';
import type { Db } from '../../platform/db';
import { getUserProfile } from '../users/queries';
import { users } from '../users/tables';
import { articles } from './tables';

const MOST_TAGS = 30;
const published = isNotNull(articles.publishedAt);

/** An advisor's own, and those whose author has left, which nobody could otherwise correct. */
const editableBy = (caller: Caller): SQL | undefined =>
  or(eq(users.id, caller.id), eq(users.disabled, true), ne(users.role, 'advisor'));

async function relevantTo(db: Db, clientId: string): Promise<SQL | undefined> {
  const { interests } = await getUserProfile(db, clientId);
  if (!interests?.length) return published;
  const matching = and(published, arrayOverlaps(articles.tags, interests));
  return (await db.$count(articles, matching)) > 0 ? matching : published;
}

function selectArticles(db: Db, where: SQL | undefined) {
  return db
    .select({ ...getTableColumns(articles), authorName: users.name })
    .from(articles)
    .innerJoin(users, eq(users.id, articles.authorId))
    .where(where);
}

export async function getArticle(db: Db, caller: Caller, id: string): Promise<Article> {
  const visible = caller.role === 'client' ? published : editableBy(caller);
  return found(await selectArticles(db, and(eq(articles.id, id), visible)));
}

export async function listArticles(db: Db, caller: Caller, query: PageRequest): Promise<List<Article>> {
  const forClient = caller.role === 'client';
  const page = pagingByTime(query, 'desc', articles, forClient ? 'publishedAt' : 'createdAt');
  const visible = forClient ? await relevantTo(db, await resolveClient(db, caller)) : editableBy(caller);
  return page.toList(
    await selectArticles(db, and(visible, page.after))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export async function listTags(db: Db): Promise<string[]> {
  const rows = await db
    .select({ tag: sql<string>`tag` })
    .from(sql`${articles}, unnest(${articles.tags}) as tag`)
    .where(published)
    .groupBy(sql`tag`)
    .orderBy(desc(sql`count(*)`), sql`tag`)
    .limit(MOST_TAGS);
  return rows.map(({ tag }) => tag);
}
