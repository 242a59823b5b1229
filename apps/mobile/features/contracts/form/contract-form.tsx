import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  DiscardSheet,
  FormScreen,
  ListRow,
  navigateBack,
  RowGroup,
  StackHeader,
  SubmitButton,
  Text,
  useToast,
} from '@/components';
import { useFormat } from '@/lib/format';
import { useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { useSaveContract, type Contract } from '../queries';
import { BasicFields } from './basic-fields';
import { buildFormValues, contractSchema } from './schema';
import { TariffFields } from './tariff-fields';

// An error in a text field scrolls to it by focusing it. These fields cannot take the focus.
const unfocusableFields = ['type', 'insured_person_id', 'start_date', 'end_date'] as const;

/** Edits `contract`, or creates a contract without one. */
export function ContractForm({ contract }: { contract?: Contract }): ReactElement {
  const { t } = useTranslation(['contracts', 'errors']);
  const { formatAmountInput } = useFormat();
  const showToast = useToast();
  const { mutateAsync } = useSaveContract();
  const [id] = useState(() => contract?.id ?? randomUUID());
  const [isTariffShown, setIsTariffShown] = useState(contract !== undefined);
  const confirmedEmail = useRef(contract?.insurer_claims_email);
  const [unconfirmedEmail, setUnconfirmedEmail] = useState<string>();
  const form = useForm({
    resolver: zodResolver(contractSchema),
    defaultValues: buildFormValues(contract, formatAmountInput),
  });
  const { discardPrompt, allowLeave } = useDiscardGuard(form.formState.isDirty);

  function leaveScreen(): void {
    showToast({ message: t('form.saved') });
    allowLeave();
    navigateBack();
  }

  const submit = useFormSubmit(form, async (fields) => {
    // A typo in the address would send health data to a stranger.
    if (fields.insurer_claims_email !== confirmedEmail.current) {
      setUnconfirmedEmail(fields.insurer_claims_email);
      return;
    }
    await mutateAsync({ id, isNew: !contract, fields }, { onSuccess: leaveScreen });
  });

  function confirmEmail(): void {
    confirmedEmail.current = unconfirmedEmail;
    setUnconfirmedEmail(undefined);
    void submit.submitForm();
  }

  const errorMessage = unfocusableFields.some((name) => form.formState.errors[name])
    ? t('errors:codes.validation_failed')
    : submit.errorMessage;

  return (
    <FormScreen
      header={<StackHeader title={t(contract ? 'form.editTitle' : 'form.newTitle')} />}
      footer={<SubmitButton {...submit} errorMessage={errorMessage} label={t('form.save')} />}
    >
      <BasicFields control={form.control} onFocusField={form.setFocus} />
      {isTariffShown ? (
        <TariffFields control={form.control} />
      ) : (
        <RowGroup>
          <ListRow
            icon="options-outline"
            title={t('form.tariffDetails')}
            subtitle={t('form.tariffDetailsHint')}
            onPress={() => setIsTariffShown(true)}
          />
        </RowGroup>
      )}
      <ConfirmSheet
        visible={unconfirmedEmail !== undefined}
        title={t('form.confirmEmail.title')}
        message={t('form.confirmEmail.message')}
        confirmLabel={t('form.confirmEmail.confirm')}
        cancelLabel={t('form.confirmEmail.cancel')}
        onConfirm={confirmEmail}
        onClose={() => setUnconfirmedEmail(undefined)}
      >
        <Card>
          <Text variant="bodyStrong" align="center">
            {unconfirmedEmail}
          </Text>
        </Card>
      </ConfirmSheet>
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
