import { createContext, use } from 'react';
import type { Schemas } from '@/lib/api/schemas';
import { useRequiredContext } from '@/lib/use-required-context';

export const profileQueryKey = ['profile'] as const;

// Guards and screens read the same context value, so a screen is removed in the render in which
// its profile disappears or changes role.
export const ProfileContext = createContext<Schemas['Profile'] | null>(null);

/** Returns the signed-in user's profile. Only for screens behind a guard. */
export function useProfile(): Schemas['Profile'] {
  return useRequiredContext(ProfileContext, 'A signed-in SessionProvider');
}

/** Returns null while signed out. */
export function useOptionalProfile(): Schemas['Profile'] | null {
  return use(ProfileContext);
}
