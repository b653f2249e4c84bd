export const purchasesMessages = {};
