import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { articleKinds, languages, videoKinds, videoScenes, type Language } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { userRef } from './people';

export const articles = pgTable(
  'articles',
  {
    id: primaryId(),
    kind: text({ enum: articleKinds }).notNull(),
    language: text({ enum: languages }).notNull().default('id'),
    title: text().notNull(),
    summary: text().notNull().default(''),
    body: text().notNull(),
    readingMinutes: integer().notNull(),
    coverKey: uuid(),
    placeholder: text(),
    /** Null for a draft. */
    publishedAt: moment(),
  },
  (t) => [
    index('articles_by_date').on(t.language, t.publishedAt, t.id),
    index('articles_by_kind').on(t.kind, t.language, t.publishedAt, t.id),
    index('article_drafts')
      .on(t.id)
      .where(sql`published_at is null`),
  ],
);

export const savedArticles = pgTable(
  'saved_articles',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    articleId: uuid()
      .notNull()
      .references(() => articles.id, { onDelete: 'cascade' }),
  },
  (t) => [unique('article_saved_once').on(t.userId, t.articleId), index('saves_by_article').on(t.articleId)],
);

export const videos = pgTable('videos', {
  id: primaryId(),
  kind: text({ enum: videoKinds }).notNull(),
  title: text().notNull(),
  description: text().notNull(),
  sourceId: text().notNull(),
  scene: text({ enum: videoScenes }).notNull(),
});

export const emergencyNumbers = pgTable('emergency_numbers', {
  id: primaryId(),
  name: jsonb().$type<Record<Language, string>>().notNull(),
  number: text().notNull(),
  urgent: boolean().notNull(),
});

export const exchangeRates = pgTable('exchange_rates', {
  date: date().primaryKey(),
  idrPerSar: integer().notNull(),
  idrPerUsd: integer().notNull(),
});
