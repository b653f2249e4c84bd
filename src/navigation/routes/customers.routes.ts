import {CustomerDetailScreen} from '../../screens/customers/customer-detail.screen';
import {CustomerListScreen} from '../../screens/customers/customer-list.screen';
import {CustomerPaymentsScreen} from '../../screens/customers/customer-payments.screen';
import {RepaymentScreen} from '../../screens/customers/repayment.screen';
import {StatementScreen} from '../../screens/customers/statement.screen';
import type {TakenPayment} from '../../services/receipts/statement.service';
import type {Routes} from '../route-definition';

export type CustomersParamList = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
  CustomerPayments: {customerId: string};
  CustomerRepayment: {customerId: string};
  CustomerStatement: {customerId: string; payment?: TakenPayment};
};

export const customersRoutes: Routes<CustomersParamList> = {
  Customers: {
    getScreen: () => CustomerListScreen,
    title: 'customers:title',
    drawer: {group: 'selling', icon: 'people-outline'},
  },
  CustomerDetail: {
    getScreen: () => CustomerDetailScreen,
    title: 'customers:detailTitle',
  },
  CustomerPayments: {
    getScreen: () => CustomerPaymentsScreen,
    title: 'customers:payments.title',
  },
  CustomerRepayment: {
    getScreen: () => RepaymentScreen,
    title: 'sales:payment.title',
  },
  CustomerStatement: {
    getScreen: () => StatementScreen,
    title: 'customers:statementTitle',
  },
};
