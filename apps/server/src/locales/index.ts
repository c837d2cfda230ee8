import type { Language } from '@sesafar/rules';
import * as en from './en';
import * as id from './id';

/** All that the server writes to people, in one language. */
export type Words = typeof en;

export interface Message {
  title: string;
  body: string;
}

export const words: Record<Language, Words> = { en, id };
