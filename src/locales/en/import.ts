import type {importMessages as indonesian} from '../id/import';

export const importMessages: typeof indonesian = {};
