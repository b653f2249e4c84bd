import type {booksMessages as indonesian} from '../id/books';

export const booksMessages: typeof indonesian = {};
