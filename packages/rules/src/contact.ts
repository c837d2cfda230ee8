import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Gives E.164. A number with no country code is Indonesian. */
export function parsePhone(typed: string): string | undefined {
  // Contact lists wrap a copied number in invisible direction marks.
  const visible = typed.replace(/[\u200e\u200f\u202a-\u202e()]/g, '').trim();
  const phone = parsePhoneNumberFromString(visible, { defaultCountry: 'ID', extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** A target is where a code or an invitation goes: an e-mail address or a phone number. */
export function targetKind(target: string): 'email' | 'phone' {
  return target.includes('@') ? 'email' : 'phone';
}

/** An umrah visa needs two words in the passport. A one-word name is still valid here. */
export function isOneWordName(name: string): boolean {
  return /^\S+$/.test(name.trim());
}
