import type { Schemas } from '@/lib/api/schemas';
import type { FakeServer } from '.';
import { buildProblemReply } from './replies';

type Dashboard = Schemas['Dashboard'];
type FlyerOrder = Schemas['FlyerOrder'];
type Referral = Schemas['Referral'];
type ReferralCode = Schemas['ReferralCode'];

export const CANCEL_ORDER_PATH = /^\/flyer-orders\/.+\/cancel$/;
export const FLYER_SVG = '<svg viewBox="0 0 592 840"><path d="M0 0H592V334H0Z"/></svg>';

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    referral_count: 26,
    active_patient_count: 18,
    monthly_stats: [
      { month: '2026-11-01', referrals: 0, contracted: 0, invoices: 0 },
      { month: '2026-12-01', referrals: 5, contracted: 4, invoices: 17 },
      { month: '2027-01-01', referrals: 3, contracted: 2, invoices: 11 },
    ],
    ...overrides,
  };
}

/** The code of a midwife. */
export function buildReferralCode(overrides: Partial<ReferralCode> = {}): ReferralCode {
  return {
    code: 'K7M4QX',
    url: 'https://salbei.example/r/K7M4QX',
    practice_name: 'Praxis Morgenrot',
    commission_eur: '50.00',
    ...overrides,
  };
}

export function buildReferral(overrides: Partial<Referral> = {}): Referral {
  const number = overrides.number ?? 1;
  return {
    id: `referral-${number}`,
    number,
    status: 'signed_up',
    created_at: '2027-01-08T10:00:00Z',
    ...overrides,
  };
}

export function buildFlyerOrder(overrides: Partial<FlyerOrder> = {}): FlyerOrder {
  return {
    id: 'flyer-order-1',
    quantity: 100,
    street: 'Lindenallee 12',
    postcode: '20095',
    city: 'Hamburg',
    status: 'requested',
    created_at: '2027-01-05T10:00:00Z',
    shipped_at: overrides.status === 'shipped' ? '2027-01-07T10:00:00Z' : null,
    ...overrides,
  };
}

export function addPartnerRoutes({ mock, records }: FakeServer): void {
  mock.onGet('/dashboard').reply(() => [200, records.dashboard]);
  mock.onGet('/referrals').reply(({ params }) => {
    const beforeNumber = params.before_number ?? Infinity;
    return [
      200,
      records.referrals.filter(({ number }) => number < beforeNumber).slice(0, params.limit),
    ];
  });
  mock
    .onGet(/^\/referral-codes\//)
    .reply(({ url }) =>
      url === `/referral-codes/${records.referralCode.code}`
        ? [200, records.referralCode]
        : buildProblemReply(404, 'not_found'),
    );
  mock.onGet('/flyer').reply(200, { svg: FLYER_SVG });
  mock.onGet('/flyer-orders').reply(() => [200, records.flyerOrders]);
  mock.onPost('/flyer-orders').reply(({ data }) => {
    const order = buildFlyerOrder(JSON.parse(data));
    records.flyerOrders.unshift(order);
    return [201, order];
  });
  mock.onPost(CANCEL_ORDER_PATH).reply(({ url }) => {
    const order = records.flyerOrders.find(({ id }) => url === `/flyer-orders/${id}/cancel`);
    if (!order) return buildProblemReply(404, 'not_found');
    order.status = 'cancelled';
    return [200, order];
  });
}
