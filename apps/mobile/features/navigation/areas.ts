import type { Href } from 'expo-router';
import type { Schemas } from '@/lib/api/schemas';

/** The group of routes that a user may see. */
export type Area = 'signedOut' | 'onboarding' | 'patient' | 'partner';

export const homeByArea: Record<Area, Href> = {
  signedOut: '/start',
  onboarding: '/onboarding',
  patient: '/home',
  partner: '/dashboard',
};

export function getArea(profile: Schemas['Profile'] | null): Area {
  if (!profile) {
    return 'signedOut';
  }
  if (!profile.onboarding_complete) {
    return 'onboarding';
  }
  return profile.role === 'patient' ? 'patient' : 'partner';
}
