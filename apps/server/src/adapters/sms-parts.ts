const BEYOND_DEFAULT_ALPHABET = /[^\n -_a-~]/;
/** The default alphabet writes each of these as two characters. */
const ESCAPED = /[[\\\]^{|}~]/g;

/** What one SMS holds, and what it holds beside the header that joins parts. */
const room = { default: { whole: 160, part: 153 }, ucs2: { whole: 70, part: 67 } };

export function splitSms(text: string): { alphabet: keyof typeof room; parts: string[] } {
  const alphabet = BEYOND_DEFAULT_ALPHABET.test(text) ? 'ucs2' : 'default';
  const { whole, part } = room[alphabet];
  const sizeOf = (piece: string): number => (alphabet === 'ucs2' ? piece : piece.replace(ESCAPED, '..')).length;
  if (sizeOf(text) <= whole) return { alphabet, parts: [text] };

  // Cut between words, so that a link works even on a phone that shows the parts one by one.
  const pieces = text.split(/(?=\s)/).flatMap((word) => (sizeOf(word) > part ? [...word] : word));
  const parts = [];
  let current = '';
  for (const piece of pieces) {
    if (sizeOf(current + piece) > part) {
      parts.push(current);
      current = '';
    }
    current += piece;
  }
  return { alphabet, parts: [...parts, current] };
}
