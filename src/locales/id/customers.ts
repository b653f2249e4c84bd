export const customersMessages = {};
