import type {dashboardMessages as indonesian} from '../id/dashboard';

export const dashboardMessages: typeof indonesian = {};
