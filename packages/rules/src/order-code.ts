/** Leaves out what is misread or misheard: 0 and O, 1, I and L, U and V. */
export const SPOKEN_ALPHABET = '23456789ABCDEFGHJKMNPQRSTWXYZ';
export const ORDER_CODE_LENGTH = 8;

export function formatOrderCode(letters: string): string {
  return `SF-${letters.slice(0, 4)}-${letters.slice(4)}`;
}

const TYPED_CODE = new RegExp(`^(?:SF)?([${SPOKEN_ALPHABET}]{${ORDER_CODE_LENGTH}})$`);

/** Reads "sf 7k4m 92qd" or "7K4M92QD" as SF-7K4M-92QD. */
export function parseOrderCode(typed: string): string | undefined {
  const letters = TYPED_CODE.exec(typed.toUpperCase().replace(/[\s-]/g, ''))?.[1];
  return letters && formatOrderCode(letters);
}
