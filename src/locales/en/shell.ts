import type {shellMessages as indonesian} from '../id/shell';

export const shellMessages: typeof indonesian = {};
