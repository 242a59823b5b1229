import { createContext } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';
import type { Session, SessionState, SessionStore } from './session-store';

type SessionContextValue = SessionState & Pick<SessionStore, 'signIn' | 'signOut'>;

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Returns the signed-in account's session. Only for screens behind a guard. */
export function useActiveSession(): Session {
  const { session } = useSession();
  if (!session) {
    throw new Error('useActiveSession was called while signed out');
  }
  return session;
}
