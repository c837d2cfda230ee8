import { and, ilike, sql, type Column, type SQL } from 'drizzle-orm';
import { APOSTROPHES } from '@sesafar/rules';

/** A LIKE pattern in which whatever was typed is only text. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

const APOSTROPHE = `[${APOSTROPHES}]`;

/** A trigram index serves either form. */
function hasWord(text: Column | SQL, word: string): SQL {
  const parts = word.split(new RegExp(`${APOSTROPHE}+`));
  if (parts.length === 1 || parts.every((part) => !part)) return ilike(text, containing(word));
  return sql`${text} ~* ${parts.map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')).join(`${APOSTROPHE}*`)}`;
}

/** Each typed word is somewhere in the text, in any case. A typed apostrophe stands for any kind, or none. */
export function hasWords(text: Column | SQL, typed: string): SQL | undefined {
  return and(...typed.split(/\s+/).map((word) => hasWord(text, word)));
}
