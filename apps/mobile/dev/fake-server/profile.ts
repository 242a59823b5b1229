import type { Schemas } from '@/lib/api/schemas';
import type { FakeServer } from '.';

type Profile = Schemas['Profile'];

/** A profile that has finished onboarding, with the fields of its role. The default is a patient. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const isPatient = (overrides.role ?? 'patient') === 'patient';
  return {
    id: '00000000-0000-4000-8000-000000000001',
    role: 'patient',
    email: 'lena@example.org',
    name: 'Lena Hoffmann',
    birth_date: isPatient ? '1991-04-17' : null,
    iban: overrides.role === 'practice' ? null : 'DE89370400440532013000',
    practice_name: isPatient ? null : 'Praxis Morgenrot',
    referral_code: isPatient ? null : 'K7M4QX',
    referred_by_code: null,
    biometric_on: true,
    language: 'en',
    health_data_consent: isPatient,
    onboarding_complete: true,
    created_at: '2025-02-01T09:00:00Z',
    deletion_requested_at: null,
    ...overrides,
  };
}

export function addProfileRoutes({ mock, records }: FakeServer): void {
  mock.onGet('/me').reply(() => [200, records.profile]);
  mock.onPatch('/me').reply((request) => {
    records.profile = { ...records.profile, ...JSON.parse(request.data) };
    return [200, records.profile];
  });
  mock.onDelete('/me').reply(204);
  mock.onPost('/auth/sign-out').reply(204);
}
