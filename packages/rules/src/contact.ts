import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { asciiDigits, visibleText } from './typed-text';

/**
 * Ten digits from 05 are a Saudi mobile, or a landline in Kalimantan, whose area codes start with 051 to 056. Only
 * their grouping tells them apart.
 */
function withCallingCodes(typed: string): string[] {
  const digits = typed.replace(/[\s().\u2010-\u2015-]/g, '');
  if (!/^05\d{8}$/.test(digits)) return [typed.replace(/[()]/g, '').replace(/^00/, '+')];
  const [saudi, indonesian] = [`+966${digits.slice(1)}`, `+62${digits.slice(1)}`];
  if (!/^05[1-6]/.test(digits) || /^\(?05\d\D/.test(typed)) return [saudi];
  return /^\(\d{4}\)|^\d{4}\D+\d{6}$/.test(typed) ? [indonesian] : [saudi, indonesian];
}

/** Every number, in E.164, that a typed phone can mean. Without a country code it is Indonesian or a Saudi mobile. */
export function readPhones(typed: string): string[] {
  return withCallingCodes(asciiDigits(visibleText(typed))).flatMap((dialled) => {
    const phone = parsePhoneNumberFromString(dialled, { defaultCountry: 'ID', extract: false });
    // Indonesia has service numbers that start with 00, so the library takes "+62 00966…" for one.
    return phone?.isValid() && !phone.ext && !phone.nationalNumber.startsWith('00') ? phone.number : [];
  });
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
