export const employeesMessages = {};
