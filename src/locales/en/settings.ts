import type {settingsMessages as indonesian} from '../id/settings';

export const settingsMessages: typeof indonesian = {};
