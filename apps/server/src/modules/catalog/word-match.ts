import { sql, type SQL } from 'drizzle-orm';
import { ANY_WEIGHT, weightsFor, type Term } from './read-search';
import { allOf } from './slots-asked';
import { lexeme } from './words';

/** SQL about a listing and its row of `offering_words`: whether it is a match, and by how much it misses being a perfect one. */
export interface WordMatch {
  isFound: SQL;
  miss: SQL;
}

/** A word may be one that is still being typed. A number is not: "9" should not find 90 days. */
const MAY_BE_UNFINISHED = /\p{L}.|.\p{L}/u;

/** A `tsquery` for a term among the words of these weights. */
function toTsquery({ typed, spellings }: Term, weights: string, asPrefix: boolean): string {
  const weighted = (word: string): string => lexeme(word) + (weights && `:${weights}`);
  const written = new Set(spellings.flatMap((spelling) => [spelling, spelling.replaceAll(' ', '')]));
  const phrases = [...written].map((phrase) => phrase.split(' ').map(weighted).join(' <-> '));
  const prefix = asPrefix && MAY_BE_UNFINISHED.test(typed) ? [`${lexeme(typed)}:*${weights}`] : [];
  // PostgreSQL tries the last alternative first.
  return `(${[...prefix, ...phrases].reverse().join(' | ')})`;
}

const anywhere = (term: Term): string => toTsquery(term, weightsFor(term), true);
const has = (tsquery: string): SQL => sql`words @@ ${tsquery}::tsquery`;
// If the planner can see a common word, it reads every row in place of the index, at several times the cost.
const hasByIndex = (tsquery: string): SQL => sql`words @@ (select ${tsquery}::tsquery)`;
const hasAsMain = (tsquery: string): SQL => sql`main_words @@ ${tsquery}::tsquery`;
const sumOf = (parts: SQL[]): SQL => sql`(${sql.join(parts, sql` + `)})`;

function missOf(term: Term): SQL {
  const isIn = (weight: string): SQL => hasAsMain(toTsquery(term, weight, !term.isKnown));
  return term.isOptional
    ? sql`case when ${isIn('A')} then 0 when ${isIn('BC')} then 1 else 2 end`
    : sql`case when ${isIn('A')} then 0 when ${isIn('B')} then 3 when ${isIn('C')} then 6 else 12 end`;
}

export function matchingAll(terms: Term[]): WordMatch {
  const required = terms.filter(({ isOptional }) => !isOptional);
  // A city or a category is in much of the catalog, so an index would spare few rows. It has to be a main word.
  const main = required.filter((term) => weightsFor(term) !== ANY_WEIGHT).map(anywhere);
  const others = required.filter((term) => weightsFor(term) === ANY_WEIGHT).map(anywhere);
  return {
    isFound: allOf(...main.map(hasAsMain), others.length > 0 ? hasByIndex(others.join(' & ')) : undefined),
    miss: sumOf(terms.map(missOf)),
  };
}

/** Its `miss` counts the terms that an offering lacks, and an optional one for less. */
export function matchingAny(terms: Term[]): WordMatch {
  return {
    isFound: hasByIndex(terms.map(anywhere).join(' | ')),
    miss: sumOf(
      terms.map((term) => sql`case when ${has(anywhere(term))} then 0 else ${term.isOptional ? 1 : 2}::integer end`),
    ),
  };
}
