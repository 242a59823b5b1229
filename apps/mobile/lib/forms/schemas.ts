import { isValidIBAN } from 'ibantools';
import { z } from 'zod';

import {
  isCalendarDate,
  normalizeIban,
  normalizeText,
  parseAmount,
  removeWhitespace,
} from '@/lib/format';

// Each schema takes a field's text and outputs the value for the API. They check only the format;
// the server owns the business rules. Messages are keys of the `validation` namespace.

type TextSchema<Output = string> = z.ZodType<Output, string>;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,:;<>]+@([^\s@.,;<>]+\.)+[^\s@.,;<>]{2,}$/;

const nonEmptyText = z
  .string('required')
  .overwrite(normalizeText)
  .trim()
  .min(1, { error: 'required', abort: true });

/** Trimmed text of 1 to `maxLength` characters. */
export function createTextSchema(maxLength: number): TextSchema {
  return nonEmptyText.refine((text) => Array.from(text).length <= maxLength, 'too_long');
}

/** Outputs null for a blank field, and applies `schema` to any other text. */
export function allowBlank(schema: TextSchema): TextSchema<string | null> {
  return z
    .string()
    .transform((text) => (removeWhitespace(text) === '' ? null : text))
    .pipe(schema.nullable());
}

/** Outputs a decimal string such as "120.00". */
export const amountSchema: TextSchema = nonEmptyText
  .transform(parseAmount)
  .pipe(z.string('invalid_amount'));

export const ibanSchema: TextSchema = nonEmptyText
  .transform(normalizeIban)
  .refine((iban) => isValidIBAN(iban), 'invalid_iban');

// Keyboards add a space after a dot. Before the "@" it stays an error, because joining the words
// of "Abt. leistung@example.org" would give somebody else's address.
function normalizeEmail(text: string): string {
  return text
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(/\s*@.*/, (domainPart) => domainPart.replace(/\s*([@.])\s*/g, '$1'));
}

export const emailSchema: TextSchema = nonEmptyText
  .transform(normalizeEmail)
  .refine(
    (email) => email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email),
    'invalid_email',
  );

export const calendarDateSchema: TextSchema = nonEmptyText.refine(isCalendarDate, 'invalid_date');
