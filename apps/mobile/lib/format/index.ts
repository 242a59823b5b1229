export { parseAmount } from './amount';
export { clampCalendarDate, isCalendarDate, toCalendarDate, toLocalDate } from './date';
export {
  formatIban,
  maskIban,
  normalizeIdentifier,
  preventHyphenBreaks,
  removeWhitespace,
} from './identifiers';
export { createSearchMatcher } from './search';
export { useFormat } from './use-format';
export { useToday } from './use-today';
