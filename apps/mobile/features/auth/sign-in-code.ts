import { normalizeDigits } from '@/lib/format';

export const CODE_LENGTH = 6;

/** Returns the digits typed so far, or the whole code inside a pasted sentence. */
export function extractCode(text: string): string {
  const digitGroups: string[] = normalizeDigits(text).match(/\d+/g) ?? [];
  const code = digitGroups.find((digits) => digits.length === CODE_LENGTH);
  return code ?? digitGroups.join('').slice(0, CODE_LENGTH);
}
