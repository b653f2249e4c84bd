export const shiftsMessages = {};
