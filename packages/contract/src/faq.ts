import { z } from 'zod';
import { faqTopics, languages } from '@sesafar/rules';
import { line, text } from './fields';

const language = z.enum(languages);

export const faqDetails = z.object({
  topic: z.enum(faqTopics),
  question: z.record(language, line(200)),
  answer: z.record(language, text(2000)),
});

export const faqEntry = faqDetails.extend({ id: z.string() });
export type FaqEntry = z.output<typeof faqEntry>;
