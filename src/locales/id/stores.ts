export const storesMessages = {};
