export const salesMessages = {};
