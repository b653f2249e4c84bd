import type {syncMessages as indonesian} from '../id/sync';

export const syncMessages: typeof indonesian = {};
