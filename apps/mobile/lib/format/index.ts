export { parseAmount } from './amount';
export { clampCalendarDate, isCalendarDate, toCalendarDate, toLocalDate } from './date';
export {
  formatIban,
  maskIban,
  normalizeIban,
  normalizeIdentifier,
  preventHyphenBreaks,
} from './identifiers';
export { createSearchMatcher } from './search';
export { normalizeDigits, normalizeText, removeWhitespace } from './typed-text';
export { useFormat } from './use-format';
export { useToday } from './use-today';
