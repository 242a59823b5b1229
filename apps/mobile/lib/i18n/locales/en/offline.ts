export const offline = {
  banner: 'You are offline. This is what was last saved on your phone.',
};
