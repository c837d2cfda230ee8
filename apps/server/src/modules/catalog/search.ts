import { arrayOverlaps, inArray } from 'drizzle-orm';
import { searchWords, type Database } from '@sesafar/database';
import { canBeMistyped, slipsOf, spellings, wordsToFind } from './words';

/** A word may be one that is still being typed. A number is not: "9 hari" should not find 90 days. */
const MAY_BE_UNFINISHED = /\p{L}.|.\p{L}/u;

function lexeme(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

function spelledAlike(isMeant: (spelling: string) => boolean): string[] {
  return spellings.filter((group) => group.some(isMeant)).flat();
}

function toTsquery(words: string[], alternativesOf: (word: string) => string[]): string {
  const terms = words.map((word) => {
    const unfinished = MAY_BE_UNFINISHED.test(word);
    const respelled = spelledAlike((spelling) => unfinished && spelling.startsWith(word));
    const others = [...new Set([...respelled, ...alternativesOf(word)])].filter((other) => !other.startsWith(word));
    return `(${[lexeme(word) + (unfinished ? ':*' : ''), ...others.map(lexeme)].join(' | ')})`;
  });
  return terms.join(' & ');
}

/** A `tsquery` for every typed word, in any of its spellings. */
export function searchAsTyped(typed: string): string {
  return toTsquery(wordsToFind(typed), () => []);
}

/** The same, but each word may be one letter off. */
export async function searchForgivingly(db: Database, typed: string): Promise<string> {
  const words = wordsToFind(typed);
  const slips = words.flatMap(slipsOf);
  const listed =
    slips.length > 0 ? await db.select().from(searchWords).where(arrayOverlaps(searchWords.slips, slips)) : [];
  return toTsquery(words, (word) => {
    const own = new Set(slipsOf(word));
    const isNear = (other: string): boolean => canBeMistyped(other) && slipsOf(other).some((slip) => own.has(slip));
    return [...listed.map((row) => row.word).filter(isNear), ...spelledAlike(isNear)];
  });
}

export async function learnWords(db: Database, words: string[]): Promise<void> {
  const known = await db.select({ word: searchWords.word }).from(searchWords).where(inArray(searchWords.word, words));
  const knownWords = new Set(known.map((row) => row.word));
  // In order, so that two partners who bring the same new words at once do not deadlock.
  const fresh = words.filter((word) => canBeMistyped(word) && !knownWords.has(word)).sort();
  if (fresh.length === 0) return;
  await db
    .insert(searchWords)
    .values(fresh.map((word) => ({ word, slips: slipsOf(word) })))
    .onConflictDoNothing();
}
