/** Lowercases and drops accents, so that "sud", "sued" and "Süd" compare as equal. */
function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/** Returns a function that tells whether a text contains every word of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
