export const home = {
  greeting: 'Hello, {{name}}',
  subtitle: 'Your health budget',
  scan: 'Scan invoice',
  used: 'used',
  remaining: 'remaining',
  remainingUntil: 'remaining until {{date}}',
  availableFrom: 'available from {{date}}',
  currentPeriodUntil: 'current period until {{date}}',
  usage: '{{used}} used · {{pending}} pending',
  allEnded: {
    title: 'No active contract',
    message: 'Your contracts have ended. Add a new one to see your budget here.',
  },
  howItWorks: {
    title: 'How it works',
    scan: 'We read the amount, provider and date',
    submit: { title: 'Check and submit', subtitle: 'Straight to your insurer' },
    reimburse: { title: 'Get reimbursed', subtitle: 'Into your own bank account' },
  },
};
