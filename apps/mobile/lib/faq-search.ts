import type { FaqEntry } from '@sesafar/contract';
import MiniSearch from 'minisearch';

/** A whole question shares some small word with nearly every answer, so matches far below the best are left out. */
const SHARE_OF_BEST_SCORE = 0.2;
const MOST_RESULTS = 8;

/** Searches both languages at once, forgiving a typo or an unfinished word. The best match comes first. */
export function createFaqSearch(entries: readonly FaqEntry[]): (typed: string) => FaqEntry[] {
  const index = new MiniSearch({
    fields: ['question', 'answer'],
    searchOptions: {
      boost: { question: 3 },
      prefix: (word) => word.length > 2,
      fuzzy: (word) => word.length > 4 && 0.2,
    },
  });
  index.addAll(
    entries.map(({ question, answer }, id) => ({
      id,
      question: Object.values(question).join(' '),
      answer: Object.values(answer).join(' '),
    })),
  );

  return (typed) => {
    const matches = index.search(typed).slice(0, MOST_RESULTS);
    const least = (matches[0]?.score ?? 0) * SHARE_OF_BEST_SCORE;
    return matches.filter(({ score }) => score >= least).flatMap(({ id }) => entries[id as number] ?? []);
  };
}
