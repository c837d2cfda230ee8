import { arrayOverlaps, inArray } from 'drizzle-orm';
import { searchWords, type Database } from '@sesafar/database';
import type { Term } from './read-search';
import { synonyms } from './synonyms';

// Shorter words are one letter away from too many others.
const MIN_LETTERS_TO_MISTYPE = 4;

function canBeMistyped(word: string): boolean {
  return (word.match(/\p{L}/gu) ?? []).length >= MIN_LETTERS_TO_MISTYPE;
}

/** Two words share a slip when a wrong, missing, extra or misplaced letter is all that parts them. */
function slipsOf(word: string): string[] {
  const letters = Array.from(word);
  return [...new Set([word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))])];
}

const withSlips = (word: string): typeof searchWords.$inferSelect => ({ word, slips: slipsOf(word) });
const knownWords = [...synonyms.keys()].filter((word) => canBeMistyped(word) && !/\d/.test(word)).map(withSlips);

/** The terms with each unknown word allowed to be one letter off, or nothing if that changes none of them. */
export async function forgiveSlips(db: Database, terms: Term[]): Promise<Term[] | undefined> {
  const slips = terms.flatMap(({ typed, isKnown }) => (isKnown ? [] : slipsOf(typed)));
  if (slips.length === 0) return undefined;
  const listed = await db.select().from(searchWords).where(arrayOverlaps(searchWords.slips, slips));
  const forgiven = terms.map((term) => {
    // A real word is no slip, or "sedan" would bring up every trip from Medan.
    if (term.isKnown || listed.some(({ word }) => word === term.typed)) return term;
    const own = new Set(slipsOf(term.typed));
    const near = [...listed, ...knownWords].filter((other) => other.slips.some((slip) => own.has(slip)));
    const meant = near.flatMap(({ word }) => synonyms.get(word) ?? word);
    return meant.length > 0 ? { ...term, spellings: [...new Set([...meant, ...term.spellings])] } : term;
  });
  return forgiven.some((term, at) => term !== terms[at]) ? forgiven : undefined;
}

export async function learnWords(db: Database, all: string[]): Promise<void> {
  const words = [...new Set(all)].filter(canBeMistyped);
  const learnt = await db.select({ word: searchWords.word }).from(searchWords).where(inArray(searchWords.word, words));
  const old = new Set(learnt.map((row) => row.word));
  // In order, so that two partners who bring the same new words at once do not deadlock.
  const fresh = words.filter((word) => !old.has(word)).sort();
  if (fresh.length > 0) await db.insert(searchWords).values(fresh.map(withSlips)).onConflictDoNothing();
}
