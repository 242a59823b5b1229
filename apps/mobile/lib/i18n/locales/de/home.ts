export const home = {
  greeting: 'Hallo, {{name}}',
  subtitle: 'Dein Gesundheitsbudget',
  scan: 'Rechnung scannen',
  used: 'genutzt',
  remaining: 'übrig',
  remainingUntil: 'übrig bis {{date}}',
  availableFrom: 'verfügbar ab {{date}}',
  currentPeriodUntil: 'aktueller Zeitraum bis {{date}}',
  usage: '{{used}} genutzt · {{pending}} in Prüfung',
  allEnded: {
    title: 'Kein aktiver Vertrag',
    message: 'Deine Verträge sind beendet. Füge einen neuen hinzu, um hier dein Budget zu sehen.',
  },
  howItWorks: {
    title: 'So funktioniert es',
    scan: 'Wir lesen Betrag, Praxis und Datum',
    submit: { title: 'Prüfen und einreichen', subtitle: 'Direkt an deine Versicherung' },
    reimburse: { title: 'Erstattung erhalten', subtitle: 'Auf dein eigenes Konto' },
  },
};
