import { createSearchMatcher } from '@/lib/format';

import type { IconName } from '../base/icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Stays in the results of every search, as "Other insurer" must. */
  pinned?: boolean;
}

/** Keeps the pinned options and those whose label contains every word of `query`. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const matchesSearch = createSearchMatcher(query);
  return options.filter(({ label, pinned = false }) => pinned || matchesSearch(label));
}
