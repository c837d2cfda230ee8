import { bareCode } from './typed-text';

/** Leaves out what is misread or misheard: 0 and O, 1, I and L, U and V. */
export const SPOKEN_ALPHABET = '23456789ABCDEFGHJKMNPQRSTWXYZ';
export const ORDER_CODE_LENGTH = 8;

export function formatOrderCode(letters: string): string {
  return `SF-${letters.slice(0, 4)}-${letters.slice(4)}`;
}

const TYPED_CODE = new RegExp(`^(?:SF)?([${SPOKEN_ALPHABET}]{${ORDER_CODE_LENGTH}})$`);

/** Reads "sf 7k4m 92qd" or "7K4M92QD" as SF-7K4M-92QD. */
export function parseOrderCode(typed: string): string | undefined {
  const letters = TYPED_CODE.exec(bareCode(typed))?.[1];
  return letters && formatOrderCode(letters);
}

const START_OF_CODE = new RegExp(`^(?:SF)?([${SPOKEN_ALPHABET}]{0,${ORDER_CODE_LENGTH}})$`);

/** The first and the last code that start as "sf 7k4" does. */
export function orderCodesStarting(typed: string): [first: string, last: string] | undefined {
  const letters = START_OF_CODE.exec(bareCode(typed))?.[1];
  if (letters === undefined) return undefined;
  const filledWith = (letter: string): string => formatOrderCode(letters.padEnd(ORDER_CODE_LENGTH, letter));
  return [filledWith(SPOKEN_ALPHABET.slice(0, 1)), filledWith(SPOKEN_ALPHABET.slice(-1))];
}
