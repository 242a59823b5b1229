import type { SecureStore } from '@/services/secure-store';

export interface StoredSession {
  token: string;
  accountId: string;
}

const SESSION_KEY = 'session';

export async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const json = await secureStore.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(
  secureStore: SecureStore,
  storedSession: StoredSession,
): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(storedSession));
}

export function deleteStoredSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
