import { asciiDigits } from '@sesafar/rules';

const MAX_WORD_LETTERS = 40;
const MAX_SEARCH_WORDS = 10;
// Shorter words are one letter away from too many others.
const MIN_LETTERS_TO_MISTYPE = 4;

const APOSTROPHES = /['`´‘’ʻʼʾʿ]/g;
const WORDS = new RegExp(`[\\p{L}\\p{N}]{1,${MAX_WORD_LETTERS}}|[\\p{S}%_]`, 'gu');
const PUNCTUATION = /\p{P}/gu;

/** Words that are written in several ways, in Indonesian and English. */
export const spellings: readonly (readonly string[])[] = [
  ['umrah', 'umroh', 'umra', 'omra'],
  ['makkah', 'mekah', 'mekkah', 'makah', 'mecca', 'mekka'],
  ['madinah', 'medinah', 'medina', 'madina'],
  ['jeddah', 'jedah', 'jiddah', 'jidah'],
  ['thaif', 'taif', 'thoif'],
  ['ramadan', 'ramadhan', 'romadhon', 'ramadlan'],
  ['syawal', 'syawwal', 'shawwal', 'sawal'],
  ['kabah', 'kaabah', 'kaaba', 'kakbah'],
  ['raudhah', 'raudah', 'rawdah', 'roudhoh', 'raudhoh'],
  ['ihram', 'ihrom'],
  ['tawaf', 'thawaf', 'towaf', 'thowaf'],
  ['ziarah', 'ziaroh', 'ziyarah', 'ziyarat'],
  ['mutawif', 'muthawif', 'muthawwif', 'mutawwif', 'muthowif', 'mutowif'],
  ['kurma', 'korma'],
  ['bus', 'bis'],
];

function fold(text: string): string {
  return asciiDigits(text).replace(APOSTROPHES, "'").normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
}

/** Letters and digits make words, across an apostrophe ("Ka'bah"). A symbol or an emoji is a word by itself. */
function wordsIn(folded: string): string[] {
  return folded.replaceAll("'", '').match(WORDS) ?? [];
}

/** Everything that a text can be found by. */
export function wordsToIndex(text: string): string[] {
  const folded = fold(text);
  return [...new Set([...wordsIn(folded), ...(folded.match(WORDS) ?? []), ...(folded.match(PUNCTUATION) ?? [])])];
}

/** What a typed search asks for. Punctuation counts only when there is nothing else. */
export function wordsToFind(typed: string): string[] {
  const folded = fold(typed);
  const words = wordsIn(folded);
  return [...new Set(words.length > 0 ? words : folded.match(PUNCTUATION))].slice(0, MAX_SEARCH_WORDS);
}

export function canBeMistyped(word: string): boolean {
  return (word.match(/\p{L}/gu) ?? []).length >= MIN_LETTERS_TO_MISTYPE;
}

/** Two words share a slip when a wrong, missing, extra or misplaced letter is all that parts them. */
export function slipsOf(word: string): string[] {
  const letters = Array.from(word);
  return [...new Set([word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))])];
}
