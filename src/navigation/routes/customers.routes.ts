import type {Routes} from '../route-definition';

export type CustomersParamList = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
};

export const customersRoutes: Routes<CustomersParamList> = {};
