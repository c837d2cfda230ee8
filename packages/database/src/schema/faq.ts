import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { faqTopics, type Language } from '@sesafar/rules';
import { primaryId } from '../columns';

export const faqEntries = pgTable('faq_entries', {
  id: primaryId(),
  position: integer().generatedByDefaultAsIdentity(),
  topic: text({ enum: faqTopics }).notNull(),
  question: jsonb().$type<Record<Language, string>>().notNull(),
  answer: jsonb().$type<Record<Language, string>>().notNull(),
});
