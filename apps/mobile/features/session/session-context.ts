import { createContext } from 'react';
import type { AccountDatabase } from '@/lib/database/account-database';
import { useRequiredContext } from '@/lib/use-required-context';
import type { SessionState, SessionStore } from './session-store';

type SessionContextValue = SessionState & Pick<SessionStore, 'signIn' | 'signOut'>;

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Returns the signed-in account's encrypted database. Only for screens behind a guard. */
export function useAccountDatabase(): AccountDatabase {
  const { session } = useSession();
  if (!session) {
    throw new Error('useAccountDatabase was called while signed out');
  }
  return session.database;
}
