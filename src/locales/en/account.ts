import type {accountMessages as indonesian} from '../id/account';

export const accountMessages: typeof indonesian = {};
