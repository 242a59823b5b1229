import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import {
  Button,
  FormScreen,
  FormTextField,
  PageIntro,
  SegmentedControl,
  StackHeader,
  SubmitButton,
  Text,
  useIsLargeText,
} from '@/components';
import { spacing } from '@/constants';
import { IdentityButtons } from './identity-buttons';
import { NewPasswordField } from './new-password-field';
import { TextLink } from './text-link';
import { useSignInForm, type SignInMode } from './use-sign-in-form';

// In a shorter window, the large title would push the password field below the footer.
const MIN_WINDOW_HEIGHT_FOR_INTRO = 800;

const modes: SignInMode[] = ['signIn', 'signUp'];
const roleSchema = z.enum(['patient', 'practice', 'midwife']).catch('patient');

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'signIn' });
  const role = roleSchema.parse(useLocalSearchParams().role);
  const [mode, setMode] = useState<SignInMode>('signIn');
  const { form, submit, mailRequest } = useSignInForm(mode, role);
  const isBusy = submit.isSubmitting || mailRequest.isPending;
  const { height } = useWindowDimensions();
  const isIntroInHeader = !useIsLargeText() && height < MIN_WINDOW_HEIGHT_FOR_INTRO;
  const passwordProps = {
    control: form.control,
    name: 'password',
    label: t('password'),
    onSubmitEditing: submit.submitForm,
  } as const;

  const headerWithIntro = (
    <StackHeader title={t('title')}>
      <Text variant="caption" color="muted" align="center">
        {t(`message.${role}`)}
      </Text>
    </StackHeader>
  );

  return (
    <FormScreen
      header={isIntroInHeader ? headerWithIntro : <StackHeader />}
      footer={
        <>
          <SubmitButton {...submit} label={t(`modes.${mode}`)} disabled={isBusy} />
          <Button
            variant="plain"
            label={t('sendLink')}
            busy={mailRequest.isPending && mailRequest.variables === 'signIn'}
            disabled={isBusy}
            onPress={() => mailRequest.mutate('signIn')}
          />
        </>
      }
    >
      {!isIntroInHeader && <PageIntro title={t('title')} message={t(`message.${role}`)} />}
      <IdentityButtons role={role} />
      <SegmentedControl
        label={t('modeLabel')}
        options={modes.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={(nextMode) => {
          setMode(nextMode);
          form.clearErrors();
        }}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {mode === 'signUp' ? (
        <NewPasswordField {...passwordProps} />
      ) : (
        <View>
          <FormTextField
            {...passwordProps}
            autoComplete="current-password"
            returnKeyType="go"
            secureTextEntry
          />
          <View style={styles.forgotPassword}>
            <TextLink
              label={t('forgotPassword')}
              disabled={isBusy}
              onPress={() => mailRequest.mutate('resetPassword')}
            />
          </View>
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignItems: 'flex-end', paddingRight: spacing.xs },
});
