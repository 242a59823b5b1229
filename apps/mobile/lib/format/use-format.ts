import { useLanguage, type Language } from '@/lib/i18n';

import { formatAmountInput, formatMoney, formatPercent, formatShortMoney } from './amount';
import { formatIsoDate } from './date';

/** Amounts are the API's decimal strings; dates are calendar dates or timestamps. */
interface Formatters {
  /** 2.140,00 € or €2,140.00 */
  formatMoney: (amount: string) => string;
  /** 3.000 € or €3,000; cents appear unless they are zero. */
  formatShortMoney: (amount: string) => string;
  /** 120,00 or 120.00, as the value of an amount field; empty for no amount. */
  formatAmountInput: (amount: string | null | undefined) => string;
  /** 29 % or 29%, from 0.29 */
  formatPercent: (fraction: number) => string;
  /** 28.02.2027 or 28 Feb 2027 */
  formatDate: (isoDate: string) => string;
  /** 2. Dezember 2026 or 2 December 2026 */
  formatLongDate: (isoDate: string) => string;
  /** 4. Jan. or 4 Jan */
  formatDayMonth: (isoDate: string) => string;
  /** Januar 2027 or January 2027 */
  formatMonthYear: (isoDate: string) => string;
  /** Januar or January */
  formatMonth: (isoDate: string) => string;
  /** Okt or Oct */
  formatShortMonth: (isoDate: string) => string;
  /** 04.01.2027, 14:30 or 4 Jan 2027, 14:30 */
  formatDateTime: (timestamp: string) => string;
}

function createFormatters(language: Language): Formatters {
  return {
    formatMoney: (amount) => formatMoney(amount, language),
    formatShortMoney: (amount) => formatShortMoney(amount, language),
    formatAmountInput: (amount) => formatAmountInput(amount, language),
    formatPercent: (fraction) => formatPercent(fraction, language),
    formatDate: (isoDate) => formatIsoDate(isoDate, 'date', language),
    formatLongDate: (isoDate) => formatIsoDate(isoDate, 'longDate', language),
    formatDayMonth: (isoDate) => formatIsoDate(isoDate, 'dayMonth', language),
    formatMonthYear: (isoDate) => formatIsoDate(isoDate, 'monthYear', language),
    formatMonth: (isoDate) => formatIsoDate(isoDate, 'month', language),
    formatShortMonth: (isoDate) => formatIsoDate(isoDate, 'shortMonth', language),
    formatDateTime: (timestamp) => formatIsoDate(timestamp, 'dateTime', language),
  };
}

const formattersByLanguage = { de: createFormatters('de'), en: createFormatters('en') };

/** Returns the formatters of the active language. */
export function useFormat(): Formatters {
  return formattersByLanguage[useLanguage()];
}
