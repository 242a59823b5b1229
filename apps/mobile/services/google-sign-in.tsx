import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  type OneTapConfigureParams,
} from 'react-native-nitro-google-signin';
import { useTheme } from '@/components';
import type {
  IdentityButtonProps,
  IdentityCredential,
  IdentityProvider,
} from './identity-provider';

function GoogleButton({ onPress }: IdentityButtonProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <GoogleSignInButton
      colorScheme={scheme}
      size="wide"
      signInBehavior="none"
      disabled={false}
      style={styles.button}
      onPress={onPress}
    />
  );
}

async function requestCredential(
  configuration: OneTapConfigureParams,
): Promise<IdentityCredential | null> {
  // The library takes the nonce only as configuration, so each attempt configures it again.
  GoogleOneTapSignIn.configure(configuration);
  await GoogleOneTapSignIn.checkPlayServices();
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') {
    return null;
  }
  if (!data) {
    throw new Error(`Google sign-in ended with response type ${type}`);
  }
  // Salbei has its own session, so Google's tokens need not stay on the device.
  await GoogleOneTapSignIn.signOut();
  return { identityToken: data.idToken, authorizationCode: null, name: data.user.name };
}

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

/** Returns null when a client id that this platform needs is missing. */
export function createGoogleSignIn({
  webClientId,
  iosClientId,
}: GoogleClientIds): IdentityProvider | null {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
    return null;
  }
  return {
    id: 'google',
    Button: GoogleButton,
    requestCredential: (nonceHash) =>
      requestCredential({ webClientId, iosClientId, nonce: nonceHash }),
  };
}

const styles = StyleSheet.create({
  button: { width: '100%' },
});
