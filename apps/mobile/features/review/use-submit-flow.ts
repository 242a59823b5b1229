import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToast } from '@/components';
import { useContracts } from '@/features/contracts/queries';
import { isSubmitted, hasUnknownSubmissionOutcome } from '@/features/invoices/invoice-state';
import { useSubmitInvoice, useUpdateInvoice, type Invoice } from '@/features/invoices/queries';
import { useRequestPushPermission } from '@/features/push/use-request-push-permission';
import { useProfile } from '@/features/session/profile';
import { getProblem, isConnectionError } from '@/lib/api/problem';
import { useFormSubmit } from '@/lib/forms';
import { requiredFieldNames } from './review-schema';
import type { ReviewForm } from './use-review-form';

type SubmitPrompt =
  'person' | 'noContract' | 'resend' | 'duplicate' | 'iban' | 'contract' | 'subLimit';

/** What the user has seen and confirmed since pressing Submit. */
interface SubmitAnswers {
  /** The server sends nothing if a later submission may have reached the insurer. */
  previousSubmissionId?: string;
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
  answerPersonPrompt: (personId: string) => void;
  closePrompt: () => void;
}

function findNextPrompt(invoice: Invoice, answers: SubmitAnswers): SubmitPrompt | null {
  if (invoice.matching_contract_ids.length === 0) return 'noContract';
  if (hasUnknownSubmissionOutcome(invoice) && !answers.isResendConfirmed) return 'resend';
  if (invoice.duplicate_of && !answers.isDuplicateConfirmed) return 'duplicate';
  if (!answers.hasIban) return 'iban';
  const isPickRefused = answers.contractId && answers.contractId !== invoice.contract_id;
  return invoice.contract_id === null || isPickRefused ? 'contract' : null;
}

/** Saves the form, asks what the server's answer leaves open, and then sends the invoice. */
export function useSubmitFlow(
  invoice: Invoice,
  { form, choosePerson, isPersonChosen, isSubLimitAnswered }: ReviewForm,
): SubmitFlow {
  const { t } = useTranslation(['review', 'errors']);
  const profile = useProfile();
  const { data: contracts } = useContracts();
  const showToast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const updateMutation = useUpdateInvoice(invoice.id);
  const submitMutation = useSubmitInvoice(invoice.id);
  const answers = useRef<SubmitAnswers>({});
  const [prompt, setPrompt] = useState<SubmitPrompt | null>(null);

  // The extraction does not read the treated person, so a child's invoice starts as the holder's.
  function findPersonPrompt({ category }: Invoice): SubmitPrompt | null {
    const hasFamilyContract = contracts?.some(
      ({ type, insured_person_id }) => type === category && insured_person_id !== null,
    );
    return hasFamilyContract && !isPersonChosen() ? 'person' : null;
  }

  function findSubLimitPrompt(saved: Invoice): SubmitPrompt | null {
    const subLimits = contracts?.find(({ id }) => id === saved.contract_id)?.sub_limits ?? [];
    const isAnswered = isSubLimitAnswered(saved) || answers.current.subLimitId !== undefined;
    return subLimits.length > 0 && !isAnswered ? 'subLimit' : null;
  }

  async function submitInvoice(previousSubmissionId: string | undefined): Promise<void> {
    try {
      const result = await submitMutation.mutateAsync({
        previous_submission_id: previousSubmissionId,
      });
      if (!isSubmitted(result)) {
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
    const saved = await updateMutation.mutateAsync({
      ...fields,
      contract_id: answers.current.contractId,
      sub_limit_id: answers.current.subLimitId,
    });
    const nextPrompt =
      findPersonPrompt(saved) ??
      findNextPrompt(saved, answers.current) ??
      findSubLimitPrompt(saved);
    setPrompt(nextPrompt);
    if (!nextPrompt) await submitInvoice(answers.current.previousSubmissionId);
  });

  function answerPrompt(answer: SubmitAnswers): void {
    answers.current = { ...answers.current, ...answer };
    setPrompt(null);
    void submitForm();
  }

  return {
    prompt,
    isSubmitting,
    errorMessage,
    startSubmit() {
      const previousSubmissionId = invoice.latest_submission?.id;
      answers.current = { previousSubmissionId, hasIban: profile.iban !== null };
      void submitForm();
    },
    answerPrompt,
    answerPersonPrompt(personId) {
      choosePerson(personId);
      answerPrompt({});
    },
    closePrompt: () => setPrompt(null),
  };
}
