import { formatIban, maskIban, preventHyphenBreaks } from './identifiers';

test('an IBAN is grouped in fours whatever its case and spacing', () => {
  expect(formatIban(' de8937 04\u00a00044053201\u200b3000\n')).toBe('DE89 3704 0044 0532 0130 00');
});

test('a complete last group gets no trailing space', () => {
  expect(formatIban('DE893704')).toBe('DE89 3704');
});

test('a masked IBAN shows only its first and last four characters', () => {
  expect(maskIban('DE89 3704 0044 0532 0130 00')).toBe('DE89 •••• 3000');
});

test('each hyphen of an identifier is joined to the next character', () => {
  expect(preventHyphenBreaks('KV-20-AB')).toBe('KV-\u206020-\u2060AB');
});

test('an identifier that may exceed a line keeps its breaks', () => {
  expect(preventHyphenBreaks('KV-2019-000-4471-9020')).toBe('KV-2019-000-4471-9020');
});
