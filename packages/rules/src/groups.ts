import { SPOKEN_ALPHABET } from './order-code';
import { asciiDigits, bareCode } from './typed-text';

export const MAX_GROUP_MEMBERS = 100;
export const MAX_GROUPS_A_USER = 10;
export const JOIN_CODE_LENGTH = 8;

const JOIN_CODE = new RegExp(`^[${SPOKEN_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);

/** Reads "7k4m-92qd" or "7K4M 92QD" as 7K4M92QD. */
export function parseJoinCode(typed: string): string | undefined {
  return JOIN_CODE.exec(bareCode(typed))?.[0];
}

export function formatJoinCode(code: string): string {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)}-${code.slice(JOIN_CODE_LENGTH / 2)}`;
}

/** Reads "16.30", "16:30", "1630", "4:30 pm" or "16" as HH:mm. */
export function parseClockTime(typed: string): string | undefined {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})(?:[.:, ]?([0-5]\d))?\s*(?:([ap])m)?$/i.exec(asciiDigits(typed).trim()) ?? [];
  if (hours === undefined || Number(hours) > (half ? 12 : 23)) return undefined;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
