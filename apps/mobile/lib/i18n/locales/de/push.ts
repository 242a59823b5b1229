export const push = { channelName: 'Statusmeldungen' };
