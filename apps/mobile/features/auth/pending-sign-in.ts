import type { Schemas } from '@/lib/api/schemas';

/** A sign-in that waits for the code or the link of its mail. */
export interface PendingSignIn {
  purpose: 'signIn' | 'signUp' | 'resetPassword';
  email: string;
  role: Schemas['Role'];
  /** The password that was chosen at sign-up. */
  password?: string;
}

// It holds a password, so it is neither a route parameter nor stored on the device.
let pendingSignIn: PendingSignIn | null = null;

export function getPendingSignIn(): PendingSignIn | null {
  return pendingSignIn;
}

export function setPendingSignIn(value: PendingSignIn | null): void {
  pendingSignIn = value;
}
