import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen, PageIntro, StackHeader, SubmitButton, useFormField } from '@/components';
import { useErrorMessage } from '@/lib/api/error-messages';
import { getProblem } from '@/lib/api/problem';
import { useFormSubmit } from '@/lib/forms';
import { CodeField } from './code-field';
import { NewPasswordField, newPasswordSchema } from './new-password-field';
import { getPendingSignIn, setPendingSignIn, type PendingSignIn } from './pending-sign-in';
import { useSignIn } from './requests';
import { ResendButton } from './resend-button';
import { CODE_LENGTH } from './sign-in-code';

export function VerifyCodeScreen(): ReactElement {
  const [pendingSignIn] = useState(getPendingSignIn);
  useEffect(() => () => setPendingSignIn(null), []);

  return pendingSignIn ? <CodeForm pendingSignIn={pendingSignIn} /> : <Redirect href="/start" />;
}

function CodeForm({ pendingSignIn }: { pendingSignIn: PendingSignIn }): ReactElement {
  const { purpose, email, password } = pendingSignIn;
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn();
  const isReset = purpose === 'resetPassword';
  const schema = z.object({
    code: z.string().length(CODE_LENGTH, t('code.incomplete')),
    password: isReset ? newPasswordSchema : z.string(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: password ?? '' },
    // Otherwise each digit of a second attempt would be reported as an incomplete code.
    reValidateMode: 'onSubmit',
  });
  const { ref, value, error: codeError, onChange } = useFormField(form.control, 'code');

  const submit = useFormSubmit(form, async (values) => {
    try {
      await signIn('/auth/magic/verify', {
        email,
        code: values.code,
        password: values.password || undefined,
      });
    } catch (error) {
      if (getProblem(error)?.code !== 'invalid_code') throw error;
      // A full field would ignore the next pasted or autofilled code.
      form.setValue('code', '');
      form.setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  function changeCode(code: string): void {
    if (code === value) return;
    onChange(code);
    form.clearErrors('code');
    if (code.length < CODE_LENGTH) return;
    if (isReset) form.setFocus('password');
    else void submit.submitForm();
  }

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <>
          <SubmitButton {...submit} label={t(isReset ? 'reset.submit' : 'code.submit')} />
          <ResendButton pendingSignIn={pendingSignIn} />
        </>
      }
    >
      <PageIntro
        title={t(isReset ? 'reset.title' : 'code.title')}
        message={t(`code.message.${purpose}`, { email })}
      />
      <CodeField
        ref={ref}
        label={t('code.label')}
        hint={t('code.hint')}
        error={codeError}
        value={value}
        onChange={changeCode}
      />
      {isReset && (
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('reset.password')}
          onSubmitEditing={submit.submitForm}
        />
      )}
    </FormScreen>
  );
}
