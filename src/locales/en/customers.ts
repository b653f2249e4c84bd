import type {customersMessages as indonesian} from '../id/customers';

export const customersMessages: typeof indonesian = {};
