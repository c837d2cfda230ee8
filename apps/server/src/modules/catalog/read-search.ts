import { cities, type CalendarDate } from '@sesafar/rules';
import { readImpliedFilters, type ImpliedFilters } from './implied-filters';
import type { SortName } from './sorts';
import { categoryWords, cheapWords, fillerWords, synonyms, weakWords } from './synonyms';
import { fold, punctuationIn, wordsIn } from './words';

/** One thing that a search asks for. */
export interface Term {
  typed: string;
  /** The words and phrases that stand for it. */
  spellings: string[];
  /** It is in `synonyms`, so it is neither unfinished nor mistyped. */
  isKnown: boolean;
  /** An offering without it still matches. */
  isOptional: boolean;
}

export interface Search {
  terms: Term[];
  implied: ImpliedFilters;
  /** Unless the caller chooses one. */
  sort: SortName;
}

const MAX_TERMS = 10;
const PHRASE_LENGTHS = [3, 2];
const MIN_LETTERS_TO_COMPLETE = 3;

const STARS = /[*★⭐] ?([1-5])\b|\b([1-5]) ?[*★⭐]/gu;
const YEAR = /^(20|14)\d\d$/;

/** "alsafwah" may be listed as "Al Safwah" or "Al-Safwah". */
function splitsOf(word: string): string[] {
  const letters = Array.from(word);
  if (!/\p{L}/u.test(word)) return [];
  return letters.slice(1).map((_, at) => letters.toSpliced(at + 1, 0, ' ').join(''));
}

function completionsOf(word: string): string[] {
  if (word.length < MIN_LETTERS_TO_COMPLETE) return [];
  return [...synonyms].flatMap(([entry, group]) => (entry.startsWith(word) ? group : []));
}

/** Joins the words that make a known phrase. */
function toPhrases(words: string[]): string[] {
  if (words.length === 0) return [];
  const length = PHRASE_LENGTHS.find((count) => synonyms.has(words.slice(0, count).join(''))) ?? 1;
  return [words.slice(0, length).join(''), ...toPhrases(words.slice(length))];
}

function toTerm(typed: string, at: number, all: string[]): Term {
  const group = synonyms.get(typed);
  const [before, after] = [all[at - 1], all[at + 1]];
  const joined = [before && before + typed, after && typed + after].flatMap((word) =>
    word && /\p{L}/u.test(word) ? word : [],
  );
  const own = group ?? [...splitsOf(typed), ...(after ? [] : completionsOf(typed))];
  return {
    typed,
    spellings: [...new Set([...own, typed, ...joined])],
    isKnown: group !== undefined,
    isOptional: weakWords.has(group?.[0] ?? typed) || YEAR.test(typed),
  };
}

export const ANY_WEIGHT = '';

/** The weights of the words that can match a term. A description also names cities and categories that are not its own. */
export function weightsFor({ typed, isOptional }: Term): string {
  const name = synonyms.get(typed)?.[0];
  if (isOptional || cities.some((city) => city === name)) return 'AB';
  return Object.values(categoryWords).some((word) => word === name) ? 'ABC' : ANY_WEIGHT;
}

export function readSearch(typed: string, today: CalendarDate): Search {
  const { implied, rest } = readImpliedFilters(fold(typed).replace(STARS, ' bintang $1$2 '), today);
  // Punctuation counts only when there is nothing else.
  const words = wordsIn(typed).length > 0 ? toPhrases(wordsIn(rest)) : punctuationIn(typed);
  const terms = words
    .map(toTerm)
    .filter((term) => !fillerWords.has(term.typed) && !cheapWords.has(term.typed))
    .slice(0, MAX_TERMS);
  const [first] = terms;
  if (first && terms.every(({ isOptional }) => isOptional))
    (terms.find(({ spellings }) => spellings.includes('umrah')) ?? first).isOptional = false;
  return { terms, implied, sort: words.some((word) => cheapWords.has(word)) ? 'bestAndCheapest' : 'best' };
}
