import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/components';
import { radii, sizes } from '@/constants';
import type {
  IdentityButtonProps,
  IdentityCredential,
  IdentityProvider,
} from './identity-provider';

const buttonStylesByScheme = {
  dark: AppleAuthenticationButtonStyle.WHITE,
  light: AppleAuthenticationButtonStyle.BLACK,
};

function AppleButton({ onPress }: IdentityButtonProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStylesByScheme[scheme]}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonceHash: string): Promise<IdentityCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('the Apple credential has no identityToken');
    }
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, authorizationCode, name: name || null };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

/** Returns null on Android, which has no native Sign in with Apple. */
export function createAppleSignIn(): IdentityProvider | null {
  return Platform.OS === 'ios' ? { id: 'apple', Button: AppleButton, requestCredential } : null;
}

const styles = StyleSheet.create({
  button: { height: sizes.button },
});
