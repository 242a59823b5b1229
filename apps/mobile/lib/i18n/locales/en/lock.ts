export const lock = {
  title: 'Salbei is locked',
  message: 'Unlock with your face, fingerprint or device passcode.',
  unlock: 'Unlock',
  promptMessage: 'Unlock Salbei',
  cancelPrompt: 'Cancel',
};
