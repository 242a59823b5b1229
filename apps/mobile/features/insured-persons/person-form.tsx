import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Card,
  DiscardSheet,
  FormCheckbox,
  FormDateField,
  FormScreen,
  FormTextField,
  ListRow,
  navigateBack,
  RowGroup,
  Section,
  StackHeader,
  SubmitButton,
  Text,
  useToast,
} from '@/components';
import { useFormat, useToday } from '@/lib/format';
import { calendarDateSchema, createTextSchema, useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { useSaveInsuredPerson, type InsuredPerson } from './queries';
import { RemovePersonRow } from './remove-person-row';

/** Edits `person`, or adds a family member without one. */
export function PersonForm({ person }: { person?: InsuredPerson }): ReactElement {
  const { t } = useTranslation(['family', 'common']);
  const { formatLongDate } = useFormat();
  const today = useToday();
  const showToast = useToast();
  const { mutateAsync } = useSaveInsuredPerson();
  const [id] = useState(() => person?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: createTextSchema(120),
        birth_date: calendarDateSchema,
        health_data_consent: z.boolean().refine(Boolean, t('form.consentRequired')),
      }),
    ),
    defaultValues: {
      name: person?.name ?? '',
      birth_date: person?.birth_date ?? '',
      health_data_consent: person !== undefined,
    },
  });
  const { discardPrompt, allowLeave } = useDiscardGuard(form.formState.isDirty);

  function leaveScreen(message: string): void {
    showToast({ message });
    allowLeave();
    navigateBack();
  }

  const submit = useFormSubmit(form, (fields) =>
    mutateAsync({ id, isNew: !person, fields }, { onSuccess: () => leaveScreen(t('form.saved')) }),
  );

  return (
    <FormScreen
      header={<StackHeader title={t('form.title')} />}
      footer={<SubmitButton {...submit} label={t('common:save')} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        hint={t('form.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormDateField
        control={form.control}
        name="birth_date"
        label={t('form.birthDate')}
        maximumDate={today}
        birthDate
      />
      {person ? (
        <>
          <Text variant="caption" color="muted">
            {t('form.consentRecorded', { date: formatLongDate(person.consented_at) })}
          </Text>
          <RemovePersonRow person={person} onRemoved={() => leaveScreen(t('remove.done'))} />
        </>
      ) : (
        <Section>
          <Card>
            <FormCheckbox
              control={form.control}
              name="health_data_consent"
              label={t('form.consent')}
            />
          </Card>
          <RowGroup>
            <ListRow
              icon="document-text-outline"
              title={t('form.privacy')}
              onPress={() => router.navigate('/legal/privacy')}
            />
          </RowGroup>
        </Section>
      )}
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
