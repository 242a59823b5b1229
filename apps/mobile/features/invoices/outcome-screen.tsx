import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Banner,
  DiscardSheet,
  FormAmountField,
  FormScreen,
  FormTextField,
  navigateBack,
  PageIntro,
  RadioRow,
  RowGroup,
  StackHeader,
  SubmitButton,
  useFormField,
  useToast,
} from '@/components';
import { useFormat } from '@/lib/format';
import { amountSchema, createTextSchema, useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { InvoiceLoader } from './invoice-loader';
import { hasUnknownSubmissionOutcome } from './invoice-state';
import { useRecordOutcome, type Invoice } from './queries';

const MAX_REJECT_REASON_LENGTH = 500;
const outcomes = ['paid', 'approved', 'rejected', 'submitted'] as const;
type Outcome = (typeof outcomes)[number];

const requestSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['paid', 'approved']), reimbursed_eur: amountSchema }),
  z.object({
    status: z.literal('rejected'),
    reject_reason: createTextSchema(MAX_REJECT_REASON_LENGTH),
  }),
  z.object({ status: z.literal('submitted') }),
]);

// The form keeps the text of hidden fields, and the request has only those of the chosen outcome.
const formSchema = z
  .object({ status: z.enum(outcomes), reimbursed_eur: z.string(), reject_reason: z.string() })
  .transform((values): z.input<typeof requestSchema> => values)
  .pipe(requestSchema);

export function OutcomeScreen(): ReactElement {
  const { t } = useTranslation('invoices');
  return (
    <InvoiceLoader title={t('outcome.header')}>
      {(invoice) => <OutcomeForm invoice={invoice} />}
    </InvoiceLoader>
  );
}

function getLikelyOutcome(invoice: Invoice): Outcome {
  if (hasUnknownSubmissionOutcome(invoice)) return 'submitted';
  return invoice.status === 'rejected' ? 'rejected' : 'paid';
}

function OutcomeForm({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'outcome' });
  const { formatAmountInput, formatMoney } = useFormat();
  const showToast = useToast();
  const recordOutcome = useRecordOutcome(invoice.id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      status: getLikelyOutcome(invoice),
      reimbursed_eur: formatAmountInput(invoice.reimbursed_eur),
      reject_reason: invoice.reject_reason ?? '',
    },
  });
  const { value: status, onChange: setStatus } = useFormField(form.control, 'status');
  const { discardPrompt, allowLeave } = useDiscardGuard(form.formState.isDirty);
  const submit = useFormSubmit(form, async (request) => {
    await recordOutcome.mutateAsync(request);
    showToast({ message: t('saved'), tone: 'success' });
    allowLeave();
    navigateBack();
  });
  const summary = [invoice.provider_name, invoice.amount_eur && formatMoney(invoice.amount_eur)];

  return (
    <FormScreen
      header={<StackHeader title={t('header')} />}
      footer={<SubmitButton {...submit} label={t('save')} />}
    >
      <PageIntro title={t('title')} message={summary.filter(Boolean).join(' · ')} />
      <RowGroup>
        {outcomes.map((outcome) => (
          <RadioRow
            key={outcome}
            title={t(`options.${outcome}.title`)}
            subtitle={t(`options.${outcome}.description`)}
            selected={outcome === status}
            onPress={() => setStatus(outcome)}
          />
        ))}
      </RowGroup>
      {(status === 'paid' || status === 'approved') && (
        <FormAmountField control={form.control} name="reimbursed_eur" label={t('amount')} />
      )}
      {status === 'paid' && invoice.images.length > 0 && (
        <Banner tone="info" icon="eye-off-outline" message={t('deletionNotice')} />
      )}
      {status === 'rejected' && (
        <FormTextField multiline control={form.control} name="reject_reason" label={t('reason')} />
      )}
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
