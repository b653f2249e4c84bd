import type {purchasesMessages as indonesian} from '../id/purchases';

export const purchasesMessages: typeof indonesian = {};
