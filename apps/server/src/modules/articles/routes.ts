import type { Handlers } from '../../http/handler';
import { getAnyArticle, getArticle, getArticleCover, listAllArticles, listArticles } from './read-articles';
import { listSavedArticles, saveArticle, unsaveArticle } from './saved-articles';
import { createArticle, deleteArticle, updateArticle } from './write-articles';

export const articlesHandlers = {
  listArticles,
  getArticle,
  getArticleCover,
  listAllArticles,
  getAnyArticle,
  listSavedArticles,
  saveArticle,
  unsaveArticle,
  createArticle,
  updateArticle,
  deleteArticle,
} satisfies Partial<Handlers>;
