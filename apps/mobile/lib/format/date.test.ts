import { pinTimeZone } from '@/tests/time-zone';

import {
  clampCalendarDate,
  formatIsoDate,
  getBerlinDate,
  isCalendarDate,
  toCalendarDate,
  toLocalDate,
} from './date';

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  pinTimeZone(timeZone);

  test('a calendar date is displayed as the same day', () => {
    expect(formatIsoDate('2025-03-01', 'date', 'de')).toBe('01.03.2025');
  });

  test('every day of a year survives the conversion for the date picker and back', () => {
    const dates = Array.from({ length: 365 }, (_, index) =>
      new Date(Date.UTC(2025, 0, 1 + index)).toISOString().slice(0, 10),
    );

    expect(dates.map((date) => toCalendarDate(toLocalDate(date)))).toEqual(dates);
  });
});

describe('on a device in Los Angeles', () => {
  pinTimeZone('America/Los_Angeles');

  test('a timestamp is displayed in local time', () => {
    expect(formatIsoDate('2027-01-04T06:30:00Z', 'dateTime', 'en')).toBe('3 Jan 2027, 22:30');
  });
});

test.each([
  ['2027-01-08T22:59:00Z', '2027-01-08'],
  ['2027-01-08T23:30:00Z', '2027-01-09'],
  ['2027-07-08T22:30:00Z', '2027-07-09'],
])('at %s the date in Berlin is %s', (timestamp, expected) => {
  expect(getBerlinDate(Date.parse(timestamp))).toBe(expected);
});

test.each([
  ['longDate', '2. Dezember 2026', '2 December 2026'],
  ['dayMonth', '2. Dez.', '2 Dec'],
  ['monthYear', 'Dezember 2026', 'December 2026'],
  ['month', 'Dezember', 'December'],
  ['shortMonth', 'Dez', 'Dec'],
] as const)('the %s style reads %s and %s', (style, german, english) => {
  expect(formatIsoDate('2026-12-02', style, 'de')).toBe(german);
  expect(formatIsoDate('2026-12-02', style, 'en')).toBe(english);
});

test('a leap day is a calendar date', () => {
  expect(isCalendarDate('2024-02-29')).toBe(true);
});

test.each(['2025-02-29', '2025-13-01', '2025-3-1', '01.03.2025', '2025-03-01T00:00:00Z'])(
  '%s is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test.each([
  ['2024-12-31', '2025-01-01'],
  ['2025-06-15', '2025-06-15'],
  ['2026-01-01', '2025-12-31'],
])('%s is clamped to %s within 2025', (date, expected) => {
  expect(clampCalendarDate(date, '2025-01-01', '2025-12-31')).toBe(expected);
});
