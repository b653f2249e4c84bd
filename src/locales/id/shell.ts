export const shellMessages = {};
