import type { Schemas } from '@/lib/api/schemas';
import type { FakeServer } from '.';

export function buildOperator(overrides: Partial<Schemas['Operator']> = {}): Schemas['Operator'] {
  return {
    name: 'Salbei Beispiel GmbH',
    address: 'Musterstraße 1, 20095 Hamburg',
    email: 'kontakt@example.org',
    phone: null,
    representative: null,
    register: null,
    vat_id: null,
    privacy_contact: null,
    ...overrides,
  };
}

export function addLegalRoutes({ mock, records }: FakeServer): void {
  mock.onGet('/legal').reply(() => [200, records.operator]);
}
