import type {SaleFilter} from '../../domain/sale-filter';
import type {Position} from '../../models/common.model';
import {SaleDetailScreen} from '../../screens/sales/sale-detail.screen';
import {SalePaymentScreen} from '../../screens/sales/sale-payment.screen';
import {SaleReturnScreen} from '../../screens/sales/sale-return.screen';
import {TransactionsScreen} from '../../screens/sales/transactions.screen';
import type {Routes} from '../route-definition';

export type SalesParamList = {
  Transactions: Pick<SaleFilter, 'status' | 'customerId'> | undefined;
  SaleDetail: {sale: Position};
  SalePayment: {sale: Position};
  SaleReturn: {sale: Position};
};

export const salesRoutes: Routes<SalesParamList> = {
  Transactions: {
    getScreen: () => TransactionsScreen,
    title: 'sales:title',
    permission: 'transactions',
  },
  SaleDetail: {getScreen: () => SaleDetailScreen, title: 'sales:detail.title'},
  SalePayment: {
    getScreen: () => SalePaymentScreen,
    title: 'sales:payment.title',
  },
  SaleReturn: {
    getScreen: () => SaleReturnScreen,
    title: 'sales:return.title',
    permission: 'returns',
  },
};
