import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  DiscardSheet,
  FormScreen,
  ListRow,
  navigateBack,
  RowGroup,
  StackHeader,
  Text,
  useToast,
} from '@/components';
import { applyFieldErrors, useErrorMessage } from '@/lib/api/error-messages';
import { useFormat } from '@/lib/format';
import { useDiscardGuard } from '@/lib/forms';
import { useSaveContract, type Contract } from '../queries';
import { BasicFields } from './basic-fields';
import { buildFormValues, contractSchema, type ContractFields } from './schema';
import { TariffFields } from './tariff-fields';

/** Edits `contract`, or creates a contract without one. */
export function ContractForm({ contract }: { contract?: Contract }): ReactElement {
  const { t } = useTranslation(['contracts', 'errors']);
  const { formatAmountInput } = useFormat();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { mutate, isPending } = useSaveContract();
  const [id] = useState(() => contract?.id ?? randomUUID());
  const [isTariffShown, setIsTariffShown] = useState(contract !== undefined);
  const [confirmedEmail, setConfirmedEmail] = useState(contract?.insurer_claims_email);
  const [unconfirmedFields, setUnconfirmedFields] = useState<ContractFields | null>(null);
  const form = useForm({
    resolver: zodResolver(contractSchema),
    defaultValues: buildFormValues(contract, formatAmountInput),
  });
  const { discardPrompt, allowLeave } = useDiscardGuard(form.formState.isDirty);

  function saveContract(fields: ContractFields): void {
    mutate(
      { id, isNew: !contract, fields },
      {
        onSuccess: () => {
          showToast({ message: t('form.saved') });
          allowLeave();
          navigateBack();
        },
        onError: (error) => {
          applyFieldErrors(error, form);
          showToast({ message: getErrorMessage(error), tone: 'danger' });
        },
      },
    );
  }

  function confirmEmail(fields: ContractFields): void {
    setUnconfirmedFields(null);
    setConfirmedEmail(fields.insurer_claims_email);
    saveContract(fields);
  }

  const submitForm = form.handleSubmit(
    (fields) => {
      // A typo in the address would send health data to a stranger.
      if (fields.insurer_claims_email === confirmedEmail) saveContract(fields);
      else setUnconfirmedFields(fields);
    },
    // The invalid field may be scrolled out of view.
    () => showToast({ message: t('errors:codes.validation_failed'), tone: 'danger' }),
  );

  return (
    <FormScreen
      header={<StackHeader title={t(contract ? 'form.editTitle' : 'form.newTitle')} />}
      footer={<Button label={t('form.save')} busy={isPending} onPress={submitForm} />}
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
      {unconfirmedFields && (
        <ConfirmSheet
          visible
          title={t('form.confirmEmail.title')}
          message={t('form.confirmEmail.message')}
          confirmLabel={t('form.confirmEmail.confirm')}
          cancelLabel={t('form.confirmEmail.cancel')}
          onConfirm={() => confirmEmail(unconfirmedFields)}
          onClose={() => setUnconfirmedFields(null)}
        >
          <Card>
            <Text variant="bodyStrong" align="center">
              {unconfirmedFields.insurer_claims_email}
            </Text>
          </Card>
        </ConfirmSheet>
      )}
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
