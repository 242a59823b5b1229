import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Banner,
  Button,
  DiscardSheet,
  FormScreen,
  FormTextField,
  navigateBack,
  PageIntro,
  playSuccessHaptic,
  Screen,
  StackHeader,
  SubmitButton,
  SuccessMessage,
} from '@/components';
import { useProfile } from '@/features/session/profile';
import { allowBlank, createTextSchema, useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { useSendAdvisorRequest } from './use-send-advisor-request';

const schema = z.object({
  message: createTextSchema(2000),
  phone: allowBlank(createTextSchema(30)),
});

export function AdvisorScreen(): ReactElement {
  const { t } = useTranslation(['advisor', 'common']);
  const { email } = useProfile();
  const { mutateAsync, isSuccess } = useSendAdvisorRequest();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { message: '', phone: '' },
  });
  const { discardPrompt } = useDiscardGuard(form.formState.isDirty && !isSuccess);
  const submit = useFormSubmit(form, (fields) =>
    mutateAsync(fields, { onSuccess: playSuccessHaptic }),
  );

  if (isSuccess) {
    return (
      <Screen backdrop centered footer={<Button label={t('common:done')} onPress={navigateBack} />}>
        <SuccessMessage title={t('sent.title')} message={t('sent.message', { email })} />
      </Screen>
    );
  }
  return (
    <FormScreen
      header={<StackHeader />}
      footer={<SubmitButton {...submit} icon="paper-plane-outline" label={t('send')} />}
    >
      <PageIntro title={t('title')} message={t('intro')} />
      <FormTextField
        control={form.control}
        name="message"
        label={t('message')}
        placeholder={t('messagePlaceholder')}
        multiline
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Banner tone="neutral" icon="lock-closed-outline" message={t('sharedData', { email })} />
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
