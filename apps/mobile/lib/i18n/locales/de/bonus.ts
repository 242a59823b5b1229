export const bonus = {
  title: 'Bonus',
  subtitle: 'Von deiner gesetzlichen Kasse',
  formTitle: 'Dein Bonusprogramm',
  active: 'Du nimmst teil',
  startBonus: 'Startbonus',
  noStartBonus: 'Noch nicht eingetragen',
  addStartBonus: 'Startbonus eintragen',
  insurer: 'Krankenkasse',
  recordedOn: 'Eingetragen am',
  enrolment:
    'Du meldest dich bei deiner Krankenkasse an. Salbei merkt sich nur, dass du teilnimmst.',
  inactive: {
    title: 'Noch keine Teilnahme',
    message:
      'Viele Krankenkassen belohnen Vorsorge und Sport. Halte hier fest, dass du teilnimmst.',
    action: 'Teilnahme eintragen',
  },
  explanation: {
    title: 'So funktioniert es',
    enrol: { title: 'Bei deiner Kasse anmelden', subtitle: 'In ihrer App oder auf ihrer Website' },
    collect: { title: 'Nachweise sammeln', subtitle: 'Etwa Vorsorge, Impfungen oder Sport' },
    receive: { title: 'Bonus erhalten', subtitle: 'Er erhöht das Budget deiner Verträge nicht' },
  },
  fields: {
    insurer: 'Gesetzliche Krankenkasse',
    other: 'Andere Krankenkasse',
    insurerName: 'Name deiner Krankenkasse',
    active: 'Bonusprogramm',
    activeHint: 'Ich nehme bei meiner Kasse teil',
    memberNumber: 'Versichertennummer',
    memberNumberHint: 'Steht vorn auf deiner Gesundheitskarte.',
    startBonusHint: 'Optional. Der Betrag, den dir deine Kasse zugesagt hat.',
    credit:
      'Kassenliste: GKV-Spitzenverband, aufbereitet von pkvler.de (CC BY 4.0), um die SVLFG ergänzt.',
  },
};
