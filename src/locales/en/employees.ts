import type {employeesMessages as indonesian} from '../id/employees';

export const employeesMessages: typeof indonesian = {};
