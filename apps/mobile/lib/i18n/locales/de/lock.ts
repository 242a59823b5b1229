export const lock = {
  title: 'Salbei ist gesperrt',
  message: 'Entsperre die App mit Gesicht, Fingerabdruck oder Gerätecode.',
  unlock: 'Entsperren',
  promptMessage: 'Salbei entsperren',
  cancelPrompt: 'Abbrechen',
};
