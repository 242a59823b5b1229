import { normalizeDigits, removeWhitespace } from './typed-text';

/** The canonical form of an IBAN, a member number or a code: capitals without whitespace. */
export function normalizeIdentifier(text: string): string {
  return normalizeDigits(removeWhitespace(text)).toUpperCase();
}

/** Also removes separators, and the label that is often copied along with an IBAN. */
export function normalizeIban(text: string): string {
  return normalizeIdentifier(text).replace(/^IBAN:?|[.-]/g, '');
}

/** Groups an IBAN in fours. */
export function formatIban(iban: string): string {
  return normalizeIban(iban).replace(/(.{4})(?=.)/g, '$1 ');
}

/** Shows only the first and the last four characters of an IBAN. */
export function maskIban(iban: string): string {
  const normalizedIban = normalizeIban(iban);
  return `${normalizedIban.slice(0, 4)} •••• ${normalizedIban.slice(-4)}`;
}

// A longer identifier may exceed a line, and then breaks better at a hyphen than within a group.
const MAX_UNBROKEN_LENGTH = 16;

/** Puts a word joiner after each hyphen, because the app's fonts lack the non-breaking hyphen. */
export function preventHyphenBreaks(identifier: string): string {
  if (identifier.length > MAX_UNBROKEN_LENGTH) return identifier;
  return identifier.replaceAll('-', '-\u2060');
}
