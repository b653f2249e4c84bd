import type {reportsMessages as indonesian} from '../id/reports';

export const reportsMessages: typeof indonesian = {};
