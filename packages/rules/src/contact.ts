import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { visibleText } from './typed-text';

// An Indonesian mobile starts with 08, so ten digits from 05 are a Saudi SIM.
const SAUDI_MOBILE = /^0(?=5([\s-]*\d){8}$)/;

/** Gives E.164. A number with no country code is Indonesian, unless it is a Saudi mobile's. */
export function parsePhone(typed: string): string | undefined {
  const dialled = visibleText(typed.replace(/[()]/g, '')).replace(/^00/, '+').replace(SAUDI_MOBILE, '+966');
  const phone = parsePhoneNumberFromString(dialled, { defaultCountry: 'ID', extract: false });
  // Indonesia has service numbers that start with 00, so the library takes "+62 00966…" for one.
  return phone?.isValid() && !phone.ext && !phone.nationalNumber.startsWith('00') ? phone.number : undefined;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Whether this is the two-letter ISO 3166 code of a country with a calling code. */
export function isCountryCode(code: string): boolean {
  return isSupportedCountry(code);
}

/** A target is where a code or an invitation goes: an e-mail address or a phone number. */
export function targetKind(target: string): 'email' | 'phone' {
  return target.includes('@') ? 'email' : 'phone';
}

/** An umrah visa needs two words in the passport. A one-word name is still valid here. */
export function isOneWordName(name: string): boolean {
  return /^\S+$/.test(name.trim());
}
