export const navigation = {
  tabs: {
    home: 'Home',
    invoices: 'Invoices',
    contracts: 'Contracts',
    bonus: 'Bonus',
    dashboard: 'Dashboard',
    referral: 'Referral',
    flyers: 'Flyers',
  },
  otherRoleLink: 'That link is for another kind of account.',
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link may be incomplete or out of date.',
    action: 'Back to Salbei',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved scans and invoices are not affected.',
  },
};
