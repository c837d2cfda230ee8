/** What keyboards and transliterations put in Ma'ruf. */
export const APOSTROPHES = "'’‘ʼʻ`´";
const ANY_APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, 'g');

/** A name as it is compared and searched: without case, accents, apostrophes or punctuation. */
export function foldName(name: string): string {
  return name
    .replace(ANY_APOSTROPHE, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

/** Manifests are typed in capitals: "MUHAMMAD MA’RUF" becomes "Muhammad Ma'ruf". Any other case is left as it is. */
export function tidyName(typed: string): string {
  const name = typed.normalize().replace(ANY_APOSTROPHE, "'");
  if (!/^\p{Lu}[\p{Lu} '.,-]*$/u.test(name)) return name;
  return name.toLowerCase().replace(/(^|[ .,-])'?\p{L}/gu, (start) => start.toUpperCase());
}

const SHORT_NAME_WORDS = 2;
const SHORT_NAME_LETTERS = 24;

/** A title, an initial or a company's legal form: "Hj.", "M.", "PT". */
const PREFIX = /^(\p{L}{1,4}\.|\p{L}|hj|haji|hajj?ah|kh|ust(ad)?z?(ah)?|dr[as]?|ir|prof|bapak|pak|i?bu|pt|cv)$/iu;

/** Where the name itself starts. */
const afterPrefixes = (words: string[]): number =>
  Math.max(
    words.findIndex((word) => !PREFIX.test(word)),
    0,
  );

/** Degrees follow a comma, and are left out. */
function split(name: string): [prefixes: string[], words: string[]] {
  const words = name.replace(/(.),.*/, '$1').match(/[^\s.]+\.?/g) ?? [];
  const start = afterPrefixes(words);
  return [words.slice(0, start), words.slice(start)];
}

const initialOf = ([letter = '']: string): string => letter.toUpperCase();

/** "Hj. Siti" of "Hj. Siti Aminah" */
export function firstName(name: string): string {
  const [prefixes, words] = split(name);
  return [...prefixes, ...words.slice(0, 1)].join(' ');
}

/** Anyone can read a review, so "Siti Nur Aminah" signs it as "Siti A." */
export function publicSignature(name: string): string {
  const last = split(name)[1].slice(1).at(-1);
  return last ? `${firstName(name)} ${initialOf(last)}.` : firstName(name);
}

/** "CZ" of "PT Cahaya Zaitun Wisata" */
export function initialsOf(name: string): string {
  return split(name)[1].slice(0, 2).map(initialOf).join('');
}

/** An umrah visa needs two words in the passport. A one-word name is still valid here. */
export function isOneWordName(name: string): boolean {
  return /^\S+$/.test(name.trim());
}

/** The start of a name, for a message to someone who did not ask for it. It cannot hold a link, a number or a sentence. */
export function shortName(name: string): string {
  const words = name
    .replace(/[‘’]/g, "'")
    .split(' ')
    .filter((word) => /^[\p{L}\p{M}'-]+\.?$/u.test(word));
  const from = Math.max(afterPrefixes(words) - 1, 0);
  return [...words.slice(from, from + SHORT_NAME_WORDS).join(' ')].slice(0, SHORT_NAME_LETTERS).join('');
}
