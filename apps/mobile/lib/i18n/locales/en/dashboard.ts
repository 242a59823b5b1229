export const dashboard = {
  title: 'Dashboard',
  totalCommission: 'Total commission',
  tiles: {
    referrals: 'Referrals',
    increase: '+{{increase}} in {{month}}',
    inTotal: 'in total',
    activePatients: 'Active patients',
    withContract: 'with a contract',
  },
  chart: {
    title: 'Submitted invoices',
    summary: 'Submitted invoices by month: {{counts}}',
  },
  links: {
    referrals: 'All referrals',
    referralsHint: 'Sign-ups with your code',
    orderFlyers: 'Order flyers',
    orderFlyersHint: 'Free for your waiting room',
    flyerCount: '{{quantity}} flyers',
    requested: 'Ordered on {{date}}',
    shipped: 'Shipped on {{date}}',
  },
  empty: {
    title: 'Get your first referral',
    practice: {
      message:
        'Put your flyer in the waiting room. Everyone who signs up with its code counts here.',
      action: 'View your flyer',
    },
    midwife: {
      message: 'Show your QR code at the next visit, or send your code as a message.',
      action: 'Show your code',
    },
  },
};
