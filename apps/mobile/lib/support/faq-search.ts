import type { FaqEntry } from '@sesafar/contract';
import { asciiDigits } from '@sesafar/rules';
import MiniSearch from 'minisearch';

/** A whole question shares some word with nearly every answer, so matches far below the best are left out. */
const SHARE_OF_BEST_SCORE = 0.1;
const MOST_RESULTS = 8;

const FILLER = /^(apa(kah)?|bisa(kah)?|bagaimana|cara|saya|yang|untuk|dan|di|ke|a|the|i|my|is|do|to|can|how|what)$/;
const INDONESIAN_PREFIX = /^([mp]e(ng|[mnr])?|[bt]er|di)(?=.{4})/;

/** An Indonesian root hides behind its prefix, so "dibayar" and "pembayaran" are also kept without one. */
function formsOf(term: string): string[] {
  const word = asciiDigits(term).toLowerCase();
  return FILLER.test(word) ? [] : [...new Set([word, word.replace(INDONESIAN_PREFIX, '')])];
}

/** Searches both languages at once, forgiving a typo or an unfinished word. The best match comes first. */
export function createFaqSearch(entries: readonly FaqEntry[]): (typed: string) => FaqEntry[] {
  const index = new MiniSearch({
    fields: ['question', 'answer'],
    processTerm: formsOf,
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
