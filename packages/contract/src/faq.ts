import { z } from 'zod';
import { faqTopics, languages } from '@sesafar/rules';
import { line, text } from './fields';

const language = z.enum(languages);

export const faqDetails = z.object({
  topic: z.enum(faqTopics),
  question: z.record(language, line(200)),
  answer: z.record(language, text(2000)),
});

const translated = z.record(language, z.string());

export const faqEntry = faqDetails.extend({ id: z.string(), question: translated, answer: translated });
export type FaqEntry = z.output<typeof faqEntry>;
