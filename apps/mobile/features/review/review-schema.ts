import { z } from 'zod';
import { categories } from '@/features/contracts/categories';
import type { Invoice } from '@/features/invoices/queries';
import { allowBlank, amountSchema, calendarDateSchema, createTextSchema } from '@/lib/forms';

const MAX_PROVIDER_NAME_LENGTH = 120;

/** A draft may have blank fields. `requiredFieldNames` lists those that a submission needs. */
export const reviewSchema = z.object({
  amount_eur: allowBlank(amountSchema),
  // The server collapses whitespace too, and a saved name must compare as equal.
  provider_name: allowBlank(
    createTextSchema(MAX_PROVIDER_NAME_LENGTH).transform((name) => name.replace(/\s+/g, ' ')),
  ),
  service_date: allowBlank(calendarDateSchema),
  category: z.enum(categories).nullable(),
  insured_person_id: allowBlank(z.string()),
});

export type ReviewValues = z.input<typeof reviewSchema>;
export type ReviewFields = z.output<typeof reviewSchema>;
export type ReviewFieldName = keyof ReviewValues;

export const fieldNames = reviewSchema.keyof().options;
export const requiredFieldNames = fieldNames.filter((name) => name !== 'insured_person_id');

/** The other fields are chosen rather than typed, and decide which contracts match. */
export function isTextField(name: ReviewFieldName): boolean {
  return name === 'amount_eur' || name === 'provider_name';
}

export function toReviewValues(
  invoice: Invoice,
  formatAmountInput: (amount: string | null) => string,
): ReviewValues {
  return {
    amount_eur: formatAmountInput(invoice.amount_eur),
    provider_name: invoice.provider_name ?? '',
    service_date: invoice.service_date ?? '',
    category: invoice.category,
    insured_person_id: invoice.insured_person_id ?? '',
  };
}

/** Lists the fields whose value is malformed or differs from the one that the server has. */
export function listUnsavedFields(
  values: Partial<ReviewValues>,
  invoice: Invoice,
): ReviewFieldName[] {
  return fieldNames.filter(
    (name) => reviewSchema.shape[name].safeParse(values[name]).data !== invoice[name],
  );
}
