export const advisor = {
  title: 'Beratung anfragen',
  intro: 'Eine unabhängige Beratung hilft dir, die passende Zusatzversicherung zu finden.',
  message: 'Deine Nachricht',
  messagePlaceholder: 'Zum Beispiel: Ich suche einen Tarif, der Osteopathie übernimmt.',
  phone: 'Telefon (optional)',
  phoneHint: 'Wenn du einen Rückruf möchtest.',
  sharedData:
    'Die Beratung erhält diese Angaben, deinen Namen und deine E-Mail-Adresse ({{email}}), aber nie deine Rechnungen.',
  send: 'Nachricht senden',
  sent: {
    title: 'Nachricht gesendet',
    message: 'Die Beratung meldet sich bei dir unter {{email}}.',
  },
};
