import type {storesMessages as indonesian} from '../id/stores';

export const storesMessages: typeof indonesian = {};
