// Contact lists, chats and right-to-left keyboards put these around what is copied. Joiners belong to the text.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Unicode counts the Hangul fillers as letters and the empty Braille cell as a symbol, though each is drawn as a space.
const FILLERS = /[\u115f\u1160\u2800\u3164\uffa0]/g;
// Arabic-Indic, Persian and full-width. In each set, a digit's value is the last four bits of its code.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** What its writer can see of a typed or pasted line. */
export function visibleText(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(FILLERS, ' ').trim();
}

export function looksBlank(typed: string): boolean {
  return !/[^\s\p{Cc}\p{Cf}\p{M}]/u.test(visibleText(typed));
}

/** Turns the digits of other keyboards, and the Arabic decimal and thousands marks, into ASCII. */
export function asciiDigits(typed: string): string {
  return typed
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',');
}

/** A code or a document's number, without the spaces and dashes that make it easier to read. */
export function bareCode(typed: string): string {
  return asciiDigits(visibleText(typed))
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}
