import type {stockMessages as indonesian} from '../id/stock';

export const stockMessages: typeof indonesian = {};
