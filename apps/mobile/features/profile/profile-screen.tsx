import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DiscardSheet,
  FormScreen,
  KeyValueRow,
  navigateBack,
  RowGroup,
  Section,
  StackHeader,
  SubmitButton,
  Text,
  useToast,
} from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { useProfile } from '@/features/session/profile';
import { useDiscardGuard } from '@/lib/forms';
import { IbanField } from './iban-field';
import { NameFields } from './name-fields';
import { profileSchemasByRole, useProfileForm } from './profile-form';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { email, role } = useProfile();
  const showToast = useToast();
  const { form, submit } = useProfileForm(profileSchemasByRole[role], closeScreen);
  const { discardPrompt, allowLeave } = useDiscardGuard(form.formState.isDirty);

  function closeScreen(): void {
    showToast({ tone: 'success', message: t('saved') });
    allowLeave();
    navigateBack();
  }

  return (
    <FormScreen
      header={<StackHeader title={t('title')} />}
      footer={<SubmitButton {...submit} label={t('common:save')} />}
    >
      <OfflineBanner />
      <NameFields form={form} />
      {role !== 'practice' && <IbanField control={form.control} name="iban" />}
      <Section title={t('account.title')}>
        <RowGroup>
          <KeyValueRow label={t('account.email')} value={email} />
          <KeyValueRow label={t('account.role')} value={t(`account.roles.${role}`)} />
        </RowGroup>
        <Text variant="caption" color="muted">
          {t('account.hint')}
        </Text>
      </Section>
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
