import type { IconName } from '../base/icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Stays in the results of every search, as "Other insurer" must. */
  pinned?: boolean;
}

/** Lowercases and drops accents, so that "sud", "sued" and "Süd" compare as equal. */
function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/** Keeps the pinned options and those whose label contains every word of `query`. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return options.filter(({ label, pinned = false }) => {
    const normalizedLabel = normalizeSearchText(label);
    return pinned || words.every((word) => normalizedLabel.includes(word));
  });
}
