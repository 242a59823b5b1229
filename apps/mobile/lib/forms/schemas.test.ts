import type { z } from 'zod';

import {
  allowBlank,
  amountSchema,
  calendarDateSchema,
  createTextSchema,
  emailSchema,
  ibanSchema,
} from './schemas';

const schemas = {
  amount: amountSchema,
  date: calendarDateSchema,
  email: emailSchema,
  iban: ibanSchema,
  text: createTextSchema(5),
};

function listErrorCodes(schema: z.ZodType, text: string) {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message);
}

test.each([
  ['amount', '1.234,5 €', '1234.50'],
  ['date', '2025-03-01', '2025-03-01'],
  ['email', '\u00a0Lena.Hoffmann @Example.ORG ', 'lena.hoffmann@example.org'],
  ['email', 'info@praxis-müller.de', 'info@praxis-müller.de'],
  ['email', 'mailto:leistung@example.org', 'leistung@example.org'],
  ['email', 'lena.hoffmann@ example. org', 'lena.hoffmann@example.org'],
  ['iban', 'IBAN: DE89-3704-0044-0532-0130-00', 'DE89370400440532013000'],
  ['iban', 'DE۸۹ ３７０４ 0044 0532 0130 00', 'DE89370400440532013000'],
  ['iban', 'de89 3704\u00a00044 0532 0130 00', 'DE89370400440532013000'],
  ['text', '  Çağla ', 'Çağla'],
  ['text', '\u202aJo\u0308rg\u202c', 'Jörg'],
  ['text', '𠮷𠮷𠮷𠮷𠮷', '𠮷𠮷𠮷𠮷𠮷'],
] as const)('the %s schema turns %j into %j', (name, text, expected) => {
  expect(schemas[name].parse(text)).toBe(expected);
});

test.each([
  ['amount', '12,345,6', 'invalid_amount'],
  ['date', '2025-02-30', 'invalid_date'],
  ['email', 'lena@example', 'invalid_email'],
  ['email', 'lena@example.org, tom@example.org', 'invalid_email'],
  ['email', 'an leistung@example.org', 'invalid_email'],
  ['email', 'Abt. leistung@example.org', 'invalid_email'],
  ['iban', 'DE89370400440532013001', 'invalid_iban'],
  ['text', 'abcdef', 'too_long'],
] as const)('the %s schema refuses %j as %s', (name, text, code) => {
  expect(listErrorCodes(schemas[name], text)).toEqual([code]);
});

test.each(Object.entries(schemas))('the %s schema requires a value', (_name, schema) => {
  expect(listErrorCodes(schema, ' \t')).toEqual(['required']);
});

test('an optional field outputs null when it is blank', () => {
  expect(allowBlank(ibanSchema).parse('  ')).toBeNull();
});

test('an optional field is validated once it has text', () => {
  expect(listErrorCodes(allowBlank(ibanSchema), 'DE00')).toEqual(['invalid_iban']);
});
