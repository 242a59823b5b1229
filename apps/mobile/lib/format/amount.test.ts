import {
  formatAmountInput,
  formatMoney,
  formatPercent,
  formatShortMoney,
  parseAmount,
} from './amount';

/** Decimal strings of up to eight euro digits, from a Lehmer generator. */
function generateAmounts(seed: number, count: number) {
  let state = seed;
  const getNextInteger = (limit: number) => (state = (state * 48271) % 2147483647) % limit;
  return Array.from({ length: count }, () => {
    const euros = getNextInteger(10 ** (1 + getNextInteger(8)));
    const cents = getNextInteger(3) === 0 ? 0 : getNextInteger(100);
    return `${euros}.${String(cents).padStart(2, '0')}`;
  });
}

test.each([
  ['14,99', '14.99'],
  ['14.99', '14.99'],
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['3.000', '3000.00'],
  ['3,000', '3000.00'],
  ['120,-', '120.00'],
  ['1.200,– €', '1200.00'],
  ['120 €', '120.00'],
  ['€120', '120.00'],
  ['120 EUR', '120.00'],
  ['120,', '120.00'],
  ['12,5', '12.50'],
  [',5', '0.50'],
  ['007', '7.00'],
  ['0', '0.00'],
  ['12, 50', '12.50'],
  ['EUR 120', '120.00'],
  ['1’234.50', '1234.50'],
  ['\u202d120,00\u202c', '120.00'],
  ['١٢٠٫٥٠', '120.50'],
  ['\t1\u202f234,56\u00a0€ ', '1234.56'],
])('%j is parsed as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  '',
  ',',
  '€',
  ',-',
  'abc',
  '-5',
  '1e3',
  '0,123',
  '1234,567',
  '1.23.4',
  '1,234,56',
  '1.234,567',
  '12€50',
  '12 50',
])('%j is not an amount', (text) => {
  expect(parseAmount(text)).toBeNull();
});

describe.each(['de', 'en'] as const)('in %s', (language) => {
  test.each([formatMoney, formatShortMoney, formatAmountInput])(
    'parsing the output of %p returns the original amount',
    (formatAmount) => {
      const amounts = generateAmounts(20270109, 2000);

      expect(amounts.map((amount) => parseAmount(formatAmount(amount, language)))).toEqual(amounts);
    },
  );
});

test.each([
  ['de', '2.140,00\u00a0€'],
  ['en', '€2,140.00'],
] as const)('money follows the conventions of %s', (language, expected) => {
  expect(formatMoney('2140.00', language)).toBe(expected);
});

test.each([
  ['3000.00', '€3,000'],
  ['3000.50', '€3,000.50'],
])('the short form of %s is %s', (amount, expected) => {
  expect(formatShortMoney(amount, 'en')).toBe(expected);
});

test('a missing amount gives an empty field', () => {
  expect(formatAmountInput(null, 'de')).toBe('');
});

test('a fraction is rounded to a whole percentage', () => {
  expect(formatPercent(860 / 3000, 'de')).toBe('29\u00a0%');
});
