import type {shiftsMessages as indonesian} from '../id/shifts';

export const shiftsMessages: typeof indonesian = {};
