import type {authMessages as indonesian} from '../id/auth';

export const authMessages: typeof indonesian = {};
