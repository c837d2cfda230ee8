import { z } from 'zod';
import { articleKinds, asciiDigits } from '@sesafar/rules';
import { article, articleCard, articleDetails } from '../content';
import { byId, flag, id, ifStated, optionalText, pageOf, pageQuery } from '../fields';
import { pictureSizes } from '../offerings';
import { download, type RouteTable } from '../route';

const feedQuery = pageQuery.extend({ kind: ifStated(z.enum(articleKinds)) });

export const articlesRoutes = {
  listArticles: {
    method: 'GET',
    path: '/articles',
    summary: 'Published articles, news and experiences, without bodies. Sorted by `Accept-Language`, then newest first',
    access: 'public',
    reads: ['articles'],
    input: feedQuery,
    output: pageOf(articleCard),
  },
  getArticle: {
    method: 'GET',
    path: '/articles/:id',
    summary: 'A published article',
    access: 'public',
    reads: ['articles'],
    input: byId,
    output: article,
  },
  getArticleCover: {
    method: 'GET',
    path: '/articles/:id/cover/:key',
    summary: "An article's cover, cacheable indefinitely",
    access: 'public',
    input: byId.extend({ key: id, size: z.enum(pictureSizes).default('full') }),
    output: download,
  },
  listSavedArticles: {
    method: 'GET',
    path: '/saved-articles',
    summary: 'Every article that the user has saved, the last saved first',
    access: 'user',
    reads: ['savedArticles', 'articles'],
    output: pageOf(articleCard),
  },
  saveArticle: {
    method: 'PUT',
    path: '/saved-articles/:id',
    summary: 'Saves an article',
    access: 'user',
    changes: ['savedArticles'],
    input: byId,
  },
  unsaveArticle: {
    method: 'DELETE',
    path: '/saved-articles/:id',
    summary: 'Takes an article off the saved list',
    access: 'user',
    changes: ['savedArticles'],
    input: byId,
  },
  listAllArticles: {
    method: 'GET',
    path: '/admin/articles',
    summary: 'Every article, published or not, the last written first. `q` searches titles',
    access: 'admin',
    reads: ['articles'],
    input: feedQuery.extend({ drafts: flag.optional(), q: optionalText(100).overwrite(asciiDigits).optional() }),
    output: pageOf(articleCard),
  },
  getAnyArticle: {
    method: 'GET',
    path: '/admin/articles/:id',
    summary: 'An article, published or not',
    access: 'admin',
    reads: ['articles'],
    input: byId,
    output: article,
  },
  createArticle: {
    method: 'POST',
    path: '/admin/articles',
    summary: 'Creates an article, which is a draft until it has `publishedAt`',
    access: 'admin',
    changes: ['articles'],
    input: articleDetails,
    output: article,
    creates: true,
  },
  updateArticle: {
    method: 'PATCH',
    path: '/admin/articles/:id',
    summary: 'Changes an article. A null `publishedAt` makes it a draft again',
    access: 'admin',
    changes: ['articles'],
    input: articleDetails.partial().extend({ id }),
    output: article,
  },
  deleteArticle: {
    method: 'DELETE',
    path: '/admin/articles/:id',
    summary: 'Deletes an article and its cover',
    access: 'admin',
    changes: ['articles'],
    input: byId,
  },
} as const satisfies RouteTable;
