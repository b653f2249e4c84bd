export const tillMessages = {};
