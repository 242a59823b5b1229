export const flyers = {
  title: 'Flyer',
  subtitle: 'Kostenlos für dein Wartezimmer',
  preview: 'Flyer für {{practiceName}} mit deinem QR-Code',
  savePdf: 'PDF sichern',
  pdfFailed: 'Das PDF ließ sich nicht erstellen. Versuche es noch einmal.',
  order: 'Bestellen',
  quantity: '{{quantity}} Flyer',
  status: {
    requested: 'Bestellt',
    shipped: 'Versendet',
    cancelled: 'Storniert',
  },
  history: {
    title: 'Bestellungen',
    emptyTitle: 'Noch keine Bestellungen',
    emptyMessage: 'Bestelle 50, 100 oder 200 Flyer. Druck und Versand übernehmen wir.',
  },
  details: {
    explanation: {
      requested:
        'Wir bereiten deine Flyer vor. Bis zum Versand kannst du stornieren, danach neu bestellen.',
      shipped: 'Wir haben deine Flyer mit der Post verschickt.',
      cancelled: 'Du hast diese Bestellung storniert.',
    },
    orderedOn: 'Bestellt am',
    shippedOn: 'Versendet am',
    address: 'Adresse',
    cancel: 'Bestellung stornieren',
    cancelled: 'Bestellung storniert',
    alreadyShipped:
      'Deine Flyer sind schon unterwegs. Die Bestellung lässt sich nicht mehr stornieren.',
  },
  form: {
    title: 'Flyer bestellen',
    description: 'A5-Flyer mit deinem Namen und QR-Code',
    quantity: 'Stückzahl',
    street: 'Straße und Hausnummer',
    postcode: 'Postleitzahl',
    city: 'Ort',
    deliveryHint: 'Wir liefern innerhalb Deutschlands, adressiert an deine Praxis.',
    submit: 'Kostenlos bestellen',
    alreadyOrdered:
      'Dein erster Versuch ist doch angekommen, ohne deine Änderungen. Storniere ihn, um mit den neuen Angaben zu bestellen.',
    ordered: 'Deine Flyer sind bestellt',
  },
};
