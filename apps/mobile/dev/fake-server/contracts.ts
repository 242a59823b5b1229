import type { Schemas } from '@/lib/api/schemas';
import type { FakeServer } from '.';
import { addCollectionRoutes } from './collection';

type Budget = Schemas['Budget'];
type Contract = Schemas['Contract'];
type InsuredPerson = Schemas['InsuredPerson'];

export function buildBudget(overrides: Partial<Budget> = {}): Budget {
  return {
    window_start: '2025-03-01',
    window_end: '2027-02-28',
    used_eur: '860.00',
    pending_eur: '310.00',
    remaining_eur: '2140.00',
    sub_limits: [],
    ...overrides,
  };
}

export function buildContract(overrides: Partial<Contract> = {}): Contract {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    type: 'outpatient',
    insurer_name: 'Nordlicht Kranken',
    insurer_claims_email: 'leistung@nordlicht.example',
    policy_no: 'AZ-4471902',
    start_date: '2025-03-01',
    end_date: null,
    budget_cap_eur: '3000.00',
    window_mode: 'start_date',
    window_months: 24,
    reimbursement_percent: 100,
    status: 'active',
    coverage_state: 'active',
    insured_person_id: null,
    sub_limits: [],
    budget: buildBudget(),
    created_at: '2025-03-02T09:00:00Z',
    ...overrides,
  };
}

export function buildInsuredPerson(overrides: Partial<InsuredPerson> = {}): InsuredPerson {
  return {
    id: '00000000-0000-4000-8000-0000000000f1',
    name: 'Mia Hoffmann',
    birth_date: '2024-08-02',
    consented_at: '2025-03-02T09:00:00Z',
    ...overrides,
  };
}

export function addContractRoutes({ mock, records }: FakeServer): void {
  addCollectionRoutes(mock, '/contracts', () => records.contracts, buildContract);
  addCollectionRoutes(mock, '/insured-persons', () => records.insuredPersons, buildInsuredPerson);
  mock.onGet(/^\/contracts\/[^/]+\/budgets$/).reply(() => [200, records.budgets]);
  mock.onPost('/advisor-requests').reply((request) => {
    const advisorRequest = { ...JSON.parse(request.data), created_at: '2026-03-16T09:00:00Z' };
    records.advisorRequests.push(advisorRequest);
    return [201, advisorRequest];
  });
}
