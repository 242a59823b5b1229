import type { Schemas } from '@/lib/api/schemas';
import type { FakeServer } from '.';

type BonusProgram = Schemas['BonusProgram'];

export function buildBonusProgram(overrides: Partial<BonusProgram> = {}): BonusProgram {
  return {
    insurer_name: 'BARMER',
    member_no: 'A123456780',
    active: true,
    start_bonus_eur: '100.00',
    activated_at: '2025-03-02T09:00:00Z',
    ...overrides,
  };
}

export function addBonusRoutes({ mock, records }: FakeServer): void {
  mock.onGet('/bonus-program').reply(() => [200, records.bonusProgram]);
  mock.onPut('/bonus-program').reply((request) => {
    records.bonusProgram = buildBonusProgram(JSON.parse(request.data));
    return [200, records.bonusProgram];
  });
}
