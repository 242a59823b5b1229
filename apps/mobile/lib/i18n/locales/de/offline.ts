export const offline = {
  banner: 'Du bist offline. Du siehst den zuletzt gespeicherten Stand.',
};
