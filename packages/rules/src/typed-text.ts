// Contact lists, chats and right-to-left keyboards put these around what is copied. Joiners belong to the text.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** What its writer can see of a typed or pasted line. */
export function visibleText(typed: string): string {
  return typed.replace(INVISIBLE, '').trim();
}

/** A code or a document's number, without the spaces and dashes that make it easier to read. */
export function bareCode(typed: string): string {
  return visibleText(typed)
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}
