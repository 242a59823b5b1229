import type { Schemas } from '@/lib/api/schemas';
import { buildOperator } from './legal';
import { buildDashboard, buildReferralCode } from './partners';
import { buildProfile } from './profile';
import type { FakeUpload } from './uploads';

/** What the in-memory server holds for its one account. */
export interface FakeRecords {
  advisorRequests: Schemas['AdvisorRequest'][];
  bonusProgram: Schemas['BonusProgram'] | null;
  /** The windows of every contract. */
  budgets: Schemas['Budget'][];
  contracts: Schemas['Contract'][];
  dashboard: Schemas['Dashboard'];
  flyerOrders: Schemas['FlyerOrder'][];
  insuredPersons: Schemas['InsuredPerson'][];
  invoices: Schemas['Invoice'][];
  operator: Schemas['Operator'];
  profile: Schemas['Profile'];
  pushToken: Schemas['PushTokenRequest'] | null;
  referralCode: Schemas['ReferralCode'];
  referrals: Schemas['Referral'][];
  /** Every file that was stored, in the order of arrival. */
  uploads: FakeUpload[];
}

export function buildRecords(overrides: Partial<FakeRecords>): FakeRecords {
  return {
    advisorRequests: [],
    bonusProgram: null,
    budgets: [],
    contracts: [],
    dashboard: buildDashboard(),
    flyerOrders: [],
    insuredPersons: [],
    invoices: [],
    operator: buildOperator(),
    profile: buildProfile(),
    pushToken: null,
    referralCode: buildReferralCode(),
    referrals: [],
    uploads: [],
    ...overrides,
  };
}
