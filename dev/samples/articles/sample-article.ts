import type { Language } from '@sesafar/rules';

export interface SampleArticle {
  language?: Language;
  title: string;
  summary: string;
  /** An illustration in ../art. */
  cover: string;
  /** Left out for a draft. */
  daysAgo?: number;
  body: string;
}
