import type { Language } from '@/lib/i18n';
import { normalizeDigits, normalizeText } from './typed-text';

const numberLocales: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

// Cents have one or two digits and a thousands group has three, so the text alone tells which
// separator is which, whatever the language of the keypad.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Parses typed euros into the API's decimal string ("1234.56"), or null if `text` is no amount. */
export function parseAmount(text: string): string | null {
  const number = normalizeDigits(normalizeText(text))
    .replace(ARABIC_DECIMAL_SEPARATOR, ',')
    .replace(/^\s*(€|euro?)|(€|euro?)\s*$/i, '')
    .replace(/\s*([.,])\s*/g, '$1')
    .trim()
    .replace(/[.,][-–—]{1,2}$/, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match || !/\d/.test(number)) return null;

  const [, groupedEuros = '', cents = ''] = match;
  const euros = groupedEuros.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return `${euros}.${cents.padEnd(2, '0')}`;
}

// Constructing a formatter is slow on Hermes, and a list formats an amount in every row.
const currencyFormats = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(language: Language, fractionDigits: number): Intl.NumberFormat {
  const key = `${language}:${fractionDigits}`;
  const format =
    currencyFormats.get(key) ??
    new Intl.NumberFormat(numberLocales[language], {
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  currencyFormats.set(key, format);
  return format;
}

/** Formats a decimal string. A float holds the ten digits of an API amount without loss. */
export function formatMoney(amount: string, language: Language): string {
  return getCurrencyFormat(language, 2).format(Number(amount));
}

/** Like `formatMoney`, but leaves out cents that are zero. */
export function formatShortMoney(amount: string, language: Language): string {
  const value = Number(amount);
  return getCurrencyFormat(language, Number.isInteger(value) ? 0 : 2).format(value);
}

/** The text with which an amount field shows a decimal string. */
export function formatAmountInput(amount: string | null | undefined, language: Language): string {
  return (amount ?? '').replace('.', language === 'de' ? ',' : '.');
}

/** Formats a fraction (0.29) as a whole percentage. */
export function formatPercent(fraction: number, language: Language): string {
  return fraction.toLocaleString(numberLocales[language], { style: 'percent' });
}
