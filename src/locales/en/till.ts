import type {tillMessages as indonesian} from '../id/till';

export const tillMessages: typeof indonesian = {};
