import type {salesMessages as indonesian} from '../id/sales';

export const salesMessages: typeof indonesian = {};
