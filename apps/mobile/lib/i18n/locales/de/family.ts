export const family = {
  title: 'Familie',
  add: 'Person hinzufügen',
  accountHolder: 'Du',
  bornOn: 'Geboren am {{date}}',
  hint: 'Wähle in jedem Vertrag die versicherte Person. Ihre Rechnungen ordnen wir dann diesem Vertrag zu.',
  empty: {
    title: 'Reiche auch für deine Familie ein',
    message:
      'Füge Kinder oder andere Angehörige hinzu und verwalte hier ihre Verträge und Rechnungen.',
  },
  missing: {
    title: 'Person nicht gefunden',
    message: 'Vielleicht wurde sie auf einem anderen Gerät entfernt.',
    action: 'Zu deiner Familie',
  },
  form: {
    title: 'Familienmitglied',
    name: 'Vor- und Nachname',
    nameHint: 'Wie auf dem Versicherungsschein. Diesen Namen nennen wir der Versicherung.',
    birthDate: 'Geburtsdatum',
    consent:
      'Diese Person hat eingewilligt, dass Salbei ihre Gesundheitsdaten verarbeitet und an ihre Versicherung sendet, oder ich willige als gesetzliche Vertretung ein.',
    consentRequired: 'Ohne diese Einwilligung können wir die Person nicht hinzufügen.',
    consentRecorded: 'Einwilligung bestätigt am {{date}}.',
    privacy: 'Hinweise zum Datenschutz',
    saved: 'Familienmitglied gespeichert',
  },
  remove: {
    action: 'Familienmitglied entfernen',
    title: '{{name}} entfernen?',
    message:
      'Wir löschen Name und Geburtsdatum. Das geht nur, wenn kein Vertrag und keine Rechnung zu dieser Person gehört.',
    confirm: 'Entfernen',
    done: 'Familienmitglied entfernt',
  },
};
