import { type Article, articleRoutes } from '@shared/contracts/articles';
import { type ListQuery, withListFallback, type Query } from '../lib/query';
import { type Prefetch, mutation, pagedQuery, query } from './core';

// Each item has its whole text, so a short page keeps the offline copy small.
const PAGE = { query: { limit: 20 } };

const useArticlePages = pagedQuery(articleRoutes.list);
const useOneArticle = query(articleRoutes.get);

export const useArticles = (): ListQuery<{ items: Article[] }> => useArticlePages(PAGE);
export const useArticle = (id: string): Query<Article> =>
  withListFallback(useOneArticle({ params: { id } }), useArticles(), id);
export const useArticleTags = query(articleRoutes.tags);
export const useCreateArticle = mutation(articleRoutes.create);
export const useUpdateArticle = mutation(articleRoutes.update);
export const useDeleteArticle = mutation(articleRoutes.remove);

export const prefetchArticles: Prefetch = (load) => load.pages(articleRoutes.list, PAGE);
