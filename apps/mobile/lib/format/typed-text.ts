// Soft hyphens, zero-width spaces and direction marks, which arrive unseen with pasted text.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Arabic-Indic, Persian and full-width digits. The last four bits of each code are its value.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Composes accents and removes invisible characters, as the server does. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '');
}

/** Removes whitespace of any kind, zero-width joiners included. */
export function removeWhitespace(text: string): string {
  return normalizeText(text).replace(/[\s\u200c\u200d]/g, '');
}

/** Converts the digits of other scripts, which a number pad types in some languages. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
