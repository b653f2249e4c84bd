export const receiptsMessages = {};
