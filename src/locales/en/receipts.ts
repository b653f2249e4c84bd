import type {receiptsMessages as indonesian} from '../id/receipts';

export const receiptsMessages: typeof indonesian = {};
