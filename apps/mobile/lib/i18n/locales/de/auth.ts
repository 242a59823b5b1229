export const auth = {
  start: {
    headline: 'Rechnung scannen.',
    headlineAccent: 'Geld zurück.',
    message:
      'Reiche Rechnungen bei deiner Zusatzversicherung ein und behalte dein Budget im Blick.',
    question: 'Wer bist du?',
    patient: { title: 'Patientin oder Patient', subtitle: 'Rechnungen einreichen, Budget sehen' },
    practice: { title: 'Praxis', subtitle: 'Heilpraktik oder Osteopathie' },
    midwife: { title: 'Hebamme', subtitle: 'Empfehlen und Provisionen verfolgen' },
    assurance: 'Verschlüsselt. Server in Deutschland.',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
  },
  signIn: {
    title: 'Willkommen',
    message: {
      patient: 'Melde dich an oder erstelle dein Konto.',
      practice: 'Melde dich an oder erstelle ein Konto für deine Praxis.',
      midwife: 'Melde dich an oder erstelle dein Konto als Hebamme.',
    },
    modeLabel: 'Anmelden oder Konto erstellen',
    modes: { signIn: 'Anmelden', signUp: 'Konto erstellen' },
    email: 'E-Mail',
    password: 'Passwort',
    forgotPassword: 'Passwort vergessen?',
    sendLink: 'Anmeldelink per E-Mail senden',
  },
  passwordHint: 'Mindestens {{minLength}} Zeichen.',
  identity: {
    divider: 'oder mit E-Mail',
    failed: {
      apple: 'Die Anmeldung mit Apple hat nicht geklappt',
      google: 'Die Anmeldung mit Google hat nicht geklappt',
      message: 'Versuche es noch einmal oder nutze deine E-Mail-Adresse.',
    },
  },
  code: {
    title: 'Du hast Post',
    message: {
      signIn:
        'Öffne den Link, den wir an {{email}} geschickt haben, oder gib den Code aus der E-Mail ein.',
      signUp: 'Bestätige deine Adresse mit dem Code, den wir an {{email}} geschickt haben.',
      resetPassword:
        'Gib den Code ein, den wir an {{email}} geschickt haben, und wähle ein neues Passwort.',
    },
    label: 'Sechsstelliger Code',
    hint: '10 Minuten gültig. Nichts angekommen? Sieh im Spam-Ordner nach.',
    incomplete: 'Gib alle sechs Ziffern ein.',
    submit: 'Bestätigen',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{seconds}} s',
    resent: 'Ein neuer Code ist unterwegs.',
  },
  reset: {
    title: 'Passwort ändern',
    message: 'Wähle ein neues Passwort. Deine anderen Geräte werden abgemeldet.',
    password: 'Neues Passwort',
    submit: 'Speichern und anmelden',
  },
  link: {
    signingIn: 'Wir melden dich an',
    signedInAs: 'Angemeldet als {{email}}',
    failed: 'Wir konnten dich nicht anmelden',
    signUp: {
      title: 'Fast geschafft',
      message: 'Gib dein Passwort noch einmal ein, um dein Konto zu erstellen.',
      password: 'Passwort',
      submit: 'Konto erstellen',
    },
    expired: {
      title: 'Dieser Link gilt nicht mehr',
      message: 'Ein Link gilt 10 Minuten und nur einmal. Du kannst einen neuen anfordern.',
      action: 'Zur Anmeldung',
    },
    alreadySignedIn: {
      title: 'Du bist schon angemeldet',
      message:
        'Du nutzt Salbei als {{email}}. Um das Konto zu wechseln, melde dich ab und öffne den Link noch einmal.',
    },
  },
};
