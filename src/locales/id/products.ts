export const productsMessages = {};
