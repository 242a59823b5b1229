import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { z } from 'zod';
import {
  EmptyState,
  ErrorState,
  FormScreen,
  navigateBack,
  PageIntro,
  Screen,
  StackHeader,
  SubmitButton,
  Text,
  useTheme,
  useToast,
} from '@/components';
import { useOptionalProfile } from '@/features/session/profile';
import { useErrorMessage } from '@/lib/api/error-messages';
import { getProblem } from '@/lib/api/problem';
import { useFormSubmit } from '@/lib/forms';
import { useServices } from '@/services/context';
import { readMailRequest, type MailRequest } from './mail-request';
import { NewPasswordField, newPasswordSchema } from './new-password-field';
import { getPendingSignIn } from './pending-sign-in';
import { useSignIn } from './requests';

const passwordSchema = z.object({ password: newPasswordSchema });

export function MagicLinkScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // A second link replaces the parameter of the open screen.
  return <MagicLink key={token} token={token} />;
}

function MagicLink({ token }: { token: string }): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  const services = useServices();
  const showToast = useToast();
  const signIn = useSignIn();
  const [initialProfile] = useState(useOptionalProfile());
  const [chosenPassword] = useState(getPendingSignIn()?.password);
  const [mailRequest, setMailRequest] = useState<MailRequest | null>();

  useEffect(() => {
    readMailRequest(services).then(setMailRequest, () => setMailRequest(null));
  }, [services]);

  async function signInWithLink(password = chosenPassword): Promise<void> {
    // The address keeps the password from being set on the account of some other link.
    const email = password ? mailRequest?.email : undefined;
    const profile = await signIn('/auth/magic/verify', { token, email, password });
    showToast({ tone: 'success', message: t('link.signedInAs', { email: profile.email }) });
    router.replace('/');
  }

  // A stranger's link must not switch the account, or later scans would end up in theirs.
  if (initialProfile) {
    return (
      <Screen centered>
        <EmptyState
          icon="person-outline"
          title={t('link.alreadySignedIn.title')}
          message={t('link.alreadySignedIn.message', { email: initialProfile.email })}
          action={{ label: t('common:continue'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  if (mailRequest === undefined) {
    return null;
  }
  if (mailRequest && mailRequest.purpose !== 'signIn' && !chosenPassword) {
    return <PasswordForm purpose={mailRequest.purpose} signInWithLink={signInWithLink} />;
  }
  return <AutomaticSignIn signInWithLink={signInWithLink} />;
}

interface LinkProps {
  signInWithLink: (password?: string) => Promise<void>;
}

function AutomaticSignIn({ signInWithLink }: LinkProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'link' });
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { mutate, error } = useMutation({ mutationFn: () => signInWithLink() });
  useEffect(() => mutate(), [mutate]);

  if (!error) {
    return (
      <Screen backdrop centered>
        <ActivityIndicator size="large" color={colors.graphic.success} />
        <Text role="heading" variant="sheetTitle" align="center">
          {t('signingIn')}
        </Text>
      </Screen>
    );
  }
  return (
    <Screen centered header={<StackHeader leading="close" />}>
      {getProblem(error)?.code === 'invalid_code' ? (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t('expired.title')}
          message={t('expired.message')}
          action={{ label: t('expired.action'), onPress: navigateBack }}
        />
      ) : (
        <ErrorState title={t('failed')} message={getErrorMessage(error)} onRetry={mutate} />
      )}
    </Screen>
  );
}

interface PasswordFormProps extends LinkProps {
  purpose: 'signUp' | 'resetPassword';
}

function PasswordForm({ purpose, signInWithLink }: PasswordFormProps): ReactElement {
  const keyPrefix = purpose === 'signUp' ? 'link.signUp' : 'reset';
  const { t } = useTranslation('auth', { keyPrefix });
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } });
  const submit = useFormSubmit(form, ({ password }) => signInWithLink(password));

  return (
    <FormScreen header={<StackHeader />} footer={<SubmitButton {...submit} label={t('submit')} />}>
      <PageIntro title={t('title')} message={t('message')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submit.submitForm}
      />
    </FormScreen>
  );
}
