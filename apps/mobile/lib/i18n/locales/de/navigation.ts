export const navigation = {
  tabs: {
    home: 'Start',
    invoices: 'Rechnungen',
    contracts: 'Verträge',
    bonus: 'Bonus',
    dashboard: 'Übersicht',
    referral: 'Empfehlen',
    flyers: 'Flyer',
  },
  otherRoleLink: 'Dieser Link ist für eine andere Kontoart gedacht.',
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Vielleicht ist der Link unvollständig oder veraltet.',
    action: 'Zurück zu Salbei',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine gespeicherten Scans und Rechnungen sind nicht betroffen.',
  },
};
