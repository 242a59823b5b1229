import type { Schemas } from '@/lib/api/schemas';
import { buildOperator } from './legal';
import { buildProfile } from './profile';

/** What the in-memory server holds for its one account. */
export interface FakeRecords {
  operator: Schemas['Operator'];
  profile: Schemas['Profile'];
  pushToken: Schemas['PushTokenRequest'] | null;
}

export function buildRecords(overrides: Partial<FakeRecords>): FakeRecords {
  return {
    operator: buildOperator(),
    profile: buildProfile(),
    pushToken: null,
    ...overrides,
  };
}
