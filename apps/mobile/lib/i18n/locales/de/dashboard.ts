export const dashboard = {
  title: 'Übersicht',
  totalCommission: 'Provision gesamt',
  tiles: {
    referrals: 'Empfehlungen',
    increase: '+{{increase}} im {{month}}',
    inTotal: 'insgesamt',
    activePatients: 'Aktive Patienten',
    withContract: 'mit Vertrag',
  },
  chart: {
    title: 'Eingereichte Rechnungen',
    summary: 'Eingereichte Rechnungen nach Monat: {{counts}}',
  },
  links: {
    referrals: 'Alle Empfehlungen',
    referralsHint: 'Registrierungen mit deinem Code',
    orderFlyers: 'Flyer bestellen',
    orderFlyersHint: 'Kostenlos für dein Wartezimmer',
    flyerCount: '{{quantity}} Flyer',
    requested: 'Bestellt am {{date}}',
    shipped: 'Versendet am {{date}}',
  },
  empty: {
    title: 'So kommt deine erste Empfehlung',
    practice: {
      message:
        'Lege deinen Flyer ins Wartezimmer. Wer sich mit dem Code darauf registriert, zählt hier.',
      action: 'Flyer ansehen',
    },
    midwife: {
      message: 'Zeige beim nächsten Besuch deinen QR-Code oder schicke deinen Code als Nachricht.',
      action: 'Code zeigen',
    },
  },
};
