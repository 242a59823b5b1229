/** Removes whitespace of any kind, including the invisible characters that pasted text carries. */
export function removeWhitespace(text: string): string {
  return text.replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g, '');
}

/** The canonical form of an IBAN, a member number or a code: capitals without whitespace. */
export function normalizeIdentifier(text: string): string {
  return removeWhitespace(text).toUpperCase();
}

/** Groups an IBAN in fours. */
export function formatIban(iban: string): string {
  return normalizeIdentifier(iban).replace(/(.{4})(?=.)/g, '$1 ');
}

/** Shows only the first and the last four characters of an IBAN. */
export function maskIban(iban: string): string {
  const normalizedIban = normalizeIdentifier(iban);
  return `${normalizedIban.slice(0, 4)} •••• ${normalizedIban.slice(-4)}`;
}

/** Puts a word joiner after each hyphen, because the app's fonts lack the non-breaking hyphen. */
export function preventHyphenBreaks(identifier: string): string {
  return identifier.replaceAll('-', '-\u2060');
}
