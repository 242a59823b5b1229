export const onboarding = {
  finish: 'Los geht’s',
  person: {
    title: 'Wie heißt du?',
    message: 'Mit Name und Geburtsdatum ordnet deine Versicherung deine Rechnungen zu.',
  },
  consent: {
    title: 'Deine Daten, deine Wahl',
    message:
      'Rechnungen verraten etwas über deine Gesundheit. Darum brauchen wir deine Einwilligung.',
    // A change of this text needs a new CONSENT_VERSION on the server.
    statement:
      'Ich willige ein, dass Salbei meine Gesundheitsdaten verarbeitet, um meine Rechnungen auszulesen, zu speichern und an meine Versicherung zu senden. Das kann ich jederzeit widerrufen, indem ich meine Daten in den Einstellungen lösche.',
    required: 'Ohne deine Einwilligung können wir keine Rechnungen verarbeiten.',
    privacyNotice: 'Hinweise zum Datenschutz',
  },
  partner: {
    overline: 'Fast geschafft',
    title: 'Stell deine Praxis vor',
    message: {
      practice:
        'Danach kannst du kostenlose Flyer bestellen und sehen, wie viele darüber zu Salbei kommen.',
      midwife: 'Danach bekommst du deinen Empfehlungscode und siehst deine Provisionen.',
    },
  },
};
