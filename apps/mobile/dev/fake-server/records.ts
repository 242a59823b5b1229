import type { Schemas } from '@/lib/api/schemas';
import { buildOperator } from './legal';
import { buildProfile } from './profile';

/** What the in-memory server holds for its one account. */
export interface FakeRecords {
  advisorRequests: Schemas['AdvisorRequest'][];
  /** The windows of every contract. */
  budgets: Schemas['Budget'][];
  contracts: Schemas['Contract'][];
  insuredPersons: Schemas['InsuredPerson'][];
  operator: Schemas['Operator'];
  profile: Schemas['Profile'];
  pushToken: Schemas['PushTokenRequest'] | null;
}

export function buildRecords(overrides: Partial<FakeRecords>): FakeRecords {
  return {
    advisorRequests: [],
    budgets: [],
    contracts: [],
    insuredPersons: [],
    operator: buildOperator(),
    profile: buildProfile(),
    pushToken: null,
    ...overrides,
  };
}
