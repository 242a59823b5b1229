export const referrals = {
  title: 'Empfehlen',
  subtitle: '{{amount}} für jede Empfehlung mit Vertrag',
  subtitleWithoutAmount: 'Dein Code und deine Provisionen',
  card: {
    qrCode: 'QR-Code deines Empfehlungslinks',
    label: 'Dein Code',
    copy: 'Code kopieren',
    share: 'Code teilen',
  },
  sharing: {
    invitation:
      'Mit Salbei reichst du Rechnungen per Foto bei deiner Zusatzversicherung ein. Registriere dich mit meinem Code {{code}}: {{url}}',
    disclosure:
      'Zur Info: Wenn du deinen ersten Vertrag einträgst, erhalte ich {{amount}} Provision.',
    codeCopied: 'Code kopiert',
    invitationCopied: 'Einladung kopiert. Füge sie in eine Nachricht ein.',
    copyFailed: 'Das Kopieren hat nicht geklappt. Versuche es noch einmal.',
  },
  list: {
    title: 'Empfehlungen',
    midwifeSection: 'Deine Empfehlungen',
    practiceSection: 'Mit deinem Code registriert',
    rowTitle: 'Empfehlung {{number}}',
    privacy: 'Aus Datenschutzgründen siehst du keine Namen.',
    emptyTitle: 'Noch keine Empfehlungen',
    midwifeEmptyMessage: 'Teile deinen Code. Wer sich damit registriert, erscheint hier.',
    practiceEmptyMessage: 'Wer sich mit dem Code auf deinem Flyer registriert, erscheint hier.',
    openFlyer: 'Flyer ansehen',
  },
  status: {
    signedUp: 'Registriert',
    contracted: 'Mit Vertrag',
  },
  commissionStatus: {
    pending: 'Ausstehend',
    approved: 'Bestätigt',
    paid: 'Ausgezahlt',
    cancelled: 'Storniert',
  },
  field: {
    label: 'Empfehlungscode (optional)',
    hint: 'Wer dir Salbei empfohlen hat, sieht einen Eintrag ohne Namen, ob du einen Vertrag hast und die Zahl der Rechnungen.',
    unknown: 'Diesen Code kennen wir nicht. Prüfe ihn auf Tippfehler oder mache ohne ihn weiter.',
    unchecked:
      'Wir können den Code gerade nicht prüfen. Gehört er einer Hebamme, erhält sie für deinen ersten Vertrag eine Provision.',
    recommendedBy: 'Empfohlen von {{practiceName}}',
    valid: 'Der Code ist gültig',
    disclosure:
      'Wenn du deinen ersten Vertrag einträgst, erhält deine Hebamme {{amount}} Provision.',
  },
  link: {
    saved: 'Code {{code}} ist für deine Registrierung vorgemerkt.',
    notSaved: 'Bitte gib bei der Registrierung den Code {{code}} ein.',
    malformed: 'Der Link enthält keinen gültigen Code. Du kannst dich auch ohne registrieren.',
    onlyAtSignUp: 'Empfehlungscodes gelten nur für neue Patientenkonten.',
  },
};
