import { and, ilike, type Column, type SQL } from 'drizzle-orm';

/** A LIKE pattern in which whatever was typed is only text. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Each typed word is somewhere in the text, in any case. */
export function hasWords(text: Column | SQL, typed: string): SQL | undefined {
  return and(...typed.split(/\s+/).map((word) => ilike(text, containing(word))));
}
