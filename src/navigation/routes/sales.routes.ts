import type {Position} from '../../models/common.model';
import type {Routes} from '../route-definition';

export type SalesParamList = {
  Transactions: undefined;
  SaleDetail: {sale: Position};
};

export const salesRoutes: Routes<SalesParamList> = {};
