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
