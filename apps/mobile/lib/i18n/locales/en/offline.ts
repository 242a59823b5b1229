export const offline = {
  title: 'You are offline',
  patientMessage: 'We’ll upload your scans automatically later.',
  message: 'You are seeing what was last loaded.',
};
