export const offline = {
  title: 'Du bist offline',
  patientMessage: 'Scans laden wir später automatisch hoch.',
  message: 'Du siehst den zuletzt geladenen Stand.',
};
