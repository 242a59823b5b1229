import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useErrorToast } from '@/lib/api/use-error-toast';
import { applyFieldErrors, useErrorMessage } from '@/lib/api/error-messages';
import { getProblem } from '@/lib/api/problem';
import type { Schemas } from '@/lib/api/schemas';
import { emailSchema, useFormSubmit, type FormSubmit } from '@/lib/forms';
import { newPasswordSchema } from './new-password-field';
import { setPendingSignIn, type PendingSignIn } from './pending-sign-in';
import { useSendSignInMail, useSignIn } from './requests';

export type SignInMode = 'signIn' | 'signUp';
type Credentials = Schemas['PasswordSignInRequest'];
type MailPurpose = Exclude<PendingSignIn['purpose'], 'signUp'>;

const schemasByMode = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, 'required') }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

interface SignInForm {
  form: UseFormReturn<Credentials, unknown, Credentials>;
  submit: FormSubmit;
  /** Sends a code for the address alone, without the password. */
  mailRequest: UseMutationResult<void, Error, MailPurpose>;
}

export function useSignInForm(mode: SignInMode, role: Schemas['Role']): SignInForm {
  const getErrorMessage = useErrorMessage();
  const sendSignInMail = useSendSignInMail();
  const showErrorToast = useErrorToast();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(schemasByMode[mode]),
    defaultValues: { email: '', password: '' },
  });

  async function openCodeEntry(pendingSignIn: PendingSignIn): Promise<void> {
    await sendSignInMail(pendingSignIn);
    setPendingSignIn(pendingSignIn);
    router.navigate('/verify-code');
  }

  async function signInWithPassword(credentials: Credentials): Promise<void> {
    try {
      await signIn('/auth/email', credentials);
    } catch (error) {
      if (getProblem(error)?.code !== 'invalid_credentials') throw error;
      form.setError('password', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  async function requestMail(purpose: MailPurpose): Promise<void> {
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      await openCodeEntry({ purpose, role, email: emailSchema.parse(form.getValues('email')) });
    }
  }

  const submit = useFormSubmit(form, (credentials) =>
    mode === 'signUp'
      ? openCodeEntry({ purpose: 'signUp', role, ...credentials })
      : signInWithPassword(credentials),
  );
  const mailRequest = useMutation({
    mutationFn: requestMail,
    onError: (error) => {
      if (!applyFieldErrors(error, form)) {
        showErrorToast(error);
      }
    },
  });

  return { form, submit, mailRequest };
}
