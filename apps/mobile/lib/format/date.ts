import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/lib/i18n';

const dateLocales = { de, en: enGB };

const datePatterns = {
  date: { de: 'dd.MM.yyyy', en: 'd MMM yyyy' },
  longDate: { de: 'd. MMMM yyyy', en: 'd MMMM yyyy' },
  dayMonth: { de: 'd. MMM', en: 'd MMM' },
  monthYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
  month: { de: 'LLLL', en: 'LLLL' },
  shortMonth: { de: 'LLL', en: 'LLL' },
  dateTime: { de: 'dd.MM.yyyy, HH:mm', en: 'd MMM yyyy, HH:mm' },
} satisfies Record<string, Record<Language, string>>;

const berlinDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Berlin',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/**
 * Formats a calendar date (`YYYY-MM-DD`), a month (`YYYY-MM`) or a timestamp. Only a timestamp
 * depends on the device's time zone: unlike `new Date`, `parseISO` reads a date as local time.
 */
export function formatIsoDate(
  isoDate: string,
  style: keyof typeof datePatterns,
  language: Language,
): string {
  return format(parseISO(isoDate), datePatterns[style][language], {
    locale: dateLocales[language],
  });
}

/** Whether `text` is an existing day in the form `YYYY-MM-DD`. */
export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Local noon of `calendarDate`, for a native picker. Some days have no local midnight. */
export function toLocalDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

/** The day on which `date` falls in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** The calendar date in Europe/Berlin at `time`, in milliseconds since the epoch. */
export function getBerlinDate(time: number): string {
  // Hermes has known defects in formatToParts on iOS.
  const [month, day, year] = berlinDateFormat.format(time).split('/');
  return `${year}-${month}-${day}`;
}

export function clampCalendarDate(
  calendarDate: string,
  minimum?: string,
  maximum?: string,
): string {
  if (minimum && calendarDate < minimum) return minimum;
  if (maximum && calendarDate > maximum) return maximum;
  return calendarDate;
}
