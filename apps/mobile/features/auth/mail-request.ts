import type { Services } from '@/services/context';
import type { PendingSignIn } from './pending-sign-in';

const STORAGE_KEY = 'sign-in-mail-request';
const LINK_LIFETIME_MS = 10 * 60_000;

/** Why the latest mail was sent. It is stored, because the system may end the app meanwhile. */
export type MailRequest = Pick<PendingSignIn, 'purpose' | 'email'>;

export function writeMailRequest(
  { clock, secureStore }: Services,
  { purpose, email }: MailRequest,
): Promise<void> {
  const expiresAt = clock.getTime() + LINK_LIFETIME_MS;
  return secureStore.setItem(STORAGE_KEY, JSON.stringify({ purpose, email, expiresAt }));
}

/** Returns null once the mail's link has expired. */
export async function readMailRequest({
  clock,
  secureStore,
}: Services): Promise<MailRequest | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  if (json === null) {
    return null;
  }
  const request: MailRequest & { expiresAt: number } = JSON.parse(json);
  return clock.getTime() < request.expiresAt ? request : null;
}

export function deleteMailRequest({ secureStore }: Services): Promise<void> {
  return secureStore.deleteItem(STORAGE_KEY);
}
