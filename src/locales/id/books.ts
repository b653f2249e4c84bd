export const booksMessages = {};
