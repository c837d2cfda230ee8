import { asciiDigits } from '@sesafar/rules';

const MAX_WORD_LETTERS = 40;

const APOSTROPHES = /['`´‘’ʻʼʾʿ]/g;
const WORDS = new RegExp(`[\\p{L}\\p{N}]{1,${MAX_WORD_LETTERS}}|[\\p{S}%_]`, 'gu');
const PUNCTUATION = /\p{P}/gu;

export function fold(text: string): string {
  return asciiDigits(text).replace(APOSTROPHES, "'").normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
}

/** Letters and digits make words, across an apostrophe ("Ka'bah"). A symbol or an emoji is a word by itself. */
export function wordsIn(text: string): string[] {
  return fold(text).replaceAll("'", '').match(WORDS) ?? [];
}

export function punctuationIn(text: string): string[] {
  return [...new Set(fold(text).match(PUNCTUATION))];
}

export function lexeme(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

export type WeightedTexts = Record<'A' | 'B' | 'C' | 'D', string[]>;

/** A text's words in their order, and then whatever else it can be found by. */
function everyWordIn(text: string): string[] {
  const words = wordsIn(text);
  const parts = (fold(text).match(WORDS) ?? []).filter((part) => !words.includes(part));
  return [...words, ...parts, ...punctuationIn(text)];
}

/** PostgreSQL's own parser would drop the symbols, and depends on the database's locale. */
export function toTsvector(texts: WeightedTexts): string {
  let position = 0;
  return Object.entries(texts)
    .flatMap(([weight, ofWeight]) =>
      ofWeight.flatMap((text) => {
        // The gap keeps a phrase from running on into the next text.
        position++;
        return everyWordIn(text).map((word) => `${lexeme(word)}:${++position}${weight}`);
      }),
    )
    .join(' ');
}
