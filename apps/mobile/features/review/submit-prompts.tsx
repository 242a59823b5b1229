import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { usePersonOptions } from '@/features/insured-persons/insured-person-field';
import type { Invoice } from '@/features/invoices/queries';
import { IbanSheet } from '@/features/profile/iban-sheet';
import { preventHyphenBreaks } from '@/lib/format';
import { ChoiceSheet } from './choice-sheet';
import { ContractPickerSheet } from './contract-picker-sheet';
import { useSubLimitOptions } from './use-sub-limit-options';
import type { SubmitFlow } from './use-submit-flow';

interface SubmitPromptsProps {
  invoice: Invoice;
  flow: SubmitFlow;
}

/** The sheets that can stand between pressing Submit and the send. */
export function SubmitPrompts({ invoice, flow }: SubmitPromptsProps): ReactElement {
  const { t } = useTranslation(['review', 'errors']);
  const personOptions = usePersonOptions();
  const subLimitOptions = useSubLimitOptions(invoice);
  const { prompt, answerPrompt, closePrompt } = flow;
  const duplicateReference = preventHyphenBreaks(invoice.duplicate_of?.reference ?? '');

  return (
    <>
      {prompt === 'person' && (
        <ChoiceSheet
          title={t('person.question')}
          subtitle={t('person.hint')}
          options={personOptions}
          confirmIcon="paper-plane-outline"
          getConfirmLabel={() => t('saveAndSend')}
          onConfirm={flow.answerPersonPrompt}
          onClose={closePrompt}
        />
      )}
      <ConfirmSheet
        visible={prompt === 'noContract'}
        title={t('errors:codes.no_matching_contract')}
        message={t('noContract.blocked')}
        confirmLabel={t('noContract.action')}
        cancelLabel={t('noContract.back')}
        onConfirm={() => {
          closePrompt();
          router.navigate('/contract/new');
        }}
        onClose={closePrompt}
      />
      <ConfirmSheet
        visible={prompt === 'resend'}
        title={t('resend.title')}
        message={t('resend.message')}
        confirmLabel={t('resend.confirm')}
        onConfirm={() => answerPrompt({ isResendConfirmed: true })}
        onClose={closePrompt}
      />
      <ConfirmSheet
        visible={prompt === 'duplicate'}
        title={t('duplicate.question')}
        message={t('duplicate.message', { reference: duplicateReference })}
        confirmLabel={t('duplicate.confirm')}
        onConfirm={() => answerPrompt({ isDuplicateConfirmed: true })}
        onClose={closePrompt}
      />
      <IbanSheet
        visible={prompt === 'iban'}
        onSaved={() => answerPrompt({ hasIban: true })}
        onClose={closePrompt}
      />
      {prompt === 'contract' && (
        <ContractPickerSheet
          invoice={invoice}
          purpose="send"
          onConfirm={(contractId) => answerPrompt({ contractId })}
          onClose={closePrompt}
        />
      )}
      {prompt === 'subLimit' && (
        <ChoiceSheet
          title={t('subLimit.question')}
          subtitle={t('subLimit.hint')}
          options={subLimitOptions}
          confirmIcon="paper-plane-outline"
          getConfirmLabel={() => t('saveAndSend')}
          onConfirm={(subLimitId) => answerPrompt({ subLimitId })}
          onClose={closePrompt}
        />
      )}
    </>
  );
}
