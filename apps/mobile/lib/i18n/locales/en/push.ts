export const push = { channelName: 'Status updates' };
