import type { ComponentType } from 'react';

export interface IdentityCredential {
  identityToken: string;
  /** Apple only. The server needs it to revoke the sign-in when the account is deleted. */
  authorizationCode: string | null;
  name: string | null;
}

export interface IdentityButtonProps {
  onPress: () => void;
}

/** Sign-in with an account of the device. */
export interface IdentityProvider {
  id: 'apple' | 'google';
  /** The provider's own button, as its branding rules require. */
  Button: ComponentType<IdentityButtonProps>;
  /** Shows the provider's dialog. Resolves to null when the user cancels it. */
  requestCredential(nonceHash: string): Promise<IdentityCredential | null>;
}
