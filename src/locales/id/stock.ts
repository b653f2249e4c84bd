export const stockMessages = {};
