import { SessionStore, type SignInResult } from '@/features/session/session-store';
import type { Services } from '@/services/context';

/** Leaves the device as an earlier launch would after this sign-in. */
export async function storeSession(services: Services, signInResult: SignInResult): Promise<void> {
  const store = new SessionStore(services);
  await store.signIn(signInResult);
  await store.suspendSession();
}
