import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToast } from '@/components';
import { useContracts } from '@/features/contracts/queries';
import { isWithInsurer, mayHaveArrived } from '@/features/invoices/invoice-state';
import { useSubmitInvoice, useUpdateInvoice, type Invoice } from '@/features/invoices/queries';
import { useRequestPushPermission } from '@/features/push/use-request-push-permission';
import { useProfile } from '@/features/session/profile';
import { getProblem, isConnectionError } from '@/lib/api/problem';
import { useFormSubmit } from '@/lib/forms';
import { requiredFieldNames } from './review-schema';
import type { ReviewForm } from './use-review-form';

type SubmitPrompt = 'noContract' | 'resend' | 'duplicate' | 'iban' | 'contract' | 'subLimit';

/** What the user has seen and confirmed since pressing Submit. */
interface SubmitAnswers {
  /** The server sends nothing if a later submission may have reached the insurer. */
  seenSubmissionId?: string;
  isResendConfirmed?: boolean;
  isDuplicateConfirmed?: boolean;
  hasIban?: boolean;
  contractId?: string;
  subLimitId?: string | null;
}

export interface SubmitFlow {
  /** The question that must be answered before the invoice is sent. */
  prompt: SubmitPrompt | null;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  startSubmit: () => void;
  answerPrompt: (answer: SubmitAnswers) => void;
  closePrompt: () => void;
}

function findNextPrompt(invoice: Invoice, answers: SubmitAnswers): SubmitPrompt | null {
  if (invoice.matching_contract_ids.length === 0) return 'noContract';
  if (mayHaveArrived(invoice) && !answers.isResendConfirmed) return 'resend';
  if (invoice.duplicate_of && !answers.isDuplicateConfirmed) return 'duplicate';
  if (!answers.hasIban) return 'iban';
  const isPickRefused = answers.contractId && answers.contractId !== invoice.contract_id;
  return invoice.contract_id === null || isPickRefused ? 'contract' : null;
}

/** Saves the form, asks what the server's answer leaves open, and then sends the invoice. */
export function useSubmitFlow(
  invoice: Invoice,
  { form, isSubLimitAnswered }: ReviewForm,
): SubmitFlow {
  const { t } = useTranslation(['review', 'errors']);
  const profile = useProfile();
  const { data: contracts } = useContracts();
  const showToast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const update = useUpdateInvoice(invoice.id);
  const submission = useSubmitInvoice(invoice.id);
  const answers = useRef<SubmitAnswers>({});
  const [prompt, setPrompt] = useState<SubmitPrompt | null>(null);

  function findSubLimitPrompt(saved: Invoice): SubmitPrompt | null {
    const subLimits = contracts?.find(({ id }) => id === saved.contract_id)?.sub_limits ?? [];
    const isAnswered = isSubLimitAnswered(saved) || answers.current.subLimitId !== undefined;
    return subLimits.length > 0 && !isAnswered ? 'subLimit' : null;
  }

  async function sendInvoice(previousSubmissionId: string | undefined): Promise<void> {
    try {
      const result = await submission.mutateAsync({ previous_submission_id: previousSubmissionId });
      if (!isWithInsurer(result)) {
        showToast({ message: t('errors:codes.concurrent_modification'), tone: 'warning' });
      }
    } catch (error) {
      const code = getProblem(error)?.code;
      if (code === 'mail_timeout' || code === 'submission_in_progress') {
        // The send continues. The invoice's state shows that, and a push reports its end.
        requestPushPermission();
      } else if (isConnectionError(error)) {
        showToast({ message: t('replyLost'), tone: 'warning' });
      } else {
        throw error;
      }
    }
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (fields) => {
    const blankNames = requiredFieldNames.filter((name) => fields[name] === null);
    blankNames.forEach((name, index) =>
      form.setError(name, { message: 'required' }, { shouldFocus: index === 0 }),
    );
    if (blankNames.length > 0) return;

    Keyboard.dismiss();
    const saved = await update.mutateAsync({
      ...fields,
      contract_id: answers.current.contractId,
      sub_limit_id: answers.current.subLimitId,
    });
    const nextPrompt = findNextPrompt(saved, answers.current) ?? findSubLimitPrompt(saved);
    setPrompt(nextPrompt);
    if (!nextPrompt) await sendInvoice(answers.current.seenSubmissionId);
  });

  return {
    prompt,
    isSubmitting,
    errorMessage,
    startSubmit() {
      const seenSubmissionId = invoice.latest_submission?.id;
      answers.current = { seenSubmissionId, hasIban: profile.iban !== null };
      void submitForm();
    },
    answerPrompt(answer) {
      answers.current = { ...answers.current, ...answer };
      setPrompt(null);
      void submitForm();
    },
    closePrompt: () => setPrompt(null),
  };
}
