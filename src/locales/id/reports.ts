export const reportsMessages = {};
