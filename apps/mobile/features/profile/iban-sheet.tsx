import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, SubmitButton } from '@/components';
import { ibanSchema } from '@/lib/forms';
import { IbanField } from './iban-field';
import { useProfileForm } from './profile-form';

const schema = z.object({ iban: ibanSchema });

interface IbanSheetProps {
  visible: boolean;
  /** Called, in place of `onClose`, once the profile has the IBAN. */
  onSaved: () => void;
  onClose: () => void;
}

/** Asks for the IBAN that was skipped in onboarding, before the first submission. */
export function IbanSheet({ visible, onSaved, onClose }: IbanSheetProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'iban' });
  const { form, submit } = useProfileForm(schema, onSaved);

  return (
    <FormSheet
      visible={visible}
      title={t('title')}
      subtitle={t('message')}
      dirty={form.formState.isDirty}
      footer={<SubmitButton {...submit} label={t('submit')} />}
      onClose={() => {
        // After a cancellation, onSaved must not send the invoice.
        if (submit.isSubmitting) return;
        form.reset();
        onClose();
      }}
    >
      <IbanField control={form.control} name="iban" onSubmitEditing={submit.submitForm} />
    </FormSheet>
  );
}
