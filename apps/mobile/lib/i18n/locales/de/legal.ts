export const legal = {
  imprint: {
    title: 'Impressum',
    subtitle: 'Wer Salbei anbietet',
    provider: 'Anbieter nach § 5 DDG',
    contact: 'Kontakt',
    company: 'Unternehmen',
    email: 'E-Mail',
    phone: 'Telefon',
    representative: 'Vertreten durch',
    register: 'Registereintrag',
    vat_id: 'USt-IdNr.',
  },
  privacy: {
    title: 'Datenschutz',
    heading: 'Deine Daten gehören dir',
    summary:
      'Salbei läuft auf Servern in Deutschland. Es gibt keine Werbung, kein Tracking und keinen Verkauf von Daten.',
    controller: 'Wer verantwortlich ist',
    privacyContact: 'Datenschutzbeauftragte Person: {{contact}}',
    sections: {
      account: {
        title: 'Dein Konto',
        body: 'Wir speichern E-Mail-Adresse, Rolle, Name, Sprache und Einstellungen sowie dein Passwort als Hashwert. Meldest du dich mit Apple oder Google an, erhalten wir von dort eine Kennung, deine E-Mail-Adresse und gegebenenfalls deinen Namen, und der Anbieter erfährt, dass du Salbei nutzt.\n\nDas brauchen wir, um die App bereitzustellen (Art. 6 Abs. 1 lit. b DSGVO). Ohne diese Angaben ist kein Konto möglich.',
      },
      healthData: {
        title: 'Rechnungen und Gesundheitsdaten',
        body: 'Von Patientinnen und Patienten speichern wir Geburtsdatum, IBAN, Krankenkasse und Versichertennummer, Verträge, mitversicherte Personen sowie Rechnungen mit Bildern und Status. Rechnungen sagen etwas über die Gesundheit aus. Deshalb verarbeiten wir sie nur mit deiner ausdrücklichen Einwilligung (Art. 9 Abs. 2 lit. a und Art. 6 Abs. 1 lit. b DSGVO).\n\nTrage andere Personen nur ein, wenn sie einverstanden sind oder du sie gesetzlich vertrittst.',
      },
      extraction: {
        title: 'Auslesen deiner Rechnungen',
        body: 'Eine Texterkennung auf unseren eigenen Servern liest Betrag, Praxis und Datum. Kein fremder KI-Dienst sieht deine Rechnungen. Du prüfst jedes Ergebnis, und über die Erstattung entscheidet allein deine Versicherung. Wir treffen keine automatisierten Entscheidungen im Sinne von Art. 22 DSGVO.',
      },
      recipients: {
        title: 'Wer Daten erhält',
        body: 'Reichst du eine Rechnung ein, senden wir sie per E-Mail an die Adresse in deinem Vertrag, mit Namen, Geburtsdatum, Vertragsnummer, IBAN und deiner E-Mail-Adresse für Antworten.\n\nFragst du eine Beratung an, erhält die unabhängige Beratung deine Nachricht und deine Kontaktdaten, aber nie eine Rechnung.\n\nUnser Team sieht Rechnungsangaben, um den Status zu pflegen, aber keine Bilder. Die Unternehmen, die unsere Server betreiben und unsere E-Mails zustellen, handeln nur nach unserer Weisung (Art. 28 DSGVO).',
      },
      referrals: {
        title: 'Empfehlungen und Flyer',
        body: 'Gibst du einen Empfehlungscode ein, sieht die Praxis oder Hebamme einen Eintrag ohne deinen Namen, ob du einen Vertrag hast und die Anzahl von Rechnungen. Eine Hebamme erhält 50 € für eine Empfehlung, die zu einem Vertrag führt.\n\nVon Praxen und Hebammen speichern wir den Praxisnamen, die Anschrift für Flyer und für Provisionen eine IBAN (Art. 6 Abs. 1 lit. b DSGVO).',
      },
      notifications: {
        title: 'Mitteilungen',
        body: 'Erlaubst du Mitteilungen, speichern wir eine Kennung deines Geräts (Art. 6 Abs. 1 lit. a DSGVO). Apple oder Google stellen die Mitteilungen zu und können sie in den USA verarbeiten, auf Grundlage des EU-US Data Privacy Framework oder von Standardvertragsklauseln. Eine Mitteilung nennt nie Praxis, Betrag oder Versicherung. Du kannst Mitteilungen in den Einstellungen deines Handys abschalten.',
      },
      device: {
        title: 'Auf deinem Handy',
        body: 'Die App speichert deine Anmeldung, die zuletzt geladenen Daten und wartende Scans verschlüsselt auf deinem Handy. Sie braucht das, um zu funktionieren (§ 25 Abs. 2 Nr. 2 TDDDG), und entfernt es, wenn du dich abmeldest. Kamera und Fotos nutzt sie nur, wenn du scannst. Gesicht und Fingerabdruck verlassen dein Handy nie.',
      },
      security: {
        title: 'Sicherheit',
        body: 'Daten werden zwischen App und Server verschlüsselt übertragen und verschlüsselt gespeichert. Unsere Server verarbeiten deine IP-Adresse, um Anfragen zu beantworten, und zählen fehlgeschlagene Anmeldungen je E-Mail-Adresse. Unser berechtigtes Interesse ist der Schutz deines Kontos (Art. 6 Abs. 1 lit. f DSGVO).',
      },
      retention: {
        title: 'Wie lange wir Daten speichern',
        body: 'Die Bilder einer Rechnung löschen wir 24 Stunden, nachdem ihre Erstattung eingetragen wurde. Alles andere bleibt, solange du ein Konto hast.\n\n„Meine Daten löschen“ entfernt deine Bilder sofort und den Rest binnen 30 Tagen. Nur ausgezahlte Provisionen und deren Empfänger bewahren wir acht Jahre ab Jahresende auf (Art. 6 Abs. 1 lit. c DSGVO, § 147 AO), ohne Bezug zu Patientinnen und Patienten.',
      },
      rights: {
        title: 'Deine Rechte',
        body: 'Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung und Datenübertragbarkeit (Art. 15 bis 20 DSGVO) und kannst einer Verarbeitung widersprechen, die auf unserem berechtigten Interesse beruht (Art. 21 DSGVO). In den Einstellungen kannst du deine Daten exportieren, ändern und löschen.\n\nDeine Einwilligung kannst du jederzeit widerrufen, indem du deine Daten löschst oder uns schreibst. Die Verarbeitung bis dahin bleibt rechtmäßig.\n\nDu kannst dich auch bei einer Datenschutzbehörde beschweren, etwa an deinem Wohnort (Art. 77 DSGVO).',
      },
    },
  },
};
