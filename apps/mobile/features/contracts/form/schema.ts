import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  calendarDateSchema,
  createTextSchema,
  emailSchema,
} from '@/lib/forms';
import { categories } from '../categories';
import type { Contract } from '../queries';

const percentSchema = z
  .string()
  .trim()
  .regex(/^\d{1,3}\s*%?$/, 'percent_out_of_range')
  .transform((text) => parseInt(text, 10));

export const contractSchema = z.object({
  type: z.enum(categories),
  insured_person_id: allowBlank(z.string()),
  insurer_name: createTextSchema(120),
  policy_no: createTextSchema(40),
  insurer_claims_email: emailSchema,
  start_date: calendarDateSchema,
  budget_cap_eur: allowBlank(amountSchema),
  reimbursement_percent: percentSchema,
  window_months: z.number(),
  window_mode: z.enum(['start_date', 'calendar_year']),
  end_date: allowBlank(calendarDateSchema),
  sub_limits: z.array(
    z.object({ id: z.string(), name: createTextSchema(60), cap_eur: amountSchema }),
  ),
});

type ContractFormValues = z.input<typeof contractSchema>;
type ContractFields = z.output<typeof contractSchema>;
export type ContractFormControl = Control<ContractFormValues, unknown, ContractFields>;

const newContractFields: ContractFields = {
  type: 'outpatient',
  insured_person_id: null,
  insurer_name: '',
  policy_no: '',
  insurer_claims_email: '',
  start_date: '',
  budget_cap_eur: '3000.00',
  reimbursement_percent: 100,
  window_months: 24,
  window_mode: 'start_date',
  end_date: null,
  sub_limits: [],
};

/** Returns the form's values for `contract`, or the defaults of a new contract without one. */
export function buildFormValues(
  contract: Contract | undefined,
  formatAmountInput: (amount: string | null) => string,
): ContractFormValues {
  const fields: ContractFields = contract ?? newContractFields;
  return {
    type: fields.type,
    insured_person_id: fields.insured_person_id ?? '',
    insurer_name: fields.insurer_name,
    policy_no: fields.policy_no,
    insurer_claims_email: fields.insurer_claims_email,
    start_date: fields.start_date,
    budget_cap_eur: formatAmountInput(fields.budget_cap_eur),
    reimbursement_percent: String(fields.reimbursement_percent),
    window_months: fields.window_months,
    window_mode: fields.window_mode,
    end_date: fields.end_date ?? '',
    sub_limits: fields.sub_limits.map((subLimit) => ({
      ...subLimit,
      cap_eur: formatAmountInput(subLimit.cap_eur),
    })),
  };
}
