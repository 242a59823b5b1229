import { z } from 'zod';
import type { SecureStore } from '@/services/secure-store';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'de', 'en']).catch('system'),
});

/** Settings of the device rather than of an account, so they also apply while signed out. */
export type Preferences = z.infer<typeof preferencesSchema>;

const PREFERENCES_KEY = 'preferences';

export async function readPreferences(secureStore: SecureStore): Promise<Preferences> {
  try {
    return preferencesSchema.parse(
      JSON.parse((await secureStore.getItem(PREFERENCES_KEY)) ?? '{}'),
    );
  } catch {
    // Unreadable preferences must not keep the app from starting.
    return preferencesSchema.parse({});
  }
}

export function writePreferences(
  secureStore: SecureStore,
  preferences: Preferences,
): Promise<void> {
  return secureStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
