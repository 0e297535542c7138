import { z } from 'zod';
import { inIndia, today } from '../dates';
import { done, instant, listOf } from './responses';
import { idParams, moment, name, pageQuery, text } from './fields';
import { route } from './route';
import { tags } from './users';

const article = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  title: z.string(),
  body: z.string().describe('Plain text, with a blank line between paragraphs'),
  tags: z.array(z.string()),
  publishedAt: instant.nullable().describe('Null for a draft'),
  createdAt: instant,
});
export type Article = z.infer<typeof article>;

export const articleFields = z.object({
  title: name,
  body: text(1, 20_000),
  tags: tags.optional(),
  published: z.boolean().optional().describe('An article starts as a draft unless this is true'),
});

const articleInput = articleFields.extend({
  publishedAt: moment
    .refine((value) => Number.isNaN(Date.parse(value)) || inIndia(value).date <= today(), 'This cannot be after today.')
    .nullable()
    .optional()
    .describe('In place of `published`: when it was published, or null for a draft'),
});
export type ArticleInput = z.infer<typeof articleInput>;

export const articleRoutes = {
  list: route({
    method: 'GET',
    path: '/articles',
    summary: "Newest first: those that match a client's interests (all, if none does), or those an advisor may edit",
    roles: ['client', 'advisor'],
    query: pageQuery,
    response: listOf(article),
  }),
  tags: route({
    method: 'GET',
    path: '/articles/tags',
    summary: 'The tags of published articles, the most used first',
    roles: ['advisor', 'admin'],
    response: listOf(z.string()),
  }),
  get: route({
    method: 'GET',
    path: '/articles/:id',
    summary: 'One article',
    roles: ['client', 'advisor'],
    params: idParams,
    response: article,
  }),
  create: route({
    method: 'POST',
    path: '/articles',
    summary: 'Write an article',
    roles: ['advisor'],
    body: articleInput,
    response: article,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/articles/:id',
    summary: 'Change, publish or withdraw an article',
    roles: ['advisor'],
    params: idParams,
    body: articleInput.partial(),
    response: article,
  }),
  remove: route({
    method: 'DELETE',
    path: '/articles/:id',
    summary: 'Delete an article',
    roles: ['advisor'],
    params: idParams,
    response: done,
  }),
};
