import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Divider } from '@/components';
import { spacing } from '@/constants';
import { useErrorMessage } from '@/lib/api/error-messages';
import type { Schemas } from '@/lib/api/schemas';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/services/context';
import type { IdentityProvider } from '@/services/identity-provider';
import { useSignIn } from './requests';

/** The buttons of the providers that this device offers, above a divider. */
export function IdentityButtons({ role }: { role: Schemas['Role'] }): ReactElement | null {
  const { t } = useTranslation('auth', { keyPrefix: 'identity' });
  const { identityProviders } = useServices();
  const getErrorMessage = useErrorMessage();
  const language = useLanguage();
  const signIn = useSignIn();

  async function signInWithProvider(provider: IdentityProvider): Promise<void> {
    // The token contains only the hash, so a token alone does not suffice to sign in.
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    const credential = await provider.requestCredential(nonceHash);
    if (!credential) {
      return;
    }
    await signIn(`/auth/${provider.id}`, {
      identity_token: credential.identityToken,
      authorization_code: credential.authorizationCode,
      name: credential.name,
      nonce,
      role,
      language,
    });
  }

  const { mutate, isPending, error, variables } = useMutation({ mutationFn: signInWithProvider });

  if (identityProviders.length === 0) {
    return null;
  }
  return (
    <>
      <View aria-busy={isPending} style={[styles.buttons, isPending && styles.busy]}>
        {identityProviders.map((provider) => (
          <provider.Button
            key={provider.id}
            onPress={() => {
              if (!isPending) mutate(provider);
            }}
          />
        ))}
      </View>
      {error && (
        <Banner
          tone="danger"
          title={t(`failed.${variables.id}`)}
          message={isAxiosError(error) ? getErrorMessage(error) : t('failed.message')}
        />
      )}
      <Divider label={t('divider')} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  busy: { opacity: 0.45 },
});
